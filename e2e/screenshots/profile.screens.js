import { defineScreens } from '../support/defineScreens';

function showNextStep({ page, t }) {
  return page.getByRole('button', { name: t('common:actions.next'), exact: true }).click();
}

async function typeCity({ page, t }, city) {
  await page.getByRole('textbox', { name: t('profile:fields.displayName') }).fill('Ana Soler');
  await showNextStep({ page, t });
  await page.getByRole('textbox', { name: t('profile:fields.city') }).fill(city);
}

async function showCitySuggestions(context) {
  await typeCity(context, 'Toledo');
  await context.page
    .getByRole('button', { name: /^Toledo/ })
    .first()
    .waitFor();
}

async function showUnknownCity(context) {
  await typeCity(context, 'Villarriba del Saque');
  await context.page.getByText(context.t('profile:city.noSuggestions')).waitFor();
  await showNextStep(context);
  await context.page.getByRole('dialog').waitFor();
}

async function showGameStep(context) {
  await showCitySuggestions(context);
  await showNextStep(context);
  await context.page
    .getByRole('combobox', { name: context.t('profile:fields.surface') })
    .selectOption('grass');
}

async function showAvailabilityStep(context) {
  await showGameStep(context);
  await showNextStep(context);
  await context.page.getByRole('checkbox').nth(5).click();
}

defineScreens([
  { name: 'profile-setup-about', login: 'new', path: '/' },
  { name: 'profile-setup-invalid', login: 'new', path: '/', prepare: showNextStep },
  { name: 'profile-setup-city', login: 'new', path: '/', prepare: showCitySuggestions },
  { name: 'profile-setup-unknown-city', login: 'new', path: '/', prepare: showUnknownCity },
  { name: 'profile-setup-game', login: 'new', path: '/', prepare: showGameStep },
  { name: 'profile-setup-availability', login: 'new', path: '/', prepare: showAvailabilityStep },
  { name: 'profile-mine', path: '/profile', states: ['offline', 'empty'] },
  { name: 'profile-edit', path: '/profile/edit' },
  { name: 'profile-edit-availability', path: '/profile/edit?step=availability' },
  {
    name: 'profile-edit-exact-times',
    path: '/profile/edit?step=availability',
    prepare: async ({ page, t }) => {
      await page.getByRole('button', { name: t('profile:availability.addExactTimes') }).click();
      await page
        .getByRole('combobox', { name: t('profile:availability.end') })
        .selectOption('01:00');
      await page.getByRole('button', { name: t('profile:availability.saveTimes') }).click();
    },
  },
]);
