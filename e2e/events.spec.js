import { openTab } from './support/appActions';
import { createClub } from './support/clubData';
import { createEvent, failMap, failSignupPage, serveSignupPage } from './support/eventData';
import { expect, test } from './support/fixtures';

const EVENTS_PATH = '/find?segment=events';

let club;
let player;

test.beforeEach(async ({ createPlayer, runOperator }) => {
  club = await createClub({ createPlayer, runOperator });
  player = await createPlayer({ displayName: 'Tomás Rey', city: 'Getafe' });
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getEventItem = (page) => page.getByRole('button').filter({ hasText: 'Winter Clay Open' });

async function selectMenuOption(page, name) {
  await getButton(page, 'Options for Winter Clay Open').click();
  await getButton(page, name).click();
}

test('an event goes from posting to cancellation', async ({ createPlayer, openApp }) => {
  const adminPage = await openApp(club.admin, `/clubs/${club.id}/events`);

  await test.step('the admin posts it', async () => {
    await getButton(adminPage, 'Post an event').click();
    await adminPage.getByLabel('Title').fill('Winter Clay Open');
    await getButton(adminPage, 'Post event').click();
    await expect(adminPage.getByRole('heading', { name: 'Winter Clay Open' })).toBeVisible();
  });

  await test.step('a distant player sees it on neither Home nor Events', async () => {
    const distantPage = await openApp(await createPlayer({ city: 'Barcelona' }), EVENTS_PATH);
    await expect(distantPage.getByText('No events within 25 km')).toBeVisible();
    await openTab(distantPage, 'Home');
    await expect(distantPage.getByRole('heading', { name: 'Near you', exact: true })).toBeVisible();
    await expect(getEventItem(distantPage)).toBeHidden();
  });

  const page = await openApp(player, '/home');

  await test.step('a nearby player sees it on Home and Events', async () => {
    await expect(getEventItem(page)).toBeVisible();
    await openTab(page, 'Find');
    await page.getByRole('tab', { name: 'Events' }).click();
    await expect(getEventItem(page)).toContainText(/13\skm/);
  });

  await test.step('the player saves it', async () => {
    await getEventItem(page).click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
  });

  await test.step("the admin's edit reaches the player's open screen", async () => {
    await selectMenuOption(adminPage, 'Edit');
    await adminPage.getByRole('button', { name: 'Start: time' }).click();
    await adminPage.getByLabel('Time', { exact: true }).fill('16:30');
    await getButton(adminPage, 'Done').click();
    await getButton(adminPage, 'Save changes').click();
    await expect(page.getByText('Starts at 16:30')).toBeVisible();
  });

  await test.step('the notification of the edit opens the event', async () => {
    await page.goto('/notifications');
    await page.getByText('New time: Winter Clay Open').click();
    await expect(getButton(page, 'Saved')).toBeVisible();
  });

  await test.step('the cancelled event stays listed, marked, for the player', async () => {
    await selectMenuOption(adminPage, 'Cancel event');
    await getButton(adminPage, 'Yes, cancel it').click();
    await expect(page.getByText('Club Las Encinas has cancelled this event.')).toBeVisible();
    await page.goto(EVENTS_PATH);
    await expect(getEventItem(page)).toContainText('Cancelled');
  });
});

test('the list still works when the map fails', async ({ openApp }) => {
  await createEvent(club);
  const page = await openApp(player, EVENTS_PATH);
  await failMap(page);

  await getButton(page, 'Map').click();
  await expect(page.getByText("The map couldn't load")).toBeVisible();
  await getButton(page, 'List').click();

  await expect(getEventItem(page)).toBeVisible();
});

test('a grouped pin leads to one of its events', async ({ openApp }) => {
  await createEvent(club);
  await createEvent(club, { title: 'Serve and return' });
  const page = await openApp(player, EVENTS_PATH);

  await getButton(page, 'Map').click();
  await getButton(page, '2 events near Club Las Encinas').click();
  await getEventItem(page).click();

  await expect(page.getByRole('heading', { name: 'Winter Clay Open' })).toBeVisible();
});

test('the empty state widens to the nearest event', async ({ createPlayer, openApp }) => {
  await createEvent(club);
  const page = await openApp(await createPlayer({ city: 'Toledo' }), EVENTS_PATH);

  await getButton(page, 'Widen to 70 km').click();

  await expect(getEventItem(page)).toBeVisible();
});

test('a trip lists another city and keeps the profile', async ({ createPlayer, openApp }) => {
  await createEvent(club);
  const distantPlayer = await createPlayer({ city: 'Barcelona' });
  const page = await openApp(distantPlayer, EVENTS_PATH);

  await getButton(page, /^Barcelona/).click();
  await page.getByRole('searchbox').fill('getafe');
  await getButton(page, /^Getafe/).click();

  await expect(getEventItem(page)).toBeVisible();
  expect((await distantPlayer.api.get('/me')).city).toBe('Barcelona');
});

test('Retry loads a sign-up page that failed', async ({ openApp }) => {
  const event = await createEvent(club, { signupUrl: 'club.example/open' });
  const page = await openApp(player, `/e/${event.id}`);
  await failSignupPage(page, event.signupUrl);
  await getButton(page, 'Sign up').click();
  await expect(page.getByText("The page couldn't load")).toBeVisible();

  await serveSignupPage(page, event.signupUrl);
  await getButton(page, 'Retry').click();

  await expect(page.frameLocator('iframe').getByText('Entry form')).toBeVisible();
});

test('an admin duplicates an event', async ({ openApp }) => {
  await createEvent(club);
  const page = await openApp(club.admin, `/clubs/${club.id}/events`);

  await selectMenuOption(page, 'Duplicate');
  await getButton(page, 'Post event').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getEventItem(page)).toHaveCount(2);
});

test('markup in a title stays text on the public page', async ({ apiUrl, openApp }) => {
  const title = '<b>Open</b> & "<script>alert(1)</script>"';
  const event = await createEvent(club, { title });

  const page = await openApp(null, `${apiUrl}/e/${event.id}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
});

test('an admin posts an event at a pin set on the map', async ({ openApp }) => {
  const page = await openApp(club.admin, `/clubs/${club.id}/events/new`);
  await page.getByLabel('Title').fill('Park day');

  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await page.getByTestId('map').click({ position: { x: 100, y: 40 } });
  await getButton(page, 'Use this location').click();
  await getButton(page, 'Post event').click();

  await expect(page.getByRole('heading', { name: 'Park day' })).toBeVisible();
  expect((await player.api.get('/events')).items[0].lat).toBeGreaterThan(club.lat);
});

test("an admin moves the club's pin", async ({ openApp }) => {
  const page = await openApp(club.admin, `/clubs/${club.id}/events`);

  await getButton(page, 'Club location').click();
  await page.getByTestId('map').click({ position: { x: 100, y: 40 } });
  await getButton(page, 'Save location').click();

  await expect(page.getByText('Club location saved')).toBeVisible();
  expect((await club.admin.api.get(`/clubs/${club.id}`)).lat).toBeGreaterThan(club.lat);
});
