export class PasskeyError extends Error {
  /** @param {'noCredentials' | 'cancelled' | 'unsupported' | 'failed'} reason */
  constructor(reason, options) {
    super(`Passkey request failed with reason ${reason}`, options);
    this.name = 'PasskeyError';
    this.reason = reason;
  }
}
