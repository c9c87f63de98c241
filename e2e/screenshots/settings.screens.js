import { defineScreens } from '../support/defineScreens';

async function issueRecoveryCode({ page, t, account }) {
  await page.getByRole('button', { name: t('settings:recovery.title') }).click();
  if (account.hasRecoveryCode) {
    await page.getByRole('button', { name: t('settings:recovery.replace') }).click();
  }
}

defineScreens([
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-recovery-code',
    login: 'opponent',
    path: '/settings',
    prepare: issueRecoveryCode,
  },
  {
    name: 'settings-sign-out',
    path: '/settings',
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('settings:signOut.action') }).click(),
  },
]);
