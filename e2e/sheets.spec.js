import { expect, test } from './support/fixtures';

const WITH_ANIMATIONS = { reducedMotion: 'no-preference' };

const CLOSE_ACTIONS = {
  'its close button': (page) => page.getByRole('button', { name: 'Close' }).click(),
  'choosing an option': (page) => page.getByRole('radio', { name: 'Semi-pro' }).click(),
  'its backdrop': (page) => page.mouse.click(195, 100),
};

async function openLevelSheet(page) {
  await page.getByRole('button', { name: /^Level/ }).click();
  // A trial click waits until the opening animation has ended.
  await page.getByRole('button', { name: 'Close' }).click({ trial: true });
}

for (const [actionName, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`an animated sheet opens again after being closed by ${actionName}`, async ({
    createPlayer,
    openApp,
  }) => {
    const page = await openApp(
      await createPlayer({ displayName: 'Ana Soler' }),
      '/find',
      WITH_ANIMATIONS,
    );
    await openLevelSheet(page);

    await closeSheet(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await openLevelSheet(page);

    await expect(page.getByRole('dialog', { name: 'Level' })).toBeInViewport();
  });
}
