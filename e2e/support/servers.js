import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import express from 'express';
import { checkServerHealth } from '../../dev/previewServer/checkServerHealth';
import { createPreviewApp } from '../../dev/previewServer/createPreviewApp';
import { BUNDLE_DIRECTORY, SERVER_DIRECTORY } from './paths';

const LOOPBACK_HOST = '127.0.0.1';
const HEALTH_POLLING_INTERVAL_MS = 200;
const TEST_RATE_LIMIT_PER_MINUTE = '100000';

async function findFreePort() {
  const probe = net.createServer().listen(0, LOOPBACK_HOST);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs a server entry point on a free port, and resolves once it is healthy. */
export async function startApiServer({ entryPath, databaseUrl, env }) {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const serverEnv = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    PORT: String(port),
    PUBLIC_URL: url,
    AUTH_RATE_LIMIT_PER_MINUTE: TEST_RATE_LIMIT_PER_MINUTE,
    WRITE_RATE_LIMIT_PER_MINUTE: TEST_RATE_LIMIT_PER_MINUTE,
    ...env,
  };
  const serverProcess = spawn(process.execPath, [entryPath], {
    cwd: SERVER_DIRECTORY,
    env: serverEnv,
  });
  const processExit = once(serverProcess, 'close');
  const outputChunks = [];
  serverProcess.stdout.on('data', (chunk) => outputChunks.push(chunk));
  serverProcess.stderr.on('data', (chunk) => outputChunks.push(chunk));

  while (!(await checkServerHealth(url))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(
        `${entryPath} exited with code ${serverProcess.exitCode}:\n${outputChunks.join('')}`,
      );
    }
    await sleep(HEALTH_POLLING_INTERVAL_MS);
  }

  return {
    url,
    /** Returns the log since the previous call. */
    drainOutput: () => outputChunks.splice(0).join(''),
    async stop() {
      serverProcess.kill('SIGKILL');
      await processExit;
    },
  };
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
