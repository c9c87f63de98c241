import { expectVisibleText, pressButton, setOffline } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createComment, createMatchWithViewer, listCommentTexts } from './support/socialData';

async function sendComment(page, text) {
  await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
  await pressButton(page, 'Send comment');
}

function expectStoredComment(page) {
  return expect(page.getByRole('button', { name: 'Delete comment' })).toBeVisible();
}

test('the comment input is hidden from a non-friend', async ({ createPlayer, openApp }) => {
  const { ana, carla, match } = await createMatchWithViewer(createPlayer);
  await createComment(ana, match, 'Good game');

  const page = await openApp(carla, `/m/${match.id}`);

  await expectVisibleText(page, '1 comment');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('an offline comment survives a restart and is stored once', async ({
  createPlayer,
  openApp,
}) => {
  const { ana, match } = await createMatchWithViewer(createPlayer);
  const page = await openApp(ana, `/m/${match.id}`);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:apiCache')))
    .toContain('listComments');
  await setOffline(page, true);
  await sendComment(page, 'Rematch soon?');
  await expectVisibleText(page, 'Pending');

  // A cold start that opens the match.
  await page.goto(`/m/${match.id}`);
  await expectVisibleText(page, /You're offline/);
  await expectVisibleText(page, 'Pending');
  await setOffline(page, false);

  await expectStoredComment(page);
  expect(await listCommentTexts(ana, match)).toEqual(['Rematch soon?']);
});

test('a comment whose response is lost is stored once', async ({ createPlayer, openApp }) => {
  const { ana, match } = await createMatchWithViewer(createPlayer);
  const page = await openApp(ana, `/m/${match.id}`);
  await expectVisibleText(page, 'No comments yet');
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('internetdisconnected');
  }
  await page.route('**/comments', dropResponse, { times: 1 });

  await sendComment(page, 'Rematch soon?');

  await expectStoredComment(page);
  await expect(page.getByText('Rematch soon?')).toHaveCount(1);
  expect(await listCommentTexts(ana, match)).toEqual(['Rematch soon?']);
});
