import { pressAndConfirm, pressButton } from './support/appActions';
import { createClub } from './support/clubData';
import { expect, test } from './support/fixtures';
import { chooseCity } from './support/profileActions';

const UUID_PATTERN = /[0-9a-f-]{36}/;

async function requestClubAccess(page) {
  await pressButton(page, 'Request club access');
  await page.getByRole('textbox', { name: 'Club name' }).fill('Tenis Sur');
  await chooseCity(page, 'Getafe');
  await page.getByRole('textbox', { name: 'Your role' }).fill('Secretary');
  await page.getByRole('textbox', { name: 'Email or phone' }).fill('600 111 222');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
}

test('a request approved in the console leads to adding and removing a member', async ({
  createPlayer,
  openApp,
  runOperator,
}) => {
  const player = await createPlayer({ displayName: 'Álvaro Muñoz' });
  const page = await openApp(await createPlayer({ displayName: 'Carmen Ruiz' }), '/clubs');
  await requestClubAccess(page);

  const [requestId] = (await runOperator('list-club-requests')).match(UUID_PATTERN);
  await runOperator('approve-club-request', requestId);
  await pressButton(page, 'Club admin');

  await pressButton(page, 'Register members');
  await page.getByRole('searchbox').fill('munoz alvaro');
  await page.getByRole('checkbox', { name: /Álvaro Muñoz/ }).click();
  await pressButton(page, 'Add 1 member');
  await expect(page.getByText('1 member added')).toBeVisible();
  const playerPage = await openApp(player, '/clubs');
  await expect(playerPage.getByRole('button', { name: 'Tenis Sur', exact: true })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Members/);
  await pressButton(page, /Álvaro Muñoz/);
  await pressAndConfirm(page, 'Remove from club');
  await expect(page.getByRole('tab', { name: 'Members 1' })).toBeVisible();
  await expect(playerPage.getByText('Find your home court')).toBeVisible();
});

test('a rejected requester reads the reason and asks again', async ({
  createPlayer,
  openApp,
  runOperator,
}) => {
  const page = await openApp(await createPlayer(), '/clubs');
  await requestClubAccess(page);

  const [requestId] = (await runOperator('list-club-requests')).match(UUID_PATTERN);
  await runOperator('reject-club-request', requestId, '--reason', 'That number does not answer.');
  await expect(page.getByText('That number does not answer.')).toBeVisible();

  await pressButton(page, 'Ask again');
  await page.getByRole('textbox', { name: 'Email or phone' }).fill('eva@example.com');
  await pressButton(page, 'Send request');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
});

test('an admin renames the club', async ({ createPlayer, openApp, runOperator }) => {
  const club = await createClub({ createPlayer, runOperator });
  const page = await openApp(club.admin, `/clubs/${club.id}/admin`);

  await pressButton(page, 'Club settings');
  await page.getByRole('textbox', { name: 'Club name' }).fill('Real Club Encinas');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Real Club Encinas' })).toBeVisible();
});

test('a member leaves the club', async ({ createPlayer, openApp, runOperator }) => {
  const member = await createPlayer();
  await createClub({ createPlayer, runOperator }, { members: [member] });
  const page = await openApp(member, '/clubs');

  await pressButton(page, 'Club Las Encinas');
  await pressAndConfirm(page, 'Leave club');

  await expect(page.getByText('Find your home court')).toBeVisible();
});
