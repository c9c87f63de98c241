import { isTiebreakSet } from './score';

// A draft has one { a, b, tbA, tbB } per possible set, with null in the empty cells. A cell is
// { setIndex, field }. These functions only move the cursor: the server decides what is valid.

const EMPTY_SET = { a: null, b: null, tbA: null, tbB: null };
const MAX_SET_COUNTS = { bo3: 3, bo5: 5 };
const MIN_TIEBREAK_WINNER_POINTS = 7;

export function createDraft(format, sets = []) {
  return Array.from({ length: MAX_SET_COUNTS[format] }, (_, setIndex) => {
    const { a, b, tbA = null, tbB = null } = sets[setIndex] ?? EMPTY_SET;
    return { a, b, tbA, tbB };
  });
}

export function isTiebreakField(field) {
  return field === 'tbA' || field === 'tbB';
}

/** The winner's tiebreak points come first, because they tell how many digits the loser's have. */
function listTiebreakFields(set) {
  if (!isTiebreakSet(set)) {
    return [];
  }
  return set.a > set.b ? ['tbA', 'tbB'] : ['tbB', 'tbA'];
}

function listCells(draft) {
  return draft.flatMap((set, setIndex) =>
    ['a', 'b', ...listTiebreakFields(set)].map((field) => ({ setIndex, field })),
  );
}

function getCellValue(draft, { setIndex, field }) {
  return draft[setIndex][field];
}

function setCellValue(draft, { setIndex, field }, value) {
  const changedSet = { ...draft[setIndex], [field]: value };
  const nextSet = isTiebreakSet(changedSet) ? changedSet : { ...changedSet, tbA: null, tbB: null };
  return draft.map((set, index) => (index === setIndex ? nextSet : set));
}

export function countStartedSets(draft) {
  return draft.findLastIndex((set) => set.a !== null || set.b !== null) + 1;
}

function findEmptyStartedCell(draft) {
  const startedSets = draft.slice(0, countStartedSets(draft));
  return listCells(startedSets).find((cell) => getCellValue(draft, cell) === null);
}

/** Returns the next cell to fill, or null when the draft needs no more. */
export function findNextCell(draft) {
  const emptyCell = findEmptyStartedCell(draft);
  if (emptyCell) {
    return emptyCell;
  }
  const setIndex = countStartedSets(draft);
  const leaderSetCount = Math.max(
    draft.filter((set) => set.a > set.b).length,
    draft.filter((set) => set.b > set.a).length,
  );
  const isFinished = leaderSetCount > draft.length / 2 || setIndex === draft.length;
  return isFinished ? null : { setIndex, field: 'a' };
}

export function isDraftSubmittable(draft) {
  return countStartedSets(draft) > 0 && !findEmptyStartedCell(draft);
}

export function convertDraftToSets(draft) {
  return draft
    .slice(0, countStartedSets(draft))
    .map((set) => (isTiebreakSet(set) ? set : { a: set.a, b: set.b }));
}

function needsSecondDigit(set, field) {
  const [winnerField] = listTiebreakFields(set);
  if (!isTiebreakField(field) || set[field] === 0) {
    return false;
  }
  return field === winnerField
    ? set[winnerField] < MIN_TIEBREAK_WINNER_POINTS
    : set[winnerField] - 2 >= 10;
}

/** Returns the `{ draft, cursor }` that follow a press on the key `digit`. */
export function enterDigit({ draft, cursor }, digit) {
  const { setIndex, field, isSecondDigit } = cursor;
  const value = isSecondDigit ? getCellValue(draft, cursor) * 10 + digit : digit;
  const nextDraft = setCellValue(draft, cursor, value);
  const set = nextDraft[setIndex];

  if (!isSecondDigit && needsSecondDigit(set, field)) {
    return { draft: nextDraft, cursor: { setIndex, field, isSecondDigit: true } };
  }
  // The second cell of a pair follows the first even when it is filled, to retype a whole pair.
  const [winnerField, loserField] = listTiebreakFields(set);
  if (field === 'a' || field === winnerField) {
    return { draft: nextDraft, cursor: { setIndex, field: field === 'a' ? 'b' : loserField } };
  }
  return { draft: nextDraft, cursor: findNextCell(nextDraft) };
}

/** Clears the cell at the cursor, or the last filled cell when that one is empty. */
export function deleteValue({ draft, cursor }) {
  const isCellFilled = (cell) => getCellValue(draft, cell) !== null;
  const cell = cursor && isCellFilled(cursor) ? cursor : listCells(draft).findLast(isCellFilled);
  if (!cell) {
    return { draft, cursor };
  }
  return {
    draft: setCellValue(draft, cell, null),
    cursor: { setIndex: cell.setIndex, field: cell.field },
  };
}

/** Returns the cell in which to start correcting an INVALID_SCORE problem. */
export function findErrorCell(draft, { setIndex, reason }) {
  const [winnerField = 'a'] =
    reason === 'setAfterDecider' ? [] : listTiebreakFields(draft[setIndex]);
  return { setIndex, field: winnerField };
}
