const LINK_PATTERN = /\/[ic]\/([0-9A-Z]{5})-?([0-9A-Z]{5})\b/i;
const CODE_IN_TEXT_PATTERN = /\b([0-9A-Z]{5})-([0-9A-Z]{5})\b/;
const SEPARATOR_PATTERN = /[\s.\u2010-\u2015-]/g;
const CODE_PATTERN = /^[0-9A-Z]{10}$/;

/** Finds the invite code in a typed code, a link or a whole shared message. Returns null if none. */
export function extractInviteCode(text) {
  const groups = text.match(LINK_PATTERN) ?? text.match(CODE_IN_TEXT_PATTERN);
  const code = (groups ? groups[1] + groups[2] : text.replace(SEPARATOR_PATTERN, '')).toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
