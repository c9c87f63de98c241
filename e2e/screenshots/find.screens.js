import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';

function createNameSearchStep(name) {
  return async ({ page, t }) => {
    await page.getByRole('button', { name: t('find:nameSearch.label') }).click();
    await Promise.all([page.waitForResponse(/name=/), page.getByRole('searchbox').fill(name)]);
  };
}

defineScreens([
  { name: 'find-players', path: '/find', states: ALL_STATES },
  {
    name: 'find-level-sheet',
    path: '/find',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: `${t('find:filters.level')}:` }).click(),
  },
  {
    name: 'find-area-sheet',
    path: '/find',
    prepare: ({ page }) => page.getByRole('button', { name: /^Madrid · \d+ km/ }).click(),
  },
  { name: 'find-name-search', path: '/find', prepare: createNameSearchStep('munoz') },
  { name: 'find-name-no-results', path: '/find', prepare: createNameSearchStep('Wenceslao') },
  {
    name: 'find-no-city',
    login: 'no-city',
    path: async ({ createPlayer }) => {
      await createPlayer({ login: 'no-city', city: 'Villarriba del Saque y de la Volea' });
      return '/find';
    },
  },
  { name: 'player-profile-unavailable', path: '/players/00000000-0000-0000-0000-000000000000' },
  {
    name: 'player-profile',
    path: async ({ api }) =>
      `/players/${(await api.get('/players?name=Marcos Vidal')).items[0].id}`,
    states: QUERY_STATES,
  },
]);
