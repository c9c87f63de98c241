import { getMadridInstant } from '../bookingFixtures.js';
import { SATURDAY_10_00 } from '../matchFixtures.js';
import { buildTestProfile } from '../userFixtures.js';

const NAME_SEARCH = { query: { name: 'Ana' } };

export function buildAccountInputs({ user, recoveryCode, challengeId }) {
  return {
    createChallenge: { body: { purpose: 'registration', recoveryCode } },
    createSession: { body: { challengeId, credential: { id: 'test-login-new' } } },
    listCities: { query: { query: 'Madrid' } },
    updateProfile: { body: buildTestProfile() },
    updateSettings: { body: { locale: 'es', mutedNotificationCategories: ['comment'] } },
    updatePushToken: { body: { pushToken: 'token' } },
    markNotificationsRead: { body: { ids: [user.id], tab: 'Matches' } },
    markTrophiesSeen: { body: { codes: ['first_match'] } },
  };
}

export function buildPlayerInputs({ friend, requester, unrelatedPlayer, blockedPlayer }) {
  const friendInput = { path: { id: friend.id } };
  return {
    listPlayers: [{ query: { overlap: false } }, { query: { overlap: true } }, NAME_SEARCH],
    getPlayer: friendInput,
    getPlayerStats: friendInput,
    listPlayerTrophies: friendInput,
    listRanking: ['all', 'level', 'radius'].map((scope) => ({ query: { scope } })),
    listFriendCandidates: NAME_SEARCH,
    addFriend: { path: { userId: unrelatedPlayer.id } },
    removeFriend: { path: { userId: friend.id } },
    acceptFriendRequest: { path: { userId: requester.id } },
    blockPlayer: { path: { userId: friend.id } },
    unblockPlayer: { path: { userId: blockedPlayer.id } },
    createReport: { body: { subjectType: 'player', subjectId: friend.id, reason: 'spam' } },
  };
}

export function buildMatchInputs(fixtures) {
  const { friend, court, booking } = fixtures;
  const path = { id: fixtures.match.id };
  const invitationInput = { path: { id: fixtures.invitation.id } };
  const codeInput = { path: { code: fixtures.linkInvitation.inviteCode } };
  const validationPath = { id: fixtures.matchToValidate.id };
  const sets = [
    { a: 7, b: 6, tbA: 7, tbB: 5 },
    { a: 6, b: 3 },
  ];
  return {
    listMatches: ['invitations', 'upcoming', 'past'].map((tab) => ({ query: { tab } })),
    scheduleMatch: [
      { opponentId: friend.id, courtId: court.id, scheduledAt: getMadridInstant('18:00') },
      { bookingId: booking.id, scheduledAt: booking.start },
      { isOpen: true, scheduledAt: SATURDAY_10_00 },
    ].map((fields) => ({ body: { format: 'bo3', ...fields } })),
    listMatchCourts: { query: { scheduledAt: SATURDAY_10_00 } },
    listAddableCourts: { path },
    addMatchCourt: { path, body: { courtId: court.id } },
    getMatch: { path },
    acceptMatch: invitationInput,
    declineMatch: invitationInput,
    cancelMatch: { path },
    createMatchCalendarLink: { path },
    getMatchInvite: codeInput,
    acceptMatchInvite: codeInput,
    resolveInviteCode: codeInput,
    createProposal: { path, body: { place: 'Parque Sur' } },
    acceptProposal: { path: fixtures.receivedProposalPath },
    declineProposal: { path: fixtures.receivedProposalPath },
    withdrawProposal: { path: fixtures.sentProposalPath },
    listComments: { path },
    createComment: { path, body: { text: 'See you there' } },
    deleteComment: { path: { id: fixtures.comment.id } },
    submitResult: { path: { id: fixtures.playedMatch.id }, body: { sets } },
    reportNotPlayed: { path: { id: fixtures.playedMatch.id } },
    editResult: { path: { id: fixtures.submittedMatch.id }, body: { sets } },
    validateResult: [
      { path: validationPath, body: { decision: 'confirm', resultVersion: 1 } },
      { path: validationPath, body: { decision: 'dispute', resultVersion: 1, reason: 'No', sets } },
    ],
  };
}
