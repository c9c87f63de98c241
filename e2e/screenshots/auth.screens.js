import { defineScreens } from '../support/defineScreens';
import { setOffline } from '../support/appActions';

async function openWelcomeSheet({ page, t }) {
  await page.getByRole('button', { name: t('auth:signIn.continue') }).click();
  await page.getByRole('button', { name: 'New account' }).click();
}

async function openExistingAccountSheet({ page, t }) {
  await openWelcomeSheet({ page, t });
  await page.getByRole('button', { name: t('auth:welcome.existing') }).click();
}

async function submitUnknownRecoveryCode({ page, t }) {
  await openExistingAccountSheet({ page, t });
  await page.getByRole('button', { name: t('auth:existing.recoveryCode') }).click();
  await page.getByRole('textbox').fill('K7M4Q-9XW2T-B3NHD-5RZ8E');
  await page.getByRole('button', { name: t('auth:recovery.submit') }).click();
}

async function continueOffline({ page, t }) {
  await setOffline(page, true);
  await page.getByRole('button', { name: t('auth:signIn.continue') }).click();
}

defineScreens([
  { name: 'sign-in', login: null },
  { name: 'sign-in-refused', login: null, prepare: continueOffline },
  { name: 'sign-in-welcome', login: null, prepare: openWelcomeSheet },
  { name: 'sign-in-existing', login: null, prepare: openExistingAccountSheet },
  { name: 'sign-in-recovery', login: null, prepare: submitUnknownRecoveryCode },
]);
