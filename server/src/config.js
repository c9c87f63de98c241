import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { cleanEnv, email, makeValidator, num, port, str, url } from 'envalid';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const API_SPEC_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const DEFAULT_APP_ID = 'com.volea.app';
const DEFAULT_PORT = 3000;

const list = makeValidator((text) => text.split(/[\s,]+/).filter(Boolean));

const variables = {
  DATABASE_URL: url({ desc: 'PostgreSQL address', example: 'postgres://user:password@host/volea' }),
  PUBLIC_URL: url({ desc: 'Public address of this server', example: 'https://volea.example' }),
  PORT: port({ default: DEFAULT_PORT }),
  HOST: str({ default: '127.0.0.1' }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  DATABASE_POOL_SIZE: num({ default: 16 }),
  TRUSTED_PROXY_COUNT: num({ default: 0 }),
  AUTH_RATE_LIMIT_PER_MINUTE: num({ default: 60 }),
  WRITE_RATE_LIMIT_PER_MINUTE: num({ default: 120 }),
  CONTACT_EMAIL: email({ default: null }),
  APP_STORE_URL: url({ default: null }),
  PLAY_STORE_URL: url({ default: null }),
  ANDROID_PACKAGE_NAME: str({ default: DEFAULT_APP_ID }),
  ANDROID_CERT_FINGERPRINTS: list({ default: [] }),
  IOS_BUNDLE_ID: str({ default: DEFAULT_APP_ID }),
  IOS_TEAM_ID: str({ default: null }),
};

/** The process environment, with unset variables filled in from server/.env. */
export function readEnvironment() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return process.env;
}

/** Exits with a list of the missing and invalid variables, if there are any. */
export function loadConfig(environment) {
  const env = cleanEnv(environment, variables);
  return {
    apiSpec: API_SPEC_PATH,
    databaseUrl: env.DATABASE_URL,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    port: env.PORT,
    host: env.HOST,
    logLevel: env.LOG_LEVEL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    authRateLimitPerMinute: env.AUTH_RATE_LIMIT_PER_MINUTE,
    writeRateLimitPerMinute: env.WRITE_RATE_LIMIT_PER_MINUTE,
    contactEmail: env.CONTACT_EMAIL,
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
    androidPackageName: env.ANDROID_PACKAGE_NAME,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS,
    iosBundleId: env.IOS_BUNDLE_ID,
    iosTeamId: env.IOS_TEAM_ID,
  };
}

/** As `loadConfig`, with the two required variables defaulting to a local development setup. */
export function loadLocalConfig(environment) {
  return loadConfig({
    DATABASE_URL: 'postgres://volea:volea@localhost:5432/volea_dev',
    PUBLIC_URL: `http://localhost:${environment.PORT ?? DEFAULT_PORT}`,
    ...environment,
  });
}
