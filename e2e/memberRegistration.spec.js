import path from 'node:path';
import { pressAndConfirm, pressButton, signIn, signUp } from './support/appActions';
import { createClub } from './support/clubData';
import { expect, test as baseTest } from './support/fixtures';
import { completeProfileSetup } from './support/profileActions';
import { waitForSharedMessage } from './support/standInActions';

const MEMBER_LIST_PATH = path.join(
  __dirname,
  '../server/test/clubs/memberLists/members-excel-es.csv',
);
const INVITE_PATH_PATTERN = /\/c\/\w{10}/;

const test = baseTest.extend({
  club: async ({ createPlayer, runOperator }, use) =>
    use(await createClub({ createPlayer, runOperator })),
  adminPage: async ({ club, openApp }, use) =>
    use(await openApp(club.admin, `/clubs/${club.id}/register`)),
});

async function uploadMemberList(page, file = MEMBER_LIST_PATH) {
  await pressButton(page, 'Import a list');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(file);
}

async function waitForSharedFileText(page) {
  const handle = await page.waitForFunction(() => window.sharedItems.at(-1)?.text);
  return handle.jsonValue();
}

function createInvitation(club) {
  return club.admin.api.post(`/clubs/${club.id}/invitations`, {
    name: 'Inés de la Torre',
    memberNumber: '0230',
  });
}

test('search: adds several players at once and notifies each', async ({
  adminPage,
  createPlayer,
  openApp,
}) => {
  const carla = await createPlayer({ displayName: 'Carla Muñoz', city: 'Getafe' });
  await createPlayer({ displayName: 'Álvaro Muñoz' });

  await adminPage.getByRole('searchbox').fill('munoz');
  await adminPage.getByRole('checkbox', { name: /Álvaro Muñoz/ }).click();
  await adminPage.getByRole('checkbox', { name: /Carla Muñoz.*Getafe/ }).click();
  await pressButton(adminPage, 'Add 2 members');

  await expect(adminPage.getByText('Member', { exact: true })).toHaveCount(2);
  const carlaPage = await openApp(carla, '/notifications');
  await expect(
    carlaPage.getByRole('button', { name: /Welcome to Club Las Encinas/ }).first(),
  ).toBeVisible();
});

test('invite by name: the shared link makes a new player a member at sign-up', async ({
  adminPage,
  openApp,
}) => {
  await pressButton(adminPage, 'Invite by name');
  await adminPage.getByRole('textbox', { name: 'Full name' }).fill('Inés de la Torre');
  await adminPage.getByRole('textbox', { name: 'Member number' }).fill('0230');
  await pressButton(adminPage, 'Create and share link');
  const [invitePath] = (await waitForSharedMessage(adminPage)).match(INVITE_PATH_PATTERN);

  const page = await openApp(null, invitePath);
  await signUp(page);
  await completeProfileSetup(page, { displayName: 'Inés' });

  await expect(page.getByText('Member no. 0230')).toBeVisible();
});

test('invite by name: the link makes an existing player a member at sign-in', async ({
  club,
  createPlayer,
  openApp,
}) => {
  const { code } = await createInvitation(club);
  const player = await createPlayer();

  const page = await openApp(null, `/c/${code}`);
  await signIn(page, player.login);

  await expect(page.getByText('Member no. 0230')).toBeVisible();
});

test('invite by name: a typed code works like the link', async ({
  club,
  createPlayer,
  openApp,
}) => {
  const { code } = await createInvitation(club);
  const page = await openApp(await createPlayer(), '/clubs');

  await pressButton(page, 'Enter a club code');
  await page.getByRole('textbox').fill(code.toLowerCase());
  await page.keyboard.press('Enter');
  await pressButton(page, 'Join club');

  await expect(page.getByText('Member no. 0230')).toBeVisible();
});

