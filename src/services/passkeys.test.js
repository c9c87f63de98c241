import { Passkey } from 'react-native-passkey';
import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn(), getImmediate: jest.fn() },
}));

test.each(['create', 'get', 'getImmediate'])('%s resolves to the credential', async (method) => {
  Passkey[method].mockResolvedValue({ id: 'credential-id' });

  await expect(passkeys[method]({ challenge: 'abc' })).resolves.toEqual({ id: 'credential-id' });
});

test.each([
  ['NoCredentials', 'noCredentials'],
  ['UserCancelled', 'cancelled'],
  ['NotSupported', 'unsupported'],
  ['NoCreateOption', 'unsupported'],
  ['BadConfiguration', 'failed'],
])('maps the native error %s to the reason %s', async (error, expectedReason) => {
  Passkey.getImmediate.mockRejectedValue({ error, message: 'Native message' });

  await expect(passkeys.getImmediate({})).rejects.toMatchObject({ reason: expectedReason });
});
