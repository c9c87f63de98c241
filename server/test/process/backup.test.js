import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, test } from 'node:test';
import { promisify } from 'node:util';
import { createDatabaseIfAbsent } from '../../dev/databases.js';
import { createOverdueMatch, waitForDueJobs } from '../support/faultFixtures.js';
import { createTestPlayers, fetchMatch } from '../support/matchFixtures.js';
import { startRollbackServer } from '../support/operations/rollbackServer.js';
import { sendRequest } from '../support/operations/sendRequest.js';
import { createValidRequests } from '../support/operations/validRequests.js';
import { startServerProcess } from '../support/serverProcess.js';
import { generateTestDatabaseUrl } from '../support/testDatabase.js';
import { setUpTestServer, TestServer } from '../support/testServer.js';

const runCommand = promisify(execFile);
const environment = { DATABASE_POOL_SIZE: '4' };
const server = setUpTestServer({ environment });
const restoredServer = new TestServer();

afterEach(() => restoredServer.stop());

/** Runs the backup commands of docs/deployment.md, and starts `restoredServer` on the copy. */
async function restoreIntoNewDatabase() {
  const sourceUrl = server.context.config.databaseUrl;
  const targetUrl = generateTestDatabaseUrl();
  const dumpDirectory = await mkdtemp(path.join(tmpdir(), 'volea-dump-'));
  const dumpPath = path.join(dumpDirectory, 'volea.dump');
  try {
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
    await createDatabaseIfAbsent(targetUrl);
    await runCommand('pg_restore', ['--no-owner', `--dbname=${targetUrl}`, dumpPath]);
  } finally {
    await rm(dumpDirectory, { recursive: true });
  }
  await restoredServer.start({ ...environment, DATABASE_URL: targetUrl });
}

test('a restored database gives the same response to every read operation', async () => {
  const requests = await createValidRequests(server);

  await restoreIntoNewDatabase();

  for (const request of requests.filter(({ operation }) => operation.method === 'GET')) {
    assert.deepEqual(
      await sendRequest(restoredServer, request),
      await sendRequest(server, request),
    );
  }
});

test('a restored database accepts every write operation', async () => {
  const requests = await createValidRequests(server);

  await restoreIntoNewDatabase();

  const rollbackServer = await startRollbackServer(restoredServer);
  try {
    for (const request of requests.filter(({ operation }) => operation.method !== 'GET')) {
      const { status } = await rollbackServer.send(request);
      assert.ok(status < 300, `${request.operation.operationId} returned ${status}`);
    }
  } finally {
    await rollbackServer.stop();
  }
});

test('a process starts on a restored database and runs the jobs that were pending', async () => {
  const { match, creator } = await createOverdueMatch(server, await createTestPlayers(server));

  await restoreIntoNewDatabase();

  const production = await startServerProcess(restoredServer.context.config);
  try {
    await waitForDueJobs(restoredServer);
    assert.equal((await fetchMatch(production, { user: creator, match })).state, 'validated');
  } finally {
    await production.stop();
  }
});
