import path from 'node:path';
import { signIn, signUp } from './support/appActions';
import { clickButton } from './support/clubActions';
import { createClub } from './support/clubData';
import { expect, test as baseTest } from './support/fixtures';
import { waitForSharedMessage } from './support/matchActions';
import { completeProfileSetup } from './support/profileActions';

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
  await clickButton(page, 'Import a list');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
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
  await clickButton(adminPage, 'Add 2 members');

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
  await clickButton(adminPage, 'Invite by name');
  await adminPage.getByRole('textbox', { name: 'Full name' }).fill('Inés de la Torre');
  await adminPage.getByRole('textbox', { name: 'Member number' }).fill('0230');
  await clickButton(adminPage, 'Create and share link');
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

  await clickButton(page, 'Enter a club code');
  await page.getByRole('textbox').fill(code.toLowerCase());
  await page.keyboard.press('Enter');
  await clickButton(page, 'Join club');

  await expect(page.getByText('Member no. 0230')).toBeVisible();
});

test('club link: approving a request settles the matching invitation', async ({
  club,
  adminPage,
  createPlayer,
  openApp,
}) => {
  await createInvitation(club);
  await clickButton(adminPage, 'Club QR');
  await clickButton(adminPage, 'Share link');
  const [joinPath] = (await waitForSharedMessage(adminPage)).match(INVITE_PATH_PATTERN);

  const page = await openApp(await createPlayer({ displayName: 'Inés Torre' }), joinPath);
  await clickButton(page, 'Ask to join');
  await expect(page.getByText('Request sent')).toBeVisible();

  await clickButton(adminPage, '1 request is waiting');
  await expect(adminPage.getByRole('checkbox', { name: /Inés de la Torre/ })).toBeChecked();
  await clickButton(adminPage, 'Approve Inés Torre');

  await expect(adminPage.getByRole('tab', { name: 'Invited 0' })).toBeVisible();
  await clickButton(page, 'Open club');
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
  await clickButton(adminPage, 'Register 6 people');
  await clickButton(adminPage, 'Get my list with links');
  const [, invitePath] = (await waitForSharedFileText(adminPage)).match(
    /^0047;Ibáñez;María José;;http.*(\/c\/\w{10})/m,
  );

  const page = await openApp(await createPlayer(), invitePath);
  await clickButton(page, 'Join club');
  await expect(page.getByText('Member no. 0047')).toBeVisible();
  await clickButton(adminPage, 'See members');
  await expect(adminPage.getByRole('tab')).toHaveText(['Members 3', 'Invited 4', 'Requests 0']);
});

test('import: the same list a second time adds nobody', async ({ adminPage }) => {
  await uploadMemberList(adminPage);
  await clickButton(adminPage, 'Register 6 people');
  await expect(adminPage.getByText('6 people registered')).toBeVisible();
  await clickButton(adminPage, 'Back');

  await uploadMemberList(adminPage);
  await expect(adminPage.getByText('Already invited · 6')).toBeVisible();
  await clickButton(adminPage, 'Continue');

  await expect(adminPage.getByText('There was nobody new on this list')).toBeVisible();
});

test('import: a list of 5,000 names can be registered and then searched', async ({ adminPage }) => {
  const lines = Array.from({ length: 5000 }, (_, index) => `Ana Gil;${10_000 + index}`);
  await uploadMemberList(adminPage, {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await clickButton(adminPage, 'Show all 5,000');
  await clickButton(adminPage, 'Register 5,000 people');
  await clickButton(adminPage, 'See members');

  await adminPage.getByRole('searchbox').fill('14999');

  await expect(adminPage.getByRole('button', { name: /Ana Gil/ })).toHaveText([/14999/]);
});

test('export: a name that starts with = stays text', async ({ club, openApp }) => {
  await club.admin.api.post(`/clubs/${club.id}/invitations`, { name: '=SUM(A1)' });
  const page = await openApp(club.admin, `/clubs/${club.id}/members`);

  await clickButton(page, 'Export as CSV');

  expect(await waitForSharedFileText(page)).toContain("\r\n'=SUM(A1),");
});
