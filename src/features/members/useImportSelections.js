import { useState } from 'react';

function toSuggestedEntry(row) {
  return [row.rowNumber, row.candidates[0]];
}

/** The single matches whose player is suggested for no other row. */
function listUncontestedRows(rowsWithCandidates) {
  const rowCounts = new Map();
  for (const { id } of rowsWithCandidates.flatMap((row) => row.candidates)) {
    rowCounts.set(id, (rowCounts.get(id) ?? 0) + 1);
  }
  return rowsWithCandidates.filter(
    (row) => row.status === 'match' && rowCounts.get(row.candidates[0].id) === 1,
  );
}

/**
 * Holds the player that the admin chose for each preview row with candidates. A row with no
 * choice gets an invitation. Only existing members start out chosen.
 */
export function useImportSelections(rows) {
  const rowsWithCandidates = rows.filter((row) => row.candidates.length > 0);
  const [playersByRow, setPlayersByRow] = useState(
    () =>
      new Map(rowsWithCandidates.filter((row) => row.status === 'member').map(toSuggestedEntry)),
  );
  const unconfirmedRows = listUncontestedRows(rowsWithCandidates).filter(
    (row) => !playersByRow.has(row.rowNumber),
  );
  const newRowCount = rows.filter((row) => row.status === 'new').length;

  /** A null `player` clears the choice. A player chosen here leaves any other row. */
  function choosePlayer(row, player) {
    const otherEntries = [...playersByRow].filter(
      ([rowNumber, chosenPlayer]) => rowNumber !== row.rowNumber && chosenPlayer.id !== player?.id,
    );
    setPlayersByRow(new Map(player ? [...otherEntries, [row.rowNumber, player]] : otherEntries));
  }

  function confirmAllMatches() {
    setPlayersByRow(new Map([...playersByRow, ...unconfirmedRows.map(toSuggestedEntry)]));
  }

  function listSelections() {
    return rowsWithCandidates.map(({ rowNumber }) => ({
      rowNumber,
      userId: playersByRow.get(rowNumber)?.id ?? null,
    }));
  }

  return {
    playersByRow,
    additionCount: [...playersByRow.values()].filter(({ membership }) => membership === 'none')
      .length,
    invitationCount: newRowCount + rowsWithCandidates.length - playersByRow.size,
    hasUnconfirmedMatches: unconfirmedRows.length > 0,
    choosePlayer,
    confirmAllMatches,
    listSelections,
  };
}
