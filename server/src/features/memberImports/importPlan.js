import { createProblem } from '../../problems/index.js';

function rejectSelection({ rowNumber, userId }) {
  throw createProblem('INVALID_IMPORT_SELECTION', {
    detail: `user ${userId} is not a candidate for row ${rowNumber}, or is selected for two rows`,
    rowNumber,
  });
}

/** Returns the candidate that the admin chose for `row`, or null when the row is to be invited. */
function chooseCandidate(row, selection) {
  const userId = selection ? selection.userId : row.member?.id;
  if (!userId) {
    return null;
  }
  return row.candidates.find(({ id }) => id === userId) ?? rejectSelection(selection);
}

/**
 * Sorts classified rows by what the import does with them. A selection for a row that is already
 * registered is ignored, so a repeated request succeeds and adds nothing.
 *
 * @returns {{ playerRows, memberRows, invitedRows, newRows }} The first two have a `player`.
 */
export function planImport({ rows, selections }) {
  const selectionsByRow = new Map(selections.map((selection) => [selection.rowNumber, selection]));
  const plan = { playerRows: [], memberRows: [], invitedRows: [], newRows: [] };
  const chosenUserIds = new Set();

  for (const row of rows.filter(({ status }) => !['duplicate', 'unreadable'].includes(status))) {
    if (row.invitation) {
      plan.invitedRows.push(row);
    } else if (row.member && row.candidates.length === 0) {
      plan.memberRows.push({ ...row, player: row.member });
    } else {
      const player = chooseCandidate(row, selectionsByRow.get(row.rowNumber));
      if (!player) {
        plan.newRows.push(row);
        continue;
      }
      if (chosenUserIds.has(player.id)) {
        rejectSelection({ rowNumber: row.rowNumber, userId: player.id });
      }
      chosenUserIds.add(player.id);
      const chosenRows = player.membership === 'member' ? plan.memberRows : plan.playerRows;
      chosenRows.push({ ...row, player });
    }
  }
  return plan;
}
