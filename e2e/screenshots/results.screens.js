import { createAccount } from '../support/accounts';
import { defineScreens } from '../support/defineScreens';
import {
  createPendingMatch,
  createPlayedMatch,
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
  async function createPath({ account, apiUrl }) {
    const opponent = await createAccount({ apiUrl, login: 'demo-37' });
    const match = await createMatch({ creator: account, opponent });
    return `/m/${match.id}${suffix}`;
  }
  return { login: 'demo-39', path: createPath, ...screen };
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

defineScreens([
  {
    name: 'result-enter',
    path: getEnterResultPath,
    prepare: ({ page }) => pressDigits(page, '64576'),
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'result-enter-tiebreak',
    path: getEnterResultPath,
    prepare: ({ page }) => pressDigits(page, '76746712'),
  },
  {
    name: 'result-enter-refused',
    path: getEnterResultPath,
    async prepare({ page, t }) {
      await pressDigits(page, '6562');
      await page.getByRole('button', { name: t('results:enter.submit') }).click();
    },
  },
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
  { name: 'result-dispute', path: createDemoMatchPath('pending_validation', '/dispute') },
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
    async createMatch(players) {
      const match = await createPendingMatch(players);
      return disputeMatch({ match, player: players.opponent, reason: 'Rain stopped us at 3–2.' });
    },
  }),
  defineNewMatchScreen({
    name: 'result-section-operator',
    createMatch: createMatchDisputedThreeTimes,
  }),
  { name: 'results-grid', path: '/results', states: ['loading', 'error', 'offline', 'empty'] },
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
