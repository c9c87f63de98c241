import { createAccount } from '../support/accounts';
import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';
import {
  createPendingMatch,
  createPlayedMatch,
  createValidatedMatch,
  CREATOR_WIN,
  disputeMatch,
  OPPONENT_WIN,
  pressDigits,
} from '../support/resultData';

const FIVE_SETS = [...CREATOR_WIN, ...OPPONENT_WIN, { a: 7, b: 6, tbA: 22, tbB: 20 }];

/** Returns a `path` function for the demo player's match in `state`. */
function createDemoMatchPath(state, suffix = '') {
  return async ({ api }) => {
    const { missingResults, resultsToValidate } = await api.get('/home');
    const match = [...missingResults, ...resultsToValidate].find((item) => item.state === state);
    return `/m/${match.id}${suffix}`;
  };
}

/** A screen on a new match between two other players, so that the demo player's data stays. */
function defineNewMatchScreen({ createMatch, suffix = '', ...screen }) {
  async function createPath({ account, apiUrl, database }) {
    const opponent = await createAccount({ apiUrl, login: 'demo-37' });
    const match = await createMatch({ creator: account, opponent }, database);
    return `/m/${match.id}${suffix}`;
  }
  return { login: 'demo-39', path: createPath, ...screen };
}

/** The same kind of match, as a friend of its creator sees it. */
function defineFriendMatchScreen({ name, createMatch }) {
  async function createPath({ account, apiUrl }) {
    const creator = await createAccount({ apiUrl, login: 'demo-39' });
    const opponent = await createAccount({ apiUrl, login: 'demo-37' });
    await account.api.put(`/friends/${creator.id}`);
    await creator.api.put(`/friends/${account.id}`);
    return `/m/${(await createMatch({ creator, opponent })).id}`;
  }
  return { name, login: 'demo-36', path: createPath };
}

function defineValidationSourceScreen(source) {
  async function createMatch(players, database) {
    const match = await createValidatedMatch(players);
    await database.query('UPDATE match_results SET validation_source = $1 WHERE match_id = $2', [
      source,
      match.id,
    ]);
    await database.query('UPDATE user_trophies SET seen_at = earned_at');
    return match;
  }
  return defineNewMatchScreen({ name: `result-section-validated-by-${source}`, createMatch });
}

async function createMatchDisputedAsNotPlayed(players) {
  const match = await createPendingMatch(players);
  return disputeMatch({ match, player: players.opponent, reason: 'Rain stopped us at 3–2.' });
}

async function createReportedMatch(players) {
  const { id } = await createPlayedMatch(players);
  return players.opponent.api.post(`/matches/${id}/not-played`);
}

async function createMatchDisputedThreeTimes({ creator, opponent }) {
  const { id } = await createPlayedMatch({ creator, opponent });
  for (let round = 0; round < 3; round += 1) {
    const match = await creator.api.post(`/matches/${id}/result`, { sets: CREATOR_WIN });
    await disputeMatch({ match, player: opponent, reason: 'I won this one.', sets: OPPONENT_WIN });
  }
  return { id };
}

const getEnterResultPath = createDemoMatchPath('played', '/result');
const getDisputePath = createDemoMatchPath('pending_validation', '/dispute');

function defineRefusedScoreScreen(name, digits) {
  async function submitDigits({ page, t }) {
    await pressDigits(page, digits);
    await page.getByRole('button', { name: t('results:enter.submit') }).click();
  }
  return { name, path: getEnterResultPath, prepare: submitDigits };
}

defineScreens([
  {
    name: 'result-enter',
    path: getEnterResultPath,
    prepare: ({ page }) => pressDigits(page, '64576'),
    states: QUERY_STATES,
  },
  {
    name: 'result-enter-tiebreak',
    path: getEnterResultPath,
    prepare: ({ page }) => pressDigits(page, '76746712'),
  },
  defineRefusedScoreScreen('result-enter-refused', '6562'),
  defineRefusedScoreScreen('result-enter-refused-tiebreak', '767662'),
  {
    name: 'result-not-played-sheet',
    path: getEnterResultPath,
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('results:notPlayed.action') }).click(),
  },
  defineNewMatchScreen({
    name: 'result-enter-five-sets',
    suffix: '/result',
    createMatch: (players) => createPlayedMatch({ ...players, format: 'bo5' }),
    prepare: ({ page }) => pressDigits(page, '64367675466'),
  }),
  { name: 'result-validate', path: createDemoMatchPath('pending_validation', '/validate') },
  { name: 'result-dispute', path: getDisputePath },
  {
    name: 'result-dispute-tiebreak',
    path: getDisputePath,
    prepare: ({ page }) => pressDigits(page, '767'),
  },
  {
    name: 'result-dispute-same-score',
    path: getDisputePath,
    prepare: ({ page }) => pressDigits(page, '645763'),
  },
  {
    name: 'result-dispute-not-played',
    path: getDisputePath,
    async prepare({ page, t }) {
      await page.getByRole('tab', { name: t('results:dispute.notPlayed') }).click();
      await page.getByRole('button', { name: t('results:dispute.submit') }).click();
    },
  },
  {
    name: 'result-validate-done',
    path: async ({ api }) => `/m/${(await api.get('/results')).items[0].matchId}/validate`,
  },
  { name: 'result-section-played', path: createDemoMatchPath('played') },
  { name: 'result-section-to-validate', path: createDemoMatchPath('pending_validation') },
  { name: 'result-section-disputed', path: createDemoMatchPath('disputed') },
  {
    name: 'result-section-validated',
    path: async ({ api }) => `/m/${(await api.get('/results')).items[0].matchId}`,
  },
  defineNewMatchScreen({
    name: 'result-section-submitted',
    createMatch: (players) => createPendingMatch({ ...players, format: 'bo5', sets: FIVE_SETS }),
  }),
  defineNewMatchScreen({ name: 'result-section-not-played', createMatch: createReportedMatch }),
  defineNewMatchScreen({
    name: 'result-section-cancelled',
    async createMatch(players) {
      const { id } = await createReportedMatch(players);
      return players.creator.api.post(`/matches/${id}/not-played`);
    },
  }),
  defineNewMatchScreen({
    name: 'result-section-disputed-not-played',
    createMatch: createMatchDisputedAsNotPlayed,
  }),
  defineNewMatchScreen({
    name: 'result-section-operator',
    createMatch: createMatchDisputedThreeTimes,
  }),
  defineValidationSourceScreen('timeout'),
  defineValidationSourceScreen('operator'),
  defineFriendMatchScreen({
    name: 'result-section-friend-pending',
    createMatch: createPendingMatch,
  }),
  defineFriendMatchScreen({
    name: 'result-section-friend-disputed',
    createMatch: createMatchDisputedAsNotPlayed,
  }),
  { name: 'results-grid', path: '/results', states: ALL_STATES },
  {
    name: 'results-grid-search',
    path: '/results',
    async prepare({ page, t }) {
      await page.getByRole('button', { name: t('results:grid.search') }).click();
      await page.getByRole('radio').nth(1).click();
      await page.getByPlaceholder(t('results:grid.search')).fill('elena');
    },
  },
]);
