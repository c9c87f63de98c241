import { getTab } from './support/appActions';
import { expect, test } from './support/fixtures';
import { sendInvitation } from './support/matchData';
import { waitForNotification } from './support/standInActions';

let ana;
let bruno;

test.beforeEach(async ({ createPlayer }) => {
  ana = await createPlayer({ displayName: 'Ana Soler' });
  bruno = await createPlayer({ displayName: 'Bruno Gil' });
});

// Socket.IO acknowledges a connection with a packet of type 40.
async function waitForSocketConnection(page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40'));
}

async function openConnectedApp({ createPage, path = '/', permission = 'granted' }) {
  const page = await createPage(ana);
  await Promise.all([waitForSocketConnection(page), page.goto(path)]);
  await page.evaluate((value) => {
    window.notificationCenter.permission = value;
  }, permission);
  return page;
}

function listDisplayedTitles(page) {
  return page.evaluate(() => window.notificationCenter.displayed.map(({ title }) => title));
}

test('the bell and the tab show a badge when the permission is denied', async ({ createPage }) => {
  const page = await openConnectedApp({ createPage, permission: 'denied' });
  await sendInvitation(bruno, { opponentId: ana.id });

  await expect(page.getByRole('button', { name: 'Notifications, 1 new' })).toBeVisible();
  await expect(getTab(page, 'Matches, 1 new')).toBeVisible();
  expect(await listDisplayedTitles(page)).toEqual([]);
});

test('reading the inbox clears the badges', async ({ openApp }) => {
  await sendInvitation(bruno, { opponentId: ana.id });
  const page = await openApp(ana);
  await page.getByRole('button', { name: 'Notifications, 1 new' }).click();
  await page.getByRole('button', { name: /^Unread.*Bruno/ }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
  await expect(getTab(page, 'Matches')).toHaveAccessibleName('Matches');
});

test('pressing a notification opens its match', async ({ createPage }) => {
  const page = await openConnectedApp({ createPage, path: '/settings' });
  await sendInvitation(bruno, { opponentId: ana.id });
  const { id } = await waitForNotification(page);
  await page.evaluate(
    (notificationId) => window.notificationCenter.pressNotification(notificationId),
    id,
  );
  await expect(page.getByRole('button', { name: 'Accept', exact: true })).toBeVisible();
});

test('a category that is switched off displays no notification', async ({ createPage }) => {
  const sentMatch = await sendInvitation(ana, { opponentId: bruno.id });
  const page = await openConnectedApp({ createPage, path: '/settings/notifications' });
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.getByRole('switch', { name: 'Invitations' }).click(),
  ]);

  await sendInvitation(bruno, { opponentId: ana.id });
  await bruno.api.post(`/matches/${sentMatch.id}/accept`);
  await expect.poll(() => listDisplayedTitles(page)).toEqual([expect.stringMatching(/accepted/i)]);
});

test('Home refetches what it missed while the socket was disconnected', async ({ createPage }) => {
  const page = await createPage(ana);
  let isSocketBlocked = true;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  await page.goto('/');
  await page.getByText('No match coming up').waitFor();

  await sendInvitation(bruno, { opponentId: ana.id });
  isSocketBlocked = false;
  await expect(page.getByRole('heading', { name: 'Waiting for your answer' })).toBeVisible();
});
