import { expectVisibleText, pressButton, signIn, signUp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { getMatchTime, listMatches, sendInvitation } from './support/matchData';
import { completeProfileSetup } from './support/profileActions';
import { waitForSharedMessage } from './support/standInActions';

let ana;

test.beforeEach(async ({ createPlayer }) => {
  ana = await createPlayer({ displayName: 'Ana Soler' });
});

async function expectAcceptedMatchWithBruno(page) {
  await expectVisibleText(page, 'Accepted');
  expect(await listMatches(ana, 'upcoming')).toMatchObject([
    { opponent: { displayName: 'Bruno Gil' } },
  ]);
}

test('opens the share sheet in two taps from Home', async ({ openApp }) => {
  const page = await openApp(ana, '/home');

  await pressButton(page, 'Organize a match');
  await pressButton(page, 'Send invite link');

  const message = await waitForSharedMessage(page);
  const [match] = await listMatches(ana, 'invitations');
  expect(message).toContain('Ana Soler invites you to play tennis.');
  expect(message).toContain(match.inviteUrl);
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
});

test('a signed-out friend goes from the link through sign-up and a restart to the accepted match', async ({
  openApp,
}) => {
  const { inviteCode } = await sendInvitation(ana);
  const page = await openApp(null, `/i/${inviteCode}`);
  await expectVisibleText(page, 'Ana invites you to play');

  await signUp(page);
  await expectVisibleText(page, 'Your invitation is saved');
  await page.goto('/');
  await completeProfileSetup(page, { displayName: 'Bruno Gil' });

  await expectAcceptedMatchWithBruno(page);
});

test('a code typed in Profile setup binds the new player', async ({ openApp }) => {
  const { inviteCode } = await sendInvitation(ana);
  const page = await openApp(null);
  await signUp(page);

  await pressButton(page, 'Have an invite code?');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await pressButton(page, 'Use code');
  await expectVisibleText(page, 'Your invitation is saved');
  await completeProfileSetup(page, { displayName: 'Bruno Gil' });

  await expectAcceptedMatchWithBruno(page);
});

test('a registered player is asked to accept after signing in', async ({
  createPlayer,
  openApp,
}) => {
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const { inviteCode } = await sendInvitation(ana);
  const page = await openApp(null, `/i/${inviteCode}`);

  await signIn(page, bruno.login);
  await pressButton(page, 'Accept invitation');

  await expectAcceptedMatchWithBruno(page);
});

test('a link accepted after the match was played leads to Enter result', async ({
  createPlayer,
  openApp,
}) => {
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const { inviteCode } = await sendInvitation(ana, { scheduledAt: getMatchTime(-2) });
  const page = await openApp(bruno, `/i/${inviteCode}`);
  await expectVisibleText(page, 'Did you play Ana?');

  await pressButton(page, 'Yes, we played');

  await expect(page.getByRole('button', { name: 'Enter result' })).toBeVisible();
});

test('Match detail replaces the Invite screen when the link is accepted', async ({
  createPlayer,
  openApp,
}) => {
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const match = await sendInvitation(ana);
  const page = await openApp(ana, `/m/${match.id}/invite`);
  await expectVisibleText(page, 'Waiting for your friend');

  await bruno.api.post(`/invites/${match.inviteCode}/accept`);

  await expectAcceptedMatchWithBruno(page);
});