test('club link: approving a request settles the matching invitation', async ({
  club,
  adminPage,
  createPlayer,
  openApp,
}) => {
  await createInvitation(club);
  await pressButton(adminPage, 'Club QR');
  await pressButton(adminPage, 'Share link');
  const [joinPath] = (await waitForSharedMessage(adminPage)).match(INVITE_PATH_PATTERN);

  const page = await openApp(await createPlayer({ displayName: 'Inés Torre' }), joinPath);
  await pressButton(page, 'Ask to join');
  await expect(page.getByText('Request sent')).toBeVisible();

  await pressButton(adminPage, '1 request is waiting');
  await expect(adminPage.getByRole('checkbox', { name: /Inés de la Torre/ })).toBeChecked();
  await pressButton(adminPage, 'Approve Inés Torre');

  await expect(adminPage.getByRole('tab', { name: 'Invited 0' })).toBeVisible();
  await pressButton(page, 'Open club');
  await expect(page.getByText('Member no. 0230')).toBeVisible();
});

test('import: adds the confirmed player and returns working links for the rest', async ({
  adminPage,
  createPlayer,
  openApp,
}) => {
  await createPlayer({ displayName: 'Álvaro Muñoz' });

  await uploadMemberList(adminPage);
  await adminPage.getByRole('checkbox', { name: /Álvaro Muñoz Peña/ }).click();
  await pressButton(adminPage, 'Register 6 people');
  await pressButton(adminPage, 'Get my list with links');
  const [, invitePath] = (await waitForSharedFileText(adminPage)).match(
    /^0047;Ibáñez;María José;;http.*(\/c\/\w{10})/m,
  );

  const page = await openApp(await createPlayer(), invitePath);
  await pressButton(page, 'Join club');
  await expect(page.getByText('Member no. 0047')).toBeVisible();
  await pressButton(adminPage, 'See members');
  await expect(adminPage.getByRole('tab')).toHaveText(['Members 3', 'Invited 4', 'Requests 0']);
});

test('import: the same list a second time adds nobody', async ({ adminPage }) => {
  await uploadMemberList(adminPage);
  await pressButton(adminPage, 'Register 6 people');
  await expect(adminPage.getByText('6 people registered')).toBeVisible();
  await pressButton(adminPage, 'Back');

  await uploadMemberList(adminPage);
  await expect(adminPage.getByText('Already invited · 6')).toBeVisible();
  await pressButton(adminPage, 'Continue');

  await expect(adminPage.getByText('There was nobody new on this list')).toBeVisible();
});

test('import: a list of 5,000 names can be registered and then searched', async ({ adminPage }) => {
  const lines = Array.from({ length: 5000 }, (_, index) => `Ana Gil;${10_000 + index}`);
  await uploadMemberList(adminPage, {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await pressButton(adminPage, 'Show all 5,000');
  await pressButton(adminPage, 'Register 5,000 people');
  await pressButton(adminPage, 'See members');

  await adminPage.getByRole('searchbox').fill('14999');

  await expect(adminPage.getByRole('button', { name: /Ana Gil/ })).toHaveText([/14999/]);
});

test('removal: a member who joined by invitation cannot use the link again', async ({
  club,
  createPlayer,
  openApp,
}) => {
  const { code } = await createInvitation(club);
  const player = await createPlayer({ displayName: 'Inés' });
  await player.api.post(`/club-invites/${code}/accept`);
  const page = await openApp(club.admin, `/clubs/${club.id}/members/${player.id}`);

  await pressAndConfirm(page, 'Remove from club');
  await expect(page.getByText('Inés is no longer a member')).toBeVisible();

  const playerPage = await openApp(player, `/c/${code}`);
  await expect(playerPage.getByText('This invitation was already used')).toBeVisible();
});

test('export: a name that starts with = stays text', async ({ club, openApp }) => {
  await club.admin.api.post(`/clubs/${club.id}/invitations`, { name: '=SUM(A1)' });
  const page = await openApp(club.admin, `/clubs/${club.id}/members`);

  await pressButton(page, 'Export as CSV');

  expect(await waitForSharedFileText(page)).toContain("\r\n'=SUM(A1),");
});
