import path from 'node:path';
import { test } from '../support/fixtures';
import { sendInvitation } from '../support/matchData';
import { SCREENSHOT_DIRECTORY } from '../support/paths';
import { PAGE_OPTIONS_BY_VARIANT } from '../support/screenVariants';

// The server renders these pages, for a friend who does not have the app.
for (const [variant, pageOptions] of Object.entries(PAGE_OPTIONS_BY_VARIANT)) {
  test(`invite-page ${variant}`, async ({ apiUrl, browser, createPlayer }) => {
    const creator = await createPlayer({ displayName: 'Pablo Serra', city: 'Soria' });
    const match = await sendInvitation(creator, { note: 'Loser buys the drinks.' });
    const page = await browser.newPage(pageOptions);
    async function captureInvitePage(name) {
      await page.goto(`${apiUrl}/i/${match.inviteCode}`);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`) });
    }

    await captureInvitePage('invite-page');
    await creator.api.post(`/matches/${match.id}/cancel`);
    await captureInvitePage('invite-page-cancelled');
    await page.close();
  });
}
