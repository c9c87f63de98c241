import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const INVITE_CODE = 'K7M4Q9XW2T';
const STACK_TRACE = { frames: [{ function: 'acceptInvite' }] };
const EVENT = {
  message: INVITE_CODE,
  request: { url: `/invites/${INVITE_CODE}` },
  extra: { __serialized__: { code: INVITE_CODE } },
  breadcrumbs: [{ data: { url: `/i/${INVITE_CODE}` } }],
  user: { id: 'user-id', username: INVITE_CODE },
  exception: { values: [{ type: 'TypeError', value: INVITE_CODE, stacktrace: STACK_TRACE }] },
};

function getSentryOptions() {
  createCrashReporter({ dsn: 'https://key@sentry.example/1' }).start();
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => Sentry.init.mockClear());

test('does not initialize Sentry without a DSN', () => {
  createCrashReporter({ dsn: undefined }).start();

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('removes user text from each field of an event', () => {
  const event = getSentryOptions().beforeSend(EVENT);

  expect(JSON.stringify(event)).not.toContain(INVITE_CODE);
});

test('keeps the user id, the error type and the stack trace', () => {
  expect(getSentryOptions().beforeSend(EVENT)).toEqual({
    user: { id: 'user-id' },
    exception: { values: [{ type: 'TypeError', stacktrace: STACK_TRACE }] },
  });
});

test('records no breadcrumbs', () => {
  expect(getSentryOptions().maxBreadcrumbs).toBe(0);
});
