import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';
import {
  createAcceptedMatch,
  getMatchTime,
  listMatches,
  sendInvitation,
} from '../support/matchData';

const OTHER_PLAYER_PROFILE = { displayName: 'Pablo Serra', city: 'Soria' };

function createMatchPathResolver({ tab, isExpected = Boolean, suffix = '' }) {
  return async ({ account }) =>
    `/m/${(await listMatches(account, tab)).find(isExpected).id}${suffix}`;
}

function createInvitePathResolver(prepareMatch) {
  return async ({ account, createPlayer, database }) => {
    const creator = await createPlayer(OTHER_PLAYER_PROFILE);
    const [{ scheduledAt }] = await listMatches(account, 'upcoming');
    const match = await sendInvitation(creator, { scheduledAt, note: 'Loser buys the drinks.' });
    await prepareMatch?.({ creator, match, createPlayer, database });
    return `/i/${match.inviteCode}`;
  };
}

async function resolveChallengePath({ account }) {
  const [nextMatch] = await listMatches(account, 'upcoming');
  return `/schedule?opponentId=${nextMatch.creatorId}`;
}

async function resolveOwnInvitePath({ account }) {
  const invitations = await listMatches(account, 'invitations');
  return `/i/${invitations.find((match) => match.inviteCode).inviteCode}`;
}

async function resolveSignedOutInvitePath({ createPlayer }) {
  const creator = await createPlayer(OTHER_PLAYER_PROFILE);
  return `/i/${(await sendInvitation(creator)).inviteCode}`;
}

async function resolveMatchWithoutCourtPath({ account, createPlayer }) {
  const opponent = await createPlayer(OTHER_PLAYER_PROFILE);
  const { freeCourts } = await account.api.get('/match-suggestions');
  const fields = { scheduledAt: freeCourts[0].start, place: null };
  return `/m/${(await createAcceptedMatch(account, opponent, fields)).id}`;
}

function createReceivedMatchPathResolver({ dayOffset, answerPath, answerBody }) {
  return async ({ account, createPlayer }) => {
    const creator = await createPlayer(OTHER_PLAYER_PROFILE);
    const scheduledAt = getMatchTime(dayOffset);
    const { id } = await sendInvitation(creator, { opponentId: account.id, scheduledAt });
    if (answerPath) {
      await account.api.post(`/matches/${id}/${answerPath}`, answerBody);
    }
    return `/m/${id}`;
  };
}

async function resolveRecordedLinkPath({ account }) {
  return `/m/${(await sendInvitation(account, { scheduledAt: getMatchTime(-1) })).id}/invite`;
}

const createButtonPress =
  (labelKey) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(labelKey), exact: true }).click();

defineScreens([
  { name: 'matches-invitations', path: '/matches?tab=invitations', states: ['empty'] },
  {
    name: 'matches-sent',
    path: '/matches?tab=invitations',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('matches:actions.showInvite') }).scrollIntoViewIfNeeded(),
  },
  { name: 'matches-upcoming', path: '/matches?tab=upcoming', states: ALL_STATES },
  { name: 'matches-past', path: '/matches?tab=past', states: ['empty'] },
  { name: 'matches-open', path: '/open-matches', states: ['empty'] },
  { name: 'schedule-challenge', path: resolveChallengePath },
  { name: 'schedule-link', path: '/schedule', states: ALL_STATES },
  { name: 'schedule-open', path: '/schedule?mode=open' },
  { name: 'schedule-record', path: '/schedule?mode=record' },
  {
    name: 'schedule-other-time',
    path: resolveChallengePath,
    prepare: createButtonPress('matches:times.other'),
  },
  { name: 'schedule-search', path: '/schedule', prepare: createButtonPress('matches:search.open') },
  {
    name: 'match-upcoming',
    path: createMatchPathResolver({ tab: 'upcoming' }),
    states: QUERY_STATES,
  },
  {
    name: 'match-cancel',
    path: createMatchPathResolver({ tab: 'upcoming' }),
    prepare: createButtonPress('matches:actions.cancelMatch.label'),
  },
  {
    name: 'match-invitation',
    path: createMatchPathResolver({
      tab: 'invitations',
      isExpected: (match) => match.allowedActions.includes('accept'),
    }),
  },
  {
    name: 'match-no-opponent',
    path: createMatchPathResolver({ tab: 'invitations', isExpected: (match) => !match.opponent }),
  },
  {
    name: 'match-proposal',
    path: createMatchPathResolver({ tab: 'upcoming', isExpected: (match) => match.proposal }),
  },
  { name: 'match-propose', path: createMatchPathResolver({ tab: 'upcoming', suffix: '/propose' }) },
  { name: 'match-no-court', login: 'admin', path: resolveMatchWithoutCourtPath },
  {
    name: 'match-add-court',
    login: 'admin',
    path: resolveMatchWithoutCourtPath,
    prepare: ({ page, t }) =>
      page
        .getByRole('button', { name: t('matches:addCourt.freeSlot.label') })
        .first()
        .click(),
  },
  {
    name: 'match-did-you-play',
    login: 'admin',
    path: createReceivedMatchPathResolver({ dayOffset: -1 }),
  },
  {
    name: 'match-declined',
    login: 'admin',
    path: createReceivedMatchPathResolver({ dayOffset: 20, answerPath: 'decline' }),
  },
  {
    name: 'match-proposal-sent',
    login: 'admin',
    path: createReceivedMatchPathResolver({
      dayOffset: 20,
      answerPath: 'proposals',
      answerBody: { place: 'Casa de Campo' },
    }),
  },
  { name: 'match-unavailable', path: '/m/00000000-0000-4000-8000-000000000000' },
  {
    name: 'invite-link',
    path: createMatchPathResolver({
      tab: 'invitations',
      isExpected: (match) => match.inviteUrl,
      suffix: '/invite',
    }),
  },
  { name: 'invite-link-recorded', login: 'admin', path: resolveRecordedLinkPath },
  { name: 'invite-received', path: createInvitePathResolver(), states: ['loading', 'error'] },
  { name: 'invite-signed-out', login: null, path: resolveSignedOutInvitePath },
  { name: 'invite-own', path: resolveOwnInvitePath },
  { name: 'invite-unknown', path: '/i/0000000000' },
  {
    name: 'invite-cancelled',
    path: createInvitePathResolver(({ creator, match }) =>
      creator.api.post(`/matches/${match.id}/cancel`),
    ),
  },
  {
    name: 'invite-used',
    path: createInvitePathResolver(async ({ match, createPlayer }) => {
      const opponent = await createPlayer({ displayName: 'Sara Mena', city: 'Soria' });
      await opponent.api.post(`/invites/${match.inviteCode}/accept`);
    }),
  },
  {
    name: 'invite-expired',
    path: createInvitePathResolver(({ match, database }) =>
      database.query('UPDATE matches SET expires_at = $1 WHERE id = $2', [
        getMatchTime(-1),
        match.id,
      ]),
    ),
  },
  { name: 'invite-enter-code', path: '/enter-code' },
]);
