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
