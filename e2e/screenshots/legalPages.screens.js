import path from 'node:path';
import { test } from '../support/fixtures';
import { SCREENSHOT_DIRECTORY } from '../support/paths';
import { PAGE_OPTIONS_BY_VARIANT } from '../support/screenVariants';

for (const pageName of ['terms', 'privacy', 'delete-account']) {
  for (const [variant, pageOptions] of Object.entries(PAGE_OPTIONS_BY_VARIANT)) {
    const name = `social-${pageName}-page`;
    test(`${name} ${variant}`, async ({ apiUrl, browser }) => {
      const page = await browser.newPage(pageOptions);
      await page.goto(`${apiUrl}/${pageName}`);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`) });
      await page.close();
    });
  }
}
