import { ALL_STATES, defineScreens } from '../support/defineScreens';

function createScrollStep(offset) {
  return async ({ page }) => {
    await page.mouse.move(8, 300);
    await page.mouse.wheel(0, offset);
  };
}

defineScreens([
  { name: 'home', states: ALL_STATES },
  { name: 'home-middle', prepare: createScrollStep(640) },
  { name: 'home-lower', prepare: createScrollStep(1280) },
  { name: 'home-end', prepare: createScrollStep(10_000) },
]);
