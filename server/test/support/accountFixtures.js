import { signInWithTestLogin } from '../../dev/testLogins.js';
import {
  createTestBooking,
  createTestCourt,
  getMadridInstant,
  requestClosure,
} from './bookingFixtures.js';
import { addTestMember, createTestClub, createTestInvitation } from './clubFixtures.js';
import { createTestEvent, saveTestEvent } from './eventFixtures.js';
import { requestMatchAction, sendInvitation, sendProposal } from './matchFixtures.js';
import { createPendingMatch, createValidatedMatch, requestDispute } from './resultFixtures.js';
import { createTestComment, requestReport } from './socialFixtures.js';
import { buildTestProfile, createTestUser } from './userFixtures.js';

async function createSocialRows(server, { user, opponent, text }) {
  const agent = server.requestAs(user);
  const otherPlayer = await createTestUser(server);
  await agent.put(`/friends/${opponent.id}`).expect(200);
  await server.requestAs(opponent).put(`/friends/${user.id}`).expect(200);
  await agent.put(`/friends/${otherPlayer.id}`).expect(200);
  await agent.put(`/blocks/${otherPlayer.id}`).expect(204);
  await requestReport(server, { user, subject: otherPlayer, details: text }).expect(204);
  await requestReport(server, { user: otherPlayer, subject: user }).expect(204);
}

/** Returns a court that the user can book. */
async function createClubRows(server, { user, text }) {
  const agent = server.requestAs(user);
  const club = await createTestClub(server);
  const invitation = await createTestInvitation(server, { club, name: user.displayName });
  await agent.post(`/club-invites/${invitation.code}/accept`).expect(200);
  const court = await createTestCourt(server, { club });
  await requestClosure(server, { court, user: club.admin }).expect(201);
  await createTestBooking(server, { court, user, start: getMadridInstant('16:00') });
  await saveTestEvent(server, { event: await createTestEvent(server, { club }), user });
  await server.db('eventDigests').insert({ userId: user.id, sentOn: '2030-01-07' });

  const formerClub = await createTestClub(server);
  await addTestMember(server, { club: formerClub, user });
  await agent.delete(`/clubs/${formerClub.id}/members/${user.id}`).expect(204);
  await agent.post(`/club-invites/${formerClub.joinCode}/accept`).expect(200);

  const clubRequest = { clubName: 'Club Sur', city: 'Madrid', role: 'Owner' };
  await agent
    .post('/club-requests')
    .send({ ...clubRequest, contactDetails: 'owner@example.com', message: text })
    .expect(201);
  return court;
}

async function createUpcomingMatchRows(server, { user, opponent, court, text }) {
  const match = await sendInvitation(server, {
    creator: user,
    opponent,
    courtId: court.id,
    note: text,
  });
  await requestMatchAction(server, { user: opponent, match, action: 'accept' }).expect(200);
  await requestMatchAction(server, { user: opponent, match, action: 'calendar-links' }).expect(201);
  await sendProposal(server, { user, match, place: 'Parque Norte' });
  const comment = await createTestComment(server, { user, match, text });
  await requestReport(server, { user: opponent, subjectType: 'comment', subject: comment }).expect(
    204,
  );
}

async function createResultRows(server, { user, opponent, text }) {
  await server.runOperator(
    'add-prize',
    '--title',
    'Balls',
    '--points',
    '1',
    '--description',
    'A can',
    '--claim',
    'Ask',
  );
  await createValidatedMatch(server, { creator: opponent, opponent: user, note: 'Bring balls' });

  const createDispute = async () => {
    const { match } = await createPendingMatch(server, { creator: opponent, opponent: user });
    await requestDispute(server, { user, match, reason: text }).expect(200);
    return match;
  };
  await createDispute();
  await server.runOperator('cancel-dispute', (await createDispute()).id);
  await server.runOperator('settle-dispute', (await createDispute()).id, '6-0 6-0');
}

/**
 * Creates a player who has used every feature, and has typed `text` into their description, a
 * comment, a match note, dispute reasons, a report and a club request.
 */
export async function createPlayerWithAllData(server, { displayName, text }) {
  const { token } = await signInWithTestLogin(server.context, 'all-data');
  const profile = buildTestProfile({ displayName, description: text });
  const { body } = await server.requestAs({ token }).put('/me/profile').send(profile).expect(200);
  const params = { user: { ...body, token }, opponent: await createTestUser(server), text };

  await createSocialRows(server, params);
  const court = await createClubRows(server, params);
  await createUpcomingMatchRows(server, { ...params, court });
  await createResultRows(server, params);
  return params.user;
}
