import { after, afterEach, before, beforeEach } from 'node:test';
import { Command } from 'commander';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { dropDatabase } from '../../dev/databases.js';
import { createTestLoginVerifier } from '../../dev/testLogins.js';
import { joinOpenApiFragments } from '../../scripts/joinOpenApiFragments.js';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { createOperatorProgram } from '../../src/operator/program.js';
import { getUserRoom } from '../../src/realtime/rooms.js';
import { createServer } from '../../src/server.js';
import { createFakeClock, TEST_START_TIME } from './fakeClock.js';
import { createResponseValidator } from './responseValidator.js';
import { runDueJobs } from './runDueJobs.js';
import { createDatabaseCleaner, createTestDatabase } from './testDatabase.js';

const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://volea.test',
  DATABASE_POOL_SIZE: '10',
  AUTH_RATE_LIMIT_PER_MINUTE: '100000',
  WRITE_RATE_LIMIT_PER_MINUTE: '100000',
};

export class TestServer {
  clock = createFakeClock();
  /** `{ userId, type, payload }` of each push. */
  pushes = [];
  /** `{ rooms, event, payload }` of each socket event. */
  socketEvents = [];
  logLines = [];
  #sockets = [];
  #server;
  #cleanDatabase;

  async start(environment) {
    const DATABASE_URL = environment?.DATABASE_URL ?? (await createTestDatabase());
    const apiSpec = joinOpenApiFragments();
    const config = loadConfig({ ...TEST_ENVIRONMENT, ...environment, DATABASE_URL });
    this.#server = createServer({
      config: { ...config, apiSpec, port: 0 },
      clock: this.clock,
      logger: createLogger(config, { write: (line) => this.#recordLogLine(line) }),
      passkeyVerifier: createTestLoginVerifier(config),
      createPushGateway: () => ({
        send: async (userId, type, payload) => this.pushes.push({ userId, type, payload }),
      }),
      middleware: [createResponseValidator(apiSpec)],
    });
    this.context = this.#server.context;
    this.db = this.context.db;
    this.url = `http://127.0.0.1:${await this.#server.listen()}`;
    this.request = supertest(this.url);
    this.#recordSocketEvents();
    this.#cleanDatabase = await createDatabaseCleaner(this.db);
  }

  #recordLogLine(line) {
    this.logLines.push(line);
    const { msg, err } = JSON.parse(line);
    if (msg === 'Internal server error') {
      process.stderr.write(`${err.message}\n${err.stack}\n`);
    }
  }

  #recordSocketEvents() {
    const { realtime } = this.context;
    const { emit } = realtime;
    realtime.emit = (message) => {
      this.socketEvents.push(message);
      return emit(message);
    };
  }

  async reset() {
    await this.#cleanDatabase();
    this.clock.set(TEST_START_TIME);
    this.pushes.length = 0;
    this.socketEvents.length = 0;
    this.logLines.length = 0;
  }

  async stop() {
    await this.#server.close();
    await dropDatabase(this.context.config.databaseUrl);
  }

  requestAs({ token }) {
    return supertest.agent(this.url).auth(token, { type: 'bearer' });
  }

  listSocketEvents(user) {
    return this.socketEvents
      .filter(({ rooms }) => rooms.includes(getUserRoom(user.id)))
      .map(({ event, payload }) => ({ event, payload }));
  }

  runDueJobs() {
    return runDueJobs(this.context);
  }

  /** Runs an operator command and returns what it printed. */
  async runOperator(...commandArguments) {
    const chunks = [];
    const write = (text) => chunks.push(text);
    const program = new Command()
      .exitOverride()
      .configureOutput({ writeOut: write, writeErr: write });
    createOperatorProgram({ ...this.context, output: { write } }, program);
    await program.parseAsync(commandArguments, { from: 'user' });
    return chunks.join('');
  }

  /** A connected Socket.IO client, closed after the test. */
  connectSocket({ token }, { url } = this) {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.#sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', reject);
    });
  }

  closeSockets() {
    this.#sockets.splice(0).forEach((socket) => socket.close());
  }
}

/** Starts a server on its own database for this test file, and resets it before each test. */
export function setUpTestServer({ environment } = {}) {
  const server = new TestServer();
  before(() => server.start(environment));
  beforeEach(() => server.reset());
  afterEach(() => server.closeSockets());
  after(() => server.stop());
  return server;
}
