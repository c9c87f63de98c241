import { Passkey } from 'react-native-passkey';
import { PasskeyError } from './PasskeyError';

const REASON_BY_NATIVE_ERROR = {
  NoCredentials: 'noCredentials',
  UserCancelled: 'cancelled',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

// react-native-passkey rejects with a plain `{ error, message }` object.
function throwPasskeyError(nativeError) {
  const reason = REASON_BY_NATIVE_ERROR[nativeError.error] ?? 'failed';
  throw new PasskeyError(reason, { cause: nativeError });
}

export const passkeys = {
  create: (options) => Passkey.create(options).catch(throwPasskeyError),
  get: (options) => Passkey.get(options).catch(throwPasskeyError),
  /** Rejects with reason `noCredentials`, and shows no system UI, when the phone has no passkey. */
  getImmediate: (options) => Passkey.getImmediate(options).catch(throwPasskeyError),
};
