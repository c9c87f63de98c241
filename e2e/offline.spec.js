import { openTab, setOffline } from './support/appActions';
import { expect, test } from './support/fixtures';
import { sendInvitation } from './support/matchData';

const OFFLINE_BANNER = /You're offline\. Last updated at/;

async function waitUntilCached(page, endpointName) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:apiCache')))
    .toContain(endpointName);
}

async function openHomeWithInvitation({ createPlayer, openApp }) {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const match = await sendInvitation(bruno, { opponentId: ana.id });
  const page = await openApp(ana);
  await waitUntilCached(page, 'getHome');
  return { page, ana, bruno, match };
}

async function restartOffline(page) {
  await setOffline(page, true);
  await page.reload();
}

test('Home opens under the banner after a cold start with no network', async ({
  createPlayer,
  openApp,
}) => {
  const { page } = await openHomeWithInvitation({ createPlayer, openApp });
  await restartOffline(page);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bruno Gil' })).toBeVisible();
});

test('a paged list opens after a cold start with no network', async ({ createPlayer, openApp }) => {
  const { page } = await openHomeWithInvitation({ createPlayer, openApp });
  await openTab(page, 'Find');
  await waitUntilCached(page, 'listPlayers');
  await restartOffline(page);
  await openTab(page, 'Find');
  await expect(page.getByRole('button', { name: /Bruno Gil.*In your city/ })).toBeVisible();
});

test('a list that was never loaded offers Retry', async ({ createPlayer, openApp }) => {
  const { page } = await openHomeWithInvitation({ createPlayer, openApp });
  await restartOffline(page);
  await openTab(page, 'Find');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a write is refused while offline and is not sent later', async ({
  createPlayer,
  openApp,
}) => {
  const { page, ana, match } = await openHomeWithInvitation({ createPlayer, openApp });
  await restartOffline(page);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  expect(await ana.api.get(`/matches/${match.id}`)).toMatchObject({ state: 'invited' });
});

test('Home refetches by itself when the server is reachable again', async ({
  createPlayer,
  openApp,
}) => {
  const { page, bruno, match } = await openHomeWithInvitation({ createPlayer, openApp });
  await restartOffline(page);
  await page.getByText(OFFLINE_BANNER).waitFor();
  await bruno.api.post(`/matches/${match.id}/cancel`);
  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: 'Waiting for your answer' })).toBeHidden();
});

test('a request with no response for 15 s ends with Retry', async ({
  createPlayer,
  createPage,
}) => {
  const page = await createPage(await createPlayer());
  await page.route('**/home', () => {}, { times: 1 });
  await page.goto('/');
  await expect(page.getByText('This is taking too long')).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No match coming up')).toBeVisible();
});
