import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const START_TIMEOUT_MS = 120_000;

export async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** Runs a script of the server package. `output` grows as it prints; `exit` gives its exit code. */
export function spawnScript(scriptPath, environment, scriptArguments = []) {
  const child = spawn(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'info', ...environment },
  });
  const script = { child, output: '', exit: once(child, 'close').then(([exitCode]) => exitCode) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      script.output += chunk;
    });
  }
  return script;
}

/** Starts an entry point, by default the production one, on a free port. */
export async function startServerProcess({ databaseUrl, entryPath = 'src/index.js', environment }) {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const script = spawnScript(entryPath, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    PORT: port,
    // Three test files run at once within PostgreSQL's default of 100 connections.
    DATABASE_POOL_SIZE: 4,
    ...environment,
  });
  await waitUntil(
    () => {
      if (script.child.exitCode !== null) {
        throw new Error(`${entryPath} exited before it listened:\n${script.output}`);
      }
      return script.output.includes('Server listening');
    },
    { timeoutMs: START_TIMEOUT_MS },
  );
  return {
    url,
    stdout: script.child.stdout,
    requestAs: ({ token }) => supertest.agent(url).auth(token, { type: 'bearer' }),
    /** Returns what the process has printed since the previous call. */
    drainOutput() {
      const { output } = script;
      script.output = '';
      return output;
    },
    /** Sends `signal` and returns the exit code. */
    stop(signal = 'SIGTERM') {
      script.child.kill(signal);
      return script.exit;
    },
  };
}
