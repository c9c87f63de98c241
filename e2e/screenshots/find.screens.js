import { defineScreens } from '../support/defineScreens';

defineScreens([
  { name: 'find-players', path: '/find', states: ['loading', 'error', 'offline', 'empty'] },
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
  {
    name: 'find-name-search',
    path: '/find',
    prepare: async ({ page, t }) => {
      await page.getByRole('button', { name: t('find:nameSearch.label') }).click();
      await page.getByRole('searchbox').fill('munoz');
      await page.getByRole('listitem').first().waitFor();
    },
  },
  {
    name: 'player-profile',
    path: async ({ api }) =>
      `/players/${(await api.get('/players?name=Marcos Vidal')).items[0].id}`,
    states: ['loading', 'error', 'offline'],
  },
]);
