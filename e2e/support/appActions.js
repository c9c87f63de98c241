import { expect } from './fixtures';

async function openAccountPicker(page) {
  await page.getByRole('button', { name: 'Continue' }).click();
  return page.getByRole('dialog', { name: 'Test logins' });
}

/** Goes from Sign-in to the sheet that a phone with no passkey shows. */
export async function continueWithoutPasskey(page) {
  const accountPicker = await openAccountPicker(page);
  await accountPicker.getByRole('button', { name: 'New account' }).click();
}

/** Goes from Sign-in to Profile setup. */
export async function signUp(page) {
  await continueWithoutPasskey(page);
  await page.getByRole('button', { name: 'Create my account' }).click();
}

export async function signIn(page, login) {
  const accountPicker = await openAccountPicker(page);
  await accountPicker.getByLabel('Other login name').fill(login);
  await page.keyboard.press('Enter');
}

export function getTab(page, name) {
  return page.getByTestId('tab-bar').getByRole('tab', { name });
}

export async function openTab(page, name) {
  await getTab(page, name).click();
}

function abortApiRequest(route) {
  return route.request().resourceType() === 'xhr'
    ? route.abort('internetdisconnected')
    : route.fallback();
}

/** Fails every API request. The app's bundle still loads, so a reload is an offline cold start. */
export async function setOffline(page, isOffline) {
  await (isOffline ? page.route('**', abortApiRequest) : page.unroute('**', abortApiRequest));
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Screens below the top one stay in the DOM, so a plain text locator would also find theirs. */
export function expectVisibleText(page, text) {
  return expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Presses a button, and then the button with the same name in its confirmation sheet. */
export async function pressAndConfirm(page, name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), name);
}
