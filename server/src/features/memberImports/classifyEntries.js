import { getNameKey, IdentityIndex } from '../members/listedIdentity.js';
import { findExclusiveMatches, findNameMatches, isNameMatch } from '../members/nameMatching.js';

const MAX_CANDIDATES = 5;

function listOpenRows(rows) {
  return rows.filter((row) => !row.status);
}

function markDuplicates(rows) {
  const distinctRows = new IdentityIndex();
  for (const row of rows) {
    const otherRow = distinctRows.findPerson(row);
    if (!otherRow) {
      distinctRows.addPerson(row);
    } else if (isSamePerson(row, otherRow)) {
      Object.assign(row, { status: 'duplicate', otherRowNumber: otherRow.rowNumber });
    } else {
      const cause = 'numberConflict';
      Object.assign(row, { status: 'unreadable', cause, otherRowNumber: otherRow.rowNumber });
    }
  }
}

function isSamePerson(row, otherRow) {
  return (
    getNameKey(row.listedName) === getNameKey(otherRow.listedName) ||
    isNameMatch(row.listedName, otherRow.listedName)
  );
}

/** Gives each registered person to at most one row. Returns the members that no row claimed. */
function markRegistered(rows, registeredPeople) {
  const index = new IdentityIndex(registeredPeople);
  const unclaimedPeople = new Set(registeredPeople);
  for (const row of rows) {
    const person = index.findPerson(row);
    if (unclaimedPeople.delete(person)) {
      const { member, invitation } = person;
      Object.assign(row, { status: member ? 'member' : 'invited', member, invitation });
    }
  }
  return [...unclaimedPeople].map((person) => person.member).filter(Boolean);
}

function findCandidates(rows, players) {
  const matches = findNameMatches({
    searchNames: rows.map((row) => row.searchName),
    candidateSearchNames: players.map((player) => player.searchName),
    limit: MAX_CANDIDATES,
  });
  return matches.map((playerIndexes) => playerIndexes.map((index) => players[index]));
}

/** Suggests members whose profile has a shorter or longer form of the listed name. */
function suggestMembers(rows, members) {
  const candidateLists = findCandidates(rows, members).map((candidates, rowIndex) =>
    candidates.filter((member) => !member.memberNumber || !rows[rowIndex].memberNumber),
  );
  const exclusiveMembers = findExclusiveMatches(candidateLists);
  rows.forEach((row, rowIndex) => {
    row.candidates = candidateLists[rowIndex].map((member) => ({
      ...member,
      membership: 'member',
    }));
    if (exclusiveMembers[rowIndex]) {
      Object.assign(row, { status: 'member', member: exclusiveMembers[rowIndex] });
    }
  });
}

function suggestPlayers(rows, players) {
  const candidateLists = findCandidates(rows, players);
  rows.forEach((row, rowIndex) => {
    row.candidates = [...row.candidates, ...candidateLists[rowIndex]].slice(0, MAX_CANDIDATES);
    if (row.candidates.length === 0) {
      row.status = 'new';
    } else {
      row.status = row.candidates.length === 1 ? 'match' : 'ambiguous';
    }
  });
}

/**
 * Returns `entries` with a `status` and `candidates`, and with the `member` or `invitation` that
 * the club already has for them. `nearbyPlayers` are non-members, nearest first.
 */
export function classifyEntries({ entries, registeredPeople, nearbyPlayers }) {
  const rows = entries.map((entry) => ({
    ...entry,
    status: entry.cause ? 'unreadable' : null,
    candidates: [],
  }));
  // A number identifies a person better than a name, so numbered rows are resolved first.
  const rowsByPriority = [
    ...rows.filter((row) => row.memberNumber),
    ...rows.filter((row) => !row.memberNumber),
  ];
  markDuplicates(listOpenRows(rowsByPriority));
  const unclaimedMembers = markRegistered(listOpenRows(rowsByPriority), registeredPeople);
  suggestMembers(listOpenRows(rows), unclaimedMembers);
  suggestPlayers(listOpenRows(rows), nearbyPlayers);
  return rows;
}
