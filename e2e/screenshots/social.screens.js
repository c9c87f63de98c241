import { setOffline } from '../support/appActions';
import { ALL_STATES, defineScreens } from '../support/defineScreens';
import { createFriendship, createMatchWithViewer } from '../support/socialData';

async function getCommentedMatchPath({ database }) {
  const { rows } = await database.query(
    'SELECT match_id FROM comments GROUP BY match_id ORDER BY count(*) DESC LIMIT 1',
  );
  return `/m/${rows[0].match_id}`;
}

async function getFirstPlayerId(api, listPath) {
  return (await api.get(listPath)).items[0].id;
}

const getFriendPath = async ({ api }) => `/players/${await getFirstPlayerId(api, '/friends')}`;
const getReportPath = async ({ api }) =>
  `/report/player/${await getFirstPlayerId(api, '/friends')}`;

async function getNonFriendMatchPath({ api, account, database }) {
  const { rows } = await database.query(
    'SELECT match_id FROM player_results WHERE user_id = $1 AND opponent_id = $2',
    [account.id, await getFirstPlayerId(api, '/friend-suggestions')],
  );
  return `/m/${rows[0].match_id}`;
}

async function sendComment({ page, t }) {
  await page.getByRole('textbox').fill('I can book the court.');
  await page.getByRole('button', { name: t('comments:send') }).click();
}

async function openPlayerMenu({ page, t }) {
  await page.getByRole('button', { name: t('safety:menu.player', { name: '' }) }).click();
}

defineScreens([
  { name: 'social-friends', path: '/friends', states: ALL_STATES },
  {
    name: 'social-search',
    path: '/friends',
    prepare: async ({ page, t }) => {
      await page.getByRole('searchbox').fill('mar');
      await page.getByRole('heading', { name: t('friends:search.otherPlayers') }).waitFor();
    },
  },
  {
    name: 'social-search-empty',
    path: '/friends',
    prepare: async ({ page, t }) => {
      await page.getByRole('searchbox').fill('Wenceslao');
      await page.getByText(t('friends:search.emptyTitle')).waitFor();
    },
  },
  {
    name: 'social-unfriend',
    path: getFriendPath,
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('friends:actions.unfriend.label') }).click(),
  },
  { name: 'social-feed', path: '/feed', states: ALL_STATES },
  {
    name: 'social-feed-trophy',
    login: 'demo-34',
    path: async ({ account, createPlayer }) => {
      const { ana } = await createMatchWithViewer(createPlayer);
      await createFriendship(account, ana);
      return '/feed';
    },
  },
  {
    name: 'social-home',
    path: '/home',
    prepare: ({ page, t }) =>
      page
        .getByRole('heading', { name: t('home:activity.title') })
        .evaluate((heading) => heading.scrollIntoView()),
  },
  { name: 'social-comments', path: getCommentedMatchPath },
  { name: 'social-comments-locked', login: 'demo-37', path: getCommentedMatchPath },
  {
    name: 'social-comment-too-long',
    path: getCommentedMatchPath,
    prepare: ({ page }) => page.getByRole('textbox').fill('What a rally! '.repeat(22)),
  },
  {
    name: 'social-comment-pending',
    path: getCommentedMatchPath,
    prepare: async (context) => {
      await setOffline(context.page, true);
      await sendComment(context);
    },
  },
  {
    name: 'social-comment-failed',
    path: getCommentedMatchPath,
    prepare: async (context) => {
      const refuseRequest = (route) =>
        route.fulfill({ status: 503, json: { code: 'SERVICE_UNAVAILABLE' } });
      await context.page.route('**/comments', refuseRequest, { times: 1 });
      await sendComment(context);
    },
  },
  { name: 'social-add-opponent', path: getNonFriendMatchPath },
  { name: 'social-friend-profile', path: getFriendPath },
  {
    name: 'social-request-profile',
    path: async ({ api }) => `/players/${await getFirstPlayerId(api, '/friend-requests')}`,
  },
  { name: 'social-player-menu', path: getFriendPath, prepare: openPlayerMenu },
  {
    name: 'social-block',
    path: getFriendPath,
    prepare: async ({ page, t }) => {
      await openPlayerMenu({ page, t });
      await page.getByRole('button', { name: t('safety:block.confirm') }).click();
    },
  },
  { name: 'social-report', path: getReportPath },
  {
    name: 'social-report-invalid',
    path: getReportPath,
    prepare: ({ page, t }) => page.getByRole('button', { name: t('safety:report.send') }).click(),
  },
  { name: 'social-blocked-players', path: '/settings/blocked', states: ALL_STATES },
  { name: 'social-about', path: '/about' },
  { name: 'social-delete-account', path: '/delete-account' },
  {
    name: 'social-delete-confirmation',
    path: '/delete-account',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('account:deletion.action') }).click(),
  },
]);
