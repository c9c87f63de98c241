import { selectSlot, selectTomorrow } from './support/bookingActions';
import { bookTomorrow, createClubWithCourt, getTomorrowAt } from './support/bookingData';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  async scenario({ createPlayer, runOperator }, use) {
    const ana = await createPlayer({ displayName: 'Ana Soler' });
    const bruno = await createPlayer({ displayName: 'Bruno Gil' });
    const members = [ana, bruno];
    const { club, court } = await createClubWithCourt({ createPlayer, runOperator }, { members });
    await use({ ana, bruno, club, court });
  },

  async openTomorrow({ openApp, scenario }, use) {
    await use(async (player) => {
      const page = await openApp(player, `/clubs/${scenario.club.id}/slots`);
      await selectTomorrow(page);
      return page;
    });
  },
});

function confirmBooking(page) {
  return page.getByRole('button', { name: 'Confirm booking' }).click();
}

function listReminderTimes(page) {
  return page.evaluate(() => window.notificationCenter.scheduled.map(({ triggerAt }) => triggerAt));
}

test('of two members who book the same slot, one succeeds and the other sees "Slot just taken"', async ({
  scenario,
  openTomorrow,
}) => {
  const pages = [await openTomorrow(scenario.ana), await openTomorrow(scenario.bruno)];
  await Promise.all(pages.map((page) => selectSlot(page, '10:00')));

  await Promise.all(pages.map(confirmBooking));

  const titles = await Promise.all(
    pages.map((page) => page.getByRole('dialog').getByRole('heading').textContent()),
  );
  expect(titles.sort()).toEqual(['Court booked', 'Slot just taken']);
});

test('books a nearby slot offered after "Slot just taken"', async ({
  scenario: { ana, bruno, court },
  openTomorrow,
}) => {
  const page = await openTomorrow(ana);
  await selectSlot(page, '10:00');
  await bookTomorrow(bruno, court, '10:00');
  await confirmBooking(page);

  await page.getByRole('button', { name: 'Court 1, 11:00, Free' }).click();
  await confirmBooking(page);

  await expect(page.getByRole('dialog', { name: 'Court booked' })).toContainText('11:00–12:00');
});

test.describe('a member with 2 future bookings who confirms a third', () => {
  let page;

  test.beforeEach(async ({ scenario: { ana, court }, openTomorrow }) => {
    await bookTomorrow(ana, court, '17:00');
    await bookTomorrow(ana, court, '19:00');
    page = await openTomorrow(ana);
    await selectSlot(page, '10:00');
    await confirmBooking(page);
  });

  test('is refused with a limit message that lists both', async () => {
    const sheet = page.getByRole('dialog', { name: 'You already have 2 bookings' });

    await expect(sheet).toContainText(/17:00–18:00.*19:00–20:00/s);
  });

  test('gets the slot after cancelling one from the limit message', async () => {
    await page.getByRole('button', { name: /^Cancel the booking of .*17:00/ }).click();
    await page.getByRole('button', { name: 'Yes, cancel it' }).click();
    await confirmBooking(page);

    await expect(page.getByRole('dialog', { name: 'Court booked' })).toContainText('10:00–11:00');
  });
});

test('shows a slot as booked as soon as another member books it', async ({
  scenario: { ana, bruno, court },
  openTomorrow,
}) => {
  const page = await openTomorrow(ana);
  await expect(page.getByLabel('10:00, Free')).toBeVisible();

  await bookTomorrow(bruno, court, '10:00');

  await expect(page.getByLabel('10:00, Booked')).toBeVisible();
});

test('schedules a local reminder 1 hour before a new booking', async ({
  scenario,
  openTomorrow,
}) => {
  const page = await openTomorrow(scenario.ana);

  await selectSlot(page, '10:00');
  await confirmBooking(page);

  await expect.poll(() => listReminderTimes(page)).toEqual([getTomorrowAt('09:00')]);
});

test('cancelling in My bookings removes the booking and its reminder', async ({
  scenario: { ana, court },
  openApp,
}) => {
  await bookTomorrow(ana, court, '10:00');
  const page = await openApp(ana, '/bookings');
  await expect.poll(() => listReminderTimes(page)).toHaveLength(1);

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('heading', { name: 'No court booked' })).toBeVisible();
  await expect.poll(() => listReminderTimes(page)).toEqual([]);
});
