import { parseScore } from '../../src/features/results/scoreText.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/dates.js';
import { submitResult } from '../../src/workflows/submitResult.js';
import { confirmResult, disputeResult } from '../../src/workflows/validateResult.js';
import { createTestMatch, createTestPlayers } from './matchFixtures.js';
import { fetchBody } from './readRequests.js';

// A score is text from the creator's side.
export const CREATOR_WIN = '6-4 6-3';
export const OPPONENT_WIN = '4-6 3-6';

/** Returns `{ match, creator, opponent }`, with new players unless both are given. */
export async function createPlayedMatch(server, { creator, opponent, ...fields } = {}) {
  const players = creator ? { creator, opponent } : await createTestPlayers(server);
  const match = await createTestMatch(server.context, { ...players, state: 'played', ...fields });
  return { match, ...players };
}

/** The creator submits `score`, as resultVersion 1. */
export async function createPendingMatch(server, { score = CREATOR_WIN, ...fields } = {}) {
  const fixture = await createPlayedMatch(server, fields);
  await submitResult(server.context, {
    matchId: fixture.match.id,
    userId: fixture.creator.id,
    sets: parseScore(score),
  });
  return fixture;
}

/** The opponent disputes CREATOR_WIN with OPPONENT_WIN. */
export async function createDisputedMatch(server) {
  const fixture = await createPendingMatch(server);
  await disputeResult(server.context, {
    matchId: fixture.match.id,
    userId: fixture.opponent.id,
    resultVersion: 1,
    reason: 'The names are swapped',
    correctedSets: parseScore(OPPONENT_WIN),
  });
  return fixture;
}

export async function createValidatedMatch(server, fields) {
  const fixture = await createPendingMatch(server, fields);
  await confirmResult(server.context, {
    matchId: fixture.match.id,
    userId: fixture.opponent.id,
    resultVersion: 1,
  });
  return fixture;
}

export function getPastInstant(server, dayCount) {
  return addMilliseconds(server.clock.now(), -dayCount * DAY_MS);
}

/** Validates one match a day with each of `scores`, oldest first, ending yesterday. */
export async function createMatchHistory(server, { creator, opponent, scores }) {
  for (const [index, score] of scores.entries()) {
    const scheduledAt = getPastInstant(server, scores.length - index);
    await createValidatedMatch(server, { creator, opponent, score, scheduledAt });
  }
}

export function requestSubmission(server, { user, match, score = CREATOR_WIN }) {
  return server
    .requestAs(user)
    .post(`/matches/${match.id}/result`)
    .send({ sets: parseScore(score) });
}

export function requestEdit(server, { user, match, score }) {
  return server
    .requestAs(user)
    .put(`/matches/${match.id}/result`)
    .send({ sets: parseScore(score) });
}

export function requestConfirmation(server, { user, match, resultVersion = 1 }) {
  const body = { decision: 'confirm', resultVersion };
  return server.requestAs(user).post(`/matches/${match.id}/validate`).send(body);
}

/** With a null `score`, the dispute says that the match was not played. */
export function requestDispute(server, { user, match, score = OPPONENT_WIN, ...fields }) {
  const sets = score ? parseScore(score) : undefined;
  const body = { decision: 'dispute', resultVersion: 1, reason: 'I won', sets, ...fields };
  return server.requestAs(user).post(`/matches/${match.id}/validate`).send(body);
}

export function requestNotPlayedReport(server, { user, match }) {
  return server.requestAs(user).post(`/matches/${match.id}/not-played`);
}

export function fetchPoints(server, users) {
  return Promise.all(users.map(async (user) => (await fetchBody(server, user, '/me')).points));
}
