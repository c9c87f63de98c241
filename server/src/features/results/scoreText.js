const SET_PATTERN = /^(\d)-(\d)(?:\((\d{1,2})-(\d{1,2})\))?$/;

/** Formats `sets` as "6–4, 7–6 (7–5)". */
export function formatScore(sets) {
  return sets
    .map(({ a, b, tbA, tbB }) => (tbA === undefined ? `${a}–${b}` : `${a}–${b} (${tbA}–${tbB})`))
    .join(', ');
}

function parseSet(text) {
  const groups = SET_PATTERN.exec(text);
  if (!groups) {
    return null;
  }
  const [a, b, tbA, tbB] = groups.slice(1).map(Number);
  return Number.isNaN(tbA) ? { a, b } : { a, b, tbA, tbB };
}

/** Parses "6-4 7-6(7-5)" or the output of formatScore. Returns null when `text` is neither. */
export function parseScore(text) {
  const sets = text
    .trim()
    .replaceAll('–', '-')
    .replace(/\s+\(/g, '(')
    .split(/[\s,]+/)
    .map(parseSet);
  return sets.includes(null) ? null : sets;
}
