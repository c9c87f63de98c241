import { expect, test } from './support/fixtures';

// The centres of these two towns are 5 km apart.
const ANA = {
  displayName: 'Ana Soler',
  city: 'Leganés',
  availability: [{ day: 6, start: '09:00', end: '12:00' }],
};
const BRUNO = {
  displayName: 'Bruno Gil',
  city: 'Fuenlabrada',
  availability: [{ day: 6, start: '10:00', end: '13:00' }],
};

function getPlayerCard(page, displayName) {
  return page.getByRole('listitem').filter({ hasText: displayName });
}

async function chooseDistance(page, label) {
  await page.getByRole('button', { name: /^Distance/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${label}`) }).click();
}

test('two nearby amateurs find each other with their shared block', async ({
  createPlayer,
  openApp,
}) => {
  const ana = await createPlayer(ANA);
  const bruno = await createPlayer(BRUNO);

  for (const [player, opponent] of [
    [ana, bruno],
    [bruno, ana],
  ]) {
    const page = await openApp(player, '/find');
    await chooseDistance(page, '10 km');

    const card = getPlayerCard(page, opponent.displayName);
    await expect(card).toContainText(`Amateur · ${opponent.city}, 5 km`);
    await expect(card).toContainText('Sat 10:00–12:00');
  }
});

test('a nearby pro does not appear in the amateur search', async ({ createPlayer, openApp }) => {
  await createPlayer(BRUNO);
  await createPlayer({ ...BRUNO, displayName: 'Paula Ríos', level: 'pro' });
  const page = await openApp(await createPlayer(ANA), '/find');

  await expect(getPlayerCard(page, 'Bruno Gil')).toBeVisible();
  await expect(getPlayerCard(page, 'Paula Ríos')).toHaveCount(0);
});

test('the empty state includes the adjacent level in one tap', async ({
  createPlayer,
  openApp,
}) => {
  await createPlayer({ ...BRUNO, level: 'semi_pro' });
  const page = await openApp(await createPlayer(ANA), '/find');
  await expect(page.getByText('No players match; widen distance or level.')).toBeVisible();

  await page.getByRole('button', { name: 'Include adjacent levels' }).click();

  await expect(getPlayerCard(page, 'Bruno Gil')).toBeVisible();
});

test('widening beyond the radius updates the profile and says so', async ({
  createPlayer,
  openApp,
}) => {
  await createPlayer({ ...BRUNO, city: 'Aranjuez' });
  const ana = await createPlayer({ ...ANA, radiusKm: 25 });
  const page = await openApp(ana, '/find');

  await page.getByRole('button', { name: 'Search within 50 km' }).click();

  await expect(page.getByText('Your search radius is now 50 km')).toBeVisible();
  await expect(getPlayerCard(page, 'Bruno Gil')).toBeVisible();
  expect((await ana.api.get('/me')).radiusKm).toBe(50);
});

test('the overlap filter hides a player with no shared time', async ({ createPlayer, openApp }) => {
  await createPlayer(BRUNO);
  await createPlayer({ ...BRUNO, displayName: 'Paula Ríos', availability: [] });
  const page = await openApp(await createPlayer(ANA), '/find');
  await expect(getPlayerCard(page, 'Paula Ríos')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Free when I am' }).click();

  await expect(getPlayerCard(page, 'Paula Ríos')).toHaveCount(0);
  await expect(getPlayerCard(page, 'Bruno Gil')).toBeVisible();
});

test('a name search opens the profile of a distant pro', async ({ createPlayer, openApp }) => {
  await createPlayer({ displayName: 'Álvaro Muñoz', city: 'Sevilla', level: 'pro' });
  const page = await openApp(await createPlayer(ANA), '/find');

  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByRole('searchbox').fill('munoz alvaro');
  await page.getByText('Álvaro Muñoz').click();

  await expect(page.getByRole('heading', { name: 'Álvaro Muñoz' })).toBeVisible();
});

test('scrolling to the end loads the next page', async ({ createPlayer, openApp }) => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      createPlayer({ ...ANA, displayName: `Neighbour ${index}` }),
    ),
  );
  await createPlayer(BRUNO);
  const page = await openApp(await createPlayer(ANA), '/find');
  await page.getByRole('listitem').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getPlayerCard(page, 'Bruno Gil')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
