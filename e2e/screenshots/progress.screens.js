import { defineScreens } from '../support/defineScreens';

const ALL_STATES = ['loading', 'error', 'offline', 'empty'];

function createScrollAction(textKey) {
  return ({ page, t }) =>
    page
      .getByRole('heading', { name: t(textKey), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
}

defineScreens([
  { name: 'stats', path: '/stats', states: ALL_STATES },
  { name: 'stats-records', path: '/stats', prepare: createScrollAction('stats:situations.title') },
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
