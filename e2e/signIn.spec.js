import { continueWithoutPasskey, openTab, signIn, signUp } from './support/appActions';
import { expect, test } from './support/fixtures';
import { completeProfileSetup } from './support/profileActions';

const MADRID = { lat: expect.closeTo(40.42, 1), lon: expect.closeTo(-3.7, 1) };

async function signOutFromSettings(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('heading', { name: 'Every match counts.' }).waitFor();
}

test('a new account completes its profile, sees an empty Home and has coordinates', async ({
  openApp,
  database,
}) => {
  const page = await openApp(null);
  await signUp(page);
  await completeProfileSetup(page, { displayName: 'Ana Soler', city: 'Madrid' });

  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible();
  await expect(page.getByText('No match coming up')).toBeVisible();
  await expect(page.getByText('No events nearby yet')).toBeVisible();
  await expect(page.getByText('Nothing from friends yet')).toBeVisible();
  expect((await database.query('SELECT lat, lon FROM users')).rows).toEqual([MADRID]);
});

test('a returning player lands on Home', async ({ createPlayer, openApp }) => {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const page = await openApp(null);
  await signIn(page, ana.login);
  await expect(page.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible();
});

test('a recovery code from Settings signs in on another phone', async ({
  createPlayer,
  openApp,
}) => {
  const oldPhone = await openApp(await createPlayer({ displayName: 'Ana Soler' }), '/settings');
  await oldPhone.getByRole('button', { name: 'Recovery code' }).click();
  const recoveryCode = await oldPhone.getByTestId('recovery-code').textContent();

  const newPhone = await openApp(null);
  await continueWithoutPasskey(newPhone);
  await newPhone.getByRole('button', { name: 'I already have one' }).click();
  await newPhone.getByRole('button', { name: 'Use a recovery code' }).click();
  await newPhone.getByRole('textbox').fill(recoveryCode.toLowerCase().replaceAll('-', ' '));
  await newPhone.getByRole('button', { name: 'Recover my account' }).click();
  await expect(newPhone.getByRole('heading', { name: 'Hi, Ana' })).toBeVisible();
});

test('signing out revokes the token', async ({ createPlayer, openApp }) => {
  const ana = await createPlayer();
  await signOutFromSettings(await openApp(ana, '/settings'));
  await expect(ana.api.get('/me')).rejects.toThrow('401');
});

test('the next account finds nothing of the previous one on the phone', async ({
  createPlayer,
  openApp,
}) => {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const bruno = await createPlayer({ displayName: 'Bruno Gil', city: 'Sevilla' });
  const page = await openApp(ana, '/settings');
  await signOutFromSettings(page);
  await signIn(page, bruno.login);
  await openTab(page, 'Profile');

  await expect(page.getByRole('heading', { name: 'Bruno Gil' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);
});

test('a session that the server revokes returns to Sign-in with no refresh', async ({
  createPlayer,
  openApp,
}) => {
  const ana = await createPlayer();
  const page = await openApp(ana);
  await page.getByText('No match coming up').waitFor();
  await ana.api.delete('/auth/session');
  await expect(page.getByRole('heading', { name: 'Every match counts.' })).toBeVisible();
});

test('the selected language survives a restart', async ({ createPlayer, openApp }) => {
  const ana = await createPlayer({ displayName: 'Ana Soler' });
  const page = await openApp(ana, '/settings');
  await page.getByRole('tab', { name: 'Español' }).click();
  await expect.poll(() => ana.api.get('/me')).toMatchObject({ locale: 'es' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Hola, Ana' })).toBeVisible();
});
