import { pressButton } from './support/appActions';
import { selectTomorrow } from './support/bookingActions';
import { bookTomorrow, createClubWithCourt, getTomorrowAt } from './support/bookingData';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** A club whose `member` holds tomorrow's 09:00 slot. */
  async scenario({ createPlayer, runOperator, openApp }, use) {
    const member = await createPlayer({ displayName: 'Álvaro Muñoz' });
    const members = [member];
    const { club, court } = await createClubWithCourt({ createPlayer, runOperator }, { members });
    await bookTomorrow(member, court, '09:00');
    const openAsAdmin = (screenPath) => openApp(club.admin, `/clubs/${club.id}/${screenPath}`);
    await use({ member, club, court, openAsAdmin });
  },
});

test('an admin adds a court', async ({ scenario }) => {
  const page = await scenario.openAsAdmin('courts');

  await pressButton(page, 'Add court');
  await page.getByRole('textbox', { name: 'Name' }).fill('Centre court');
  await page.getByRole('radio', { name: 'Grass' }).click();
  await page.getByLabel('Closes').selectOption('24:00');
  await pressButton(page, 'Save court');

  await expect(page.getByRole('button', { name: /^Centre court · Grass/ })).toContainText(
    '08:00–24:00 · 60 min',
  );
});

test('changing the slot length previews the slots and the affected bookings', async ({
  scenario,
}) => {
  const page = await scenario.openAsAdmin('courts');
  await pressButton(page, /^Court 1/);

  await page.getByLabel('Slot length').selectOption('90 min');

  await expect(page.getByText('9 slots a day')).toBeVisible();
  await expect(page.getByText('This affects 1 booking')).toBeVisible();
});

test('an admin books a slot for a member found by name', async ({ scenario }) => {
  const page = await scenario.openAsAdmin('bookings');
  await selectTomorrow(page);

  await pressButton(page, 'Court 1, 11:00–12:00, Free');
  await page.getByLabel('Name or member number').fill('munoz');
  await expect(page.getByRole('dialog')).not.toContainText('Carmen Ruiz');
  await pressButton(page.getByRole('dialog'), /Álvaro Muñoz/);
  await pressButton(page, 'Confirm booking');

  await expect(page.getByLabel('Court 1, 11:00–12:00, Álvaro Muñoz')).toBeVisible();
});

test('a member reads the reason for which an admin cancelled their booking', async ({
  scenario,
  openApp,
}) => {
  const page = await scenario.openAsAdmin('bookings');
  await selectTomorrow(page);

  await pressButton(page, 'Court 1, 09:00–10:00, Álvaro Muñoz');
  await page.getByLabel('Reason for cancelling').fill('Broken net');
  await pressButton(page, 'Cancel booking');

  const memberPage = await openApp(scenario.member, '/bookings?tab=past');
  await expect(memberPage.getByText('Cancelled by the club: Broken net')).toBeVisible();
});

test('closing a court notifies the member whose booking it cancels', async ({
  scenario,
  openApp,
}) => {
  const page = await scenario.openAsAdmin('bookings');
  await selectTomorrow(page);

  await pressButton(page, 'Close courts');
  await pressButton(page, 'Maintenance');
  await page.getByRole('checkbox', { name: 'Court 1' }).click();
  await pressButton(page, 'Close courts');
  await pressButton(page.getByRole('dialog', { name: 'Cancel 1 booking?' }), 'Close and notify');

  await expect(page.getByLabel('Court 1, 09:00–11:00, Closed: Maintenance')).toBeVisible();
  const memberPage = await openApp(scenario.member, '/notifications');
  await expect(memberPage.getByText('The club cancelled your booking')).toBeVisible();
});

test('reopening a court frees its slots', async ({ scenario: { club, court, openAsAdmin } }) => {
  await club.admin.api.post(`/clubs/${club.id}/closures`, {
    courtIds: [court.id],
    label: 'Lessons',
    start: getTomorrowAt('11:00'),
    end: getTomorrowAt('13:00'),
  });
  const page = await openAsAdmin('bookings');
  await selectTomorrow(page);

  await pressButton(page, 'Court 1, 11:00–13:00, Closed: Lessons');
  await pressButton(page, 'Reopen');

  await expect(page.getByLabel('Court 1, 11:00–12:00, Free')).toBeVisible();
});
