import { createProblem } from '../problems/index.js';

// Zero-width spaces, soft hyphens and bidirectional overrides. Joiners stay: emoji need them.
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const VISIBLE_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const APOSTROPHE_PATTERN = /['`´‘’ʼ·]/g;
const WORD_SEPARATOR_PATTERN = /[\s\p{Cc}\p{Pd},.]+/gu;
// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th' };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Lower-case words with no accents or apostrophes, separated by single spaces. */
export function normalizeSearchText(text) {
  return text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mn}\p{Cf}]/gu, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .replace(WORD_SEPARATOR_PATTERN, ' ')
    .trim();
}

/** One trimmed line with single spaces and no control or invisible characters. */
export function cleanLine(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Cleans each line and keeps at most one blank line in a row. */
export function cleanMultilineText(text) {
  return text
    .split(/\r\n?|\n/)
    .map(cleanLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function countCodePoints(text) {
  return [...text].length;
}

/** Returns `text`, or throws VALIDATION_FAILED when it has no visible character. */
export function requireText(text, fieldName) {
  if (!VISIBLE_PATTERN.test(text)) {
    throw createProblem('VALIDATION_FAILED', { detail: `${fieldName} must not be blank` });
  }
  return text;
}
