import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import express from 'express';
import { createPreviewApp } from '../../dev/previewServer/createPreviewApp';
import { BUNDLE_DIRECTORY, SERVER_DIRECTORY } from './paths';

const LOOPBACK_HOST = '127.0.0.1';
const TEST_RATE_LIMIT_PER_MINUTE = '100000';

/** Runs a server entry point on a free port, with rate limits that no test reaches. */
export async function startApiServer({ entryPath, databaseUrl, environment }) {
  const { startServerProcess } = await import('../../server/test/support/serverProcess.js');
  return startServerProcess({
    entryPath,
    databaseUrl,
    environment: {
      AUTH_RATE_LIMIT_PER_MINUTE: TEST_RATE_LIMIT_PER_MINUTE,
      WRITE_RATE_LIMIT_PER_MINUTE: TEST_RATE_LIMIT_PER_MINUTE,
      ...environment,
    },
  });
}

/** Runs a script of the server package, and resolves to its standard output. */
export async function runServerScript({ scriptArguments, databaseUrl, publicUrl }) {
  const { stdout } = await promisify(execFile)(process.execPath, scriptArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl },
  });
  return stdout;
}

/** Serves the bundle that the global setup built. */
export async function startPreviewServer({ apiUrl }) {
  const server = createPreviewApp({ apiUrl, bundleUrl: '/preview.js' })
    .use(express.static(BUNDLE_DIRECTORY))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return { url: `http://localhost:${server.address().port}`, stop: () => server.close() };
}
