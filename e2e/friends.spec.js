import { expectVisibleText, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { sendInvitation } from './support/matchData';
import { createFriendship, createMatchWithViewer } from './support/socialData';

test('a friendship leads through the feed to a comment that the player sees live', async ({
  createPlayer,
  openApp,
}) => {
  const { ana, carla, match } = await createMatchWithViewer(createPlayer);
  const carlaPage = await openApp(carla);
  await pressButton(carlaPage, 'Find friends');
  await carlaPage.getByRole('searchbox').fill('soler');
  await pressButton(carlaPage, 'Add Ana Soler as a friend');
  await expectVisibleText(carlaPage, 'Request sent');
  await pressButton(carlaPage, 'Back');

  const anaPage = await openApp(ana, '/friends');
  await pressButton(anaPage, "Accept Carla Pons's request");
  await expectVisibleText(anaPage, 'You and Carla are now friends');
  await anaPage.goto(`/m/${match.id}`);
  await expectVisibleText(anaPage, 'No comments yet');

  await carlaPage.getByRole('button', { name: /Result.*Ana Soler.*Add a comment/ }).click();
  await carlaPage.getByRole('textbox', { name: 'Add a comment' }).fill('What a win!');
  await pressButton(carlaPage, 'Send comment');

  await expect(
    anaPage.getByRole('button', { name: "Options for Carla Pons's comment" }),
  ).toBeVisible();
  await pressButton(carlaPage, 'Back');
  await expectVisibleText(carlaPage, '1 comment');
});

test('an accepted invite link makes the players friends with one tap each', async ({
  createPlayer,
  openApp,
}) => {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  const match = await sendInvitation(ana);
  const brunoPage = await openApp(bruno, `/i/${match.inviteCode}`);
  await brunoPage.getByRole('button', { name: /^Accept/ }).click();
  await expectVisibleText(brunoPage, 'Add Ana as a friend');
  const anaPage = await openApp(ana, `/m/${match.id}`);

  await pressButton(anaPage, 'Add friend');
  await pressButton(brunoPage, 'Accept');

  await expectVisibleText(brunoPage, 'You and Ana are now friends');
});

test('a friend can be removed from their profile', async ({ createPlayer, openApp }) => {
  const [ana, bruno] = [await createPlayer(), await createPlayer()];
  await createFriendship(ana, bruno);
  const page = await openApp(ana, `/players/${bruno.id}`);

  await pressButton(page, 'Unfriend');
  await pressButton(page.getByRole('dialog'), 'Unfriend');

  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
});
