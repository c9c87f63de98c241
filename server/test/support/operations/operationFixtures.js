import { createChallenge, createRecoveryCode } from '../../../src/features/auth/signIn.js';
import {
  createTestBooking,
  createTestCourt,
  getMadridInstant,
  requestClosure,
} from '../bookingFixtures.js';
import {
  addTestMember,
  createTestClub,
  createTestInvitation,
  createTestJoinRequest,
} from '../clubFixtures.js';
import { createTestEvent, saveTestEvent } from '../eventFixtures.js';
import { createTestMatch, sendInvitation, sendProposal } from '../matchFixtures.js';
import { createPendingMatch, createPlayedMatch, createValidatedMatch } from '../resultFixtures.js';
import { createNamedUsers, createTestComment } from '../socialFixtures.js';
import { createTestBlock, createTestFriendship } from '../userFixtures.js';

async function createPlayerFixtures(server) {
  const [user, friend, requester, unrelatedPlayer, blockedPlayer] = await createNamedUsers(
    server,
    'Carmen Ruiz',
    'Ana Soler',
    'Ana Pons',
    'Ana Vidal',
    'Bruno Gil',
  );
  await createTestFriendship(server, user, friend);
  await createTestFriendship(server, requester, user, 'pending');
  await createTestBlock(server, user, blockedPlayer);
  const recoveryCode = await createRecoveryCode(server.context, { userId: user.id });
  const { challengeId } = await createChallenge(server.context, { purpose: 'registration' });
  return { user, friend, requester, unrelatedPlayer, blockedPlayer, recoveryCode, challengeId };
}

async function createClubFixtures(server, { user, friend }) {
  const club = await createTestClub(server, { admin: user });
  await addTestMember(server, { club, user: friend });
  const court = await createTestCourt(server, { club });
  await requestClosure(server, { court, user }).expect(201);
  const event = await createTestEvent(server, { club });
  await saveTestEvent(server, { event, user });
  return {
    club,
    court,
    event,
    closurePeriod: await server.db('closurePeriods').first(),
    booking: await createTestBooking(server, { court, user, start: getMadridInstant('16:00') }),
    clubInvitation: await createTestInvitation(server, { club }),
    joinRequest: await createTestJoinRequest(server, { club }),
  };
}

async function createProposalPath(server, { creator, opponent }) {
  const match = await createTestMatch(server.context, { creator, opponent });
  const proposal = await sendProposal(server, { user: creator, match, place: 'Parque Norte' });
  return { id: match.id, proposalId: proposal.id };
}

async function createMatchFixtures(server, { user, friend }) {
  const sentByUser = { creator: user, opponent: friend };
  const sentToUser = { creator: friend, opponent: user };
  await createValidatedMatch(server, sentByUser);
  await sendInvitation(server, { creator: friend, isOpen: true });
  const match = await createTestMatch(server.context, {
    ...sentByUser,
    scheduledAt: getMadridInstant('14:00'),
  });
  return {
    match,
    comment: await createTestComment(server, { user, match }),
    invitation: await sendInvitation(server, sentToUser),
    linkInvitation: await sendInvitation(server, { creator: friend }),
    sentProposalPath: await createProposalPath(server, sentByUser),
    receivedProposalPath: await createProposalPath(server, sentToUser),
    playedMatch: (await createPlayedMatch(server, sentByUser)).match,
    submittedMatch: (await createPendingMatch(server, sentByUser)).match,
    matchToValidate: (await createPendingMatch(server, sentToUser)).match,
  };
}

/** Creates `user`, a club admin, and a row in the right state for each operation to act on. */
export async function createOperationFixtures(server) {
  const players = await createPlayerFixtures(server);
  return {
    ...players,
    ...(await createClubFixtures(server, players)),
    ...(await createMatchFixtures(server, players)),
  };
}
