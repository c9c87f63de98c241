import { expectVisibleText, openTab, pressButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createAcceptedMatch } from './support/matchData';
import { createComment, createFriendship, createMatchWithViewer } from './support/socialData';

test("blocking removes the player's upcoming match and activity from Home", async ({
  createPlayer,
  openApp,
}) => {
  const { ana, bruno } = await createMatchWithViewer(createPlayer);
  await createFriendship(ana, bruno);
  await createAcceptedMatch(ana, bruno);
  const page = await openApp(ana, `/players/${bruno.id}`);

  await pressButton(page, 'Options for Bruno Gil');
  await pressButton(page, 'Block Bruno');
  await pressButton(page, 'Block');

  await expectVisibleText(page, 'No match coming up');
  await expectVisibleText(page, 'Nothing from friends yet');
});

test('a blocked player can be unblocked in Settings', async ({ createPlayer, openApp }) => {
  const ana = await createPlayer();
  const bruno = await createPlayer({ displayName: 'Bruno Gil' });
  await ana.api.put(`/blocks/${bruno.id}`);
  const page = await openApp(ana, '/settings');

  await pressButton(page, 'Blocked players');
  await pressButton(page, 'Unblock Bruno Gil');
  await pressButton(page, 'Unblock');

  await expectVisibleText(page, "You haven't blocked anyone");
});

test('a reported comment reaches the operator, who removes it', async ({
  createPlayer,
  openApp,
  runOperator,
}) => {
  const { ana, bruno, match } = await createMatchWithViewer(createPlayer);
  const comment = await createComment(bruno, match, 'You cheated');
  const page = await openApp(ana, `/m/${match.id}`);

  await pressButton(page, "Options for Bruno Gil's comment");
  await pressButton(page, 'Report comment');
  await page.getByRole('radio', { name: 'Harassment or threats' }).click();
  await pressButton(page, 'Send report');
  await expectVisibleText(page, 'Thanks. Your report has been sent.');

  expect(await runOperator('list-reports')).toContain(comment.id);
  await runOperator('remove-comment', comment.id);
  await expectVisibleText(page, 'No comments yet');
});

test('deleting an account signs out and leaves "Deleted player" in past matches', async ({
  createPlayer,
  openApp,
}) => {
  const { ana, bruno, match } = await createMatchWithViewer(createPlayer);
  await createComment(bruno, match, 'Good game');
  const brunoPage = await openApp(bruno);

  await openTab(brunoPage, 'Profile');
  await brunoPage.getByRole('button', { name: 'Settings' }).click();
  await pressButton(brunoPage, 'Delete account');
  await pressButton(brunoPage, 'Delete my account');
  await pressButton(brunoPage, 'Delete for good');
  await expect(brunoPage.getByRole('button', { name: 'Continue' })).toBeVisible();

  const anaPage = await openApp(ana, `/m/${match.id}`);
  await expectVisibleText(anaPage, 'Deleted player');
  await expectVisibleText(anaPage, 'No comments yet');
});
