import { formatScore } from './score';
import {
  convertDraftToSets,
  createDraft,
  deleteValue,
  enterDigit,
  findNextCell,
  isDraftSubmittable,
} from './scoreEntry';

function createEntry(format = 'bo3') {
  const draft = createDraft(format);
  return { draft, cursor: findNextCell(draft) };
}

function enterDigits(digits, entry = createEntry()) {
  return [...digits].map(Number).reduce(enterDigit, entry);
}

function formatDraft({ draft }) {
  return formatScore(convertDraftToSets(draft));
}

test.each([
  ['6463', '6–4, 6–3'],
  ['645763', '6–4, 5–7, 6–3'],
  ['767162', '7–6 (7–1), 6–2'],
  ['677526', '6–7 (5–7), 2–6'],
  ['7611962', '7–6 (11–9), 6–2'],
  ['76222062', '7–6 (22–20), 6–2'],
  ['644676101', '6–4, 4–6, 7–6 (10–1)'],
])('reads the digits %s as %s and ends the entry', (digits, expectedScore) => {
  const entry = enterDigits(digits);

  expect(formatDraft(entry)).toBe(expectedScore);
  expect(entry.cursor).toBeNull();
});

test('continues after two straight sets in a best of 5', () => {
  expect(enterDigits('6464', createEntry('bo5')).cursor).toEqual({ setIndex: 2, field: 'a' });
});

test('removes the tiebreak points when the set is no longer 7–6', () => {
  const { draft } = enterDigits('767562');

  const entry = enterDigits('5', { draft, cursor: { setIndex: 0, field: 'b' } });

  expect(entry.draft[0]).toEqual({ a: 7, b: 5, tbA: null, tbB: null });
});

test('moves back to the last filled cell on delete', () => {
  const entry = enterDigits('2', deleteValue(enterDigits('6463')));

  expect(formatDraft(entry)).toBe('6–4, 6–2');
});

test('ignores delete in an empty draft', () => {
  expect(deleteValue(createEntry())).toEqual(createEntry());
});

test.each(['', '646', '76', '767'])('is not submittable after the digits "%s"', (digits) => {
  expect(isDraftSubmittable(enterDigits(digits).draft)).toBe(false);
});
