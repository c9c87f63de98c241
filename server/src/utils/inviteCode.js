import { randomInt } from 'node:crypto';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const INVITE_CODE_LENGTH = 10;

export function generateInviteCode(length = INVITE_CODE_LENGTH) {
  const pickCharacter = () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)];
  return Array.from({ length }, pickCharacter).join('');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1, as Crockford base32 defines. */
export function normalizeInviteCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** Groups of five characters: K7M4Q-9XW2T. */
export function formatInviteCode(code) {
  return code.replace(/.{5}(?=.)/g, '$&-');
}
