import { queryRow } from '../../database/query.js';

export async function insertProposal(db, fields) {
  const [proposal] = await db('matchProposals')
    .insert({ ...fields, state: 'pending' })
    .returning('*');
  return proposal;
}

export function findPendingProposal(db, { matchId }) {
  return queryRow(
    db,
    `SELECT * FROM match_proposals WHERE match_id = :matchId AND state = 'pending'`,
    { matchId },
  );
}

export async function updateProposalState(db, { proposalId, state, now }) {
  await db('matchProposals').where({ id: proposalId }).update({ state, closedAt: now });
}

export async function clearProposedPlace(db, { matchId, place }) {
  await db('matchProposals').where({ matchId, place, state: 'pending' }).update({ place: null });
}

/** Counts the proposals to one recipient that were declined or withdrawn after `since`. */
export async function countRefusedProposals(db, { proposedBy, recipientId, since }) {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM match_proposals
     WHERE proposed_by = :proposedBy AND recipient_id = :recipientId AND closed_at > :since
       AND state IN ('declined', 'withdrawn')`,
    { proposedBy, recipientId, since },
  );
  return count;
}
