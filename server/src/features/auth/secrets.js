import { createHash, randomBytes } from 'node:crypto';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Tokens and recovery codes have at least 100 random bits, so a fast hash is sufficient. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}
