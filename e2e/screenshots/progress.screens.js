import { ALL_STATES, defineScreens } from '../support/defineScreens';
import { createValidatedMatch } from '../support/resultData';

function createScrollAction(textKey) {
  return ({ page, t }) =>
    page
      .getByRole('heading', { name: t(textKey), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
}

async function createPlayerWithOneMatch({ account: { login, locale }, createPlayer }) {
  const city = 'Cuenca';
  const creator = await createPlayer({ login, locale, displayName: 'Ana Soler', city });
  if (creator.points === 0) {
    await createValidatedMatch({
      creator,
      opponent: await createPlayer({ displayName: 'Bruno Gil', city }),
    });
    await creator.api.post('/me/trophies/seen', { codes: ['first_match'] });
  }
}

function defineOneMatchScreen(name, appPath) {
  async function createPath(context) {
    await createPlayerWithOneMatch(context);
    return appPath;
  }
  return { name, login: 'one-match', path: createPath };
}

/** Multiplies every count in the stats response, which turns 27 matches into 513. */
async function showLongHistory({ page }) {
  const multiplyCounts = (key, value) => (/(Count|WinStreak)$/.test(key) ? value * 19 : value);
  await page.route('**/players/*/stats', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), multiplyCounts) });
  });
  await page.goto('/stats');
  await page.getByText('513', { exact: true }).waitFor();
}

function createOpponentPath(appPath) {
  return async ({ api }) =>
    `${appPath}?playerId=${(await api.get('/opponents')).items[0].player.id}`;
}

defineScreens([
  defineOneMatchScreen('stats-one-match', '/stats'),
  defineOneMatchScreen('ranking-two-players', '/find?segment=ranking'),
  { name: 'stats-long-history', path: '/stats', prepare: showLongHistory },
  { name: 'stats', path: '/stats', states: ALL_STATES },
  { name: 'stats-records', path: '/stats', prepare: createScrollAction('stats:situations.title') },
  { name: 'stats-opponent', path: createOpponentPath('/stats') },
  { name: 'ranking', path: '/find?segment=ranking', states: ALL_STATES },
  {
    name: 'ranking-own-row',
    login: 'demo-21',
    path: '/find?segment=ranking',
    prepare: ({ page, t }) =>
      page
        .getByRole('button', { name: `${t('ranking:you')} · ` })
        .last()
        .click(),
  },
  { name: 'trophies', path: '/trophies', states: ALL_STATES },
  { name: 'trophies-opponent', path: createOpponentPath('/trophies') },
  {
    name: 'trophies-prizes',
    path: '/trophies',
    prepare: createScrollAction('trophies:prizes.title'),
  },
  {
    name: 'trophies-new',
    login: 'demo-38',
    async path({ account, database }) {
      await database.query(
        "UPDATE user_trophies SET seen_at = NULL WHERE user_id = $1 AND code = 'first_match'",
        [account.id],
      );
      return '/home';
    },
  },
]);
