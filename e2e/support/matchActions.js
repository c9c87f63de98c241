import { expect } from './fixtures';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Screens below the top one stay in the DOM, so a plain text locator would also find theirs. */
export function expectVisibleText(page, text) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

export function grantNotificationPermission(page) {
  return page.evaluate(() => {
    window.notificationCenter.permission = 'granted';
  });
}

/** Waits until the app has displayed a notification, and returns the first. */
export async function waitForNotification(page) {
  const handle = await page.waitForFunction(() => window.notificationCenter.displayed[0]);
  return handle.jsonValue();
}

export async function waitForSharedMessage(page) {
  const handle = await page.waitForFunction(() => window.sharedItems[0]?.message);
  return handle.jsonValue();
}
