export async function showNextSetupStep(page) {
  await page.getByRole('button', { name: 'Next', exact: true }).click();
}

/** Types `city` and chooses its first suggestion. */
export async function chooseCity(page, city) {
  await page.getByRole('textbox', { name: 'City' }).fill(city);
  await page
    .getByRole('button', { name: new RegExp(`^${city} `) })
    .first()
    .click();
}

/** Goes through Profile setup with the default level and no availability. */
export async function completeProfileSetup(page, { displayName, city = 'Madrid' }) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await showNextSetupStep(page);
  await chooseCity(page, city);
  await showNextSetupStep(page);
  await page.getByRole('heading', { name: 'How do you play?' }).waitFor();
  await showNextSetupStep(page);
  await page.getByRole('button', { name: 'Start playing' }).click();
}
