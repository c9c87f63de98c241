import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Text } from '../../../components';
import { ThemeProvider } from '../../../theme';
import { useDisclosure } from '../../../utils';
import { PendingInviteBanner } from '../../invites';
import { AccountSheet } from '../components/AccountSheet';
import { SignInLayout } from '../components/SignInLayout';
import { useSignIn } from '../useSignIn';
import { useSignInAttempt } from '../useSignInAttempt';

// A player who dismisses the prompt may want another account than the one on this phone.
const NO_PASSKEY_REASONS = ['noCredentials', 'cancelled'];

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { signInWithLocalPasskey } = useSignIn();
  const accountSheet = useDisclosure();
  const [sheetStep, setSheetStep] = useState('welcome');

  function openAccountSheet() {
    setSheetStep('welcome');
    accountSheet.open();
  }

  const { submit, isPending, error, errorMessage } = useSignInAttempt(async () => {
    try {
      await signInWithLocalPasskey();
    } catch (signInError) {
      if (!NO_PASSKEY_REASONS.includes(signInError.reason)) {
        throw signInError;
      }
      openAccountSheet();
    }
  });
  // The phone keeps offering the passkey of a deleted account, which the server refuses.
  const isPasskeyRefused = error?.code === 'INVALID_CREDENTIAL';

  return (
    <>
      <ThemeProvider appearance="dark">
        <SignInLayout>
          <PendingInviteBanner />
          {errorMessage && (
            <Banner
              tone="error"
              message={errorMessage}
              actionLabel={isPasskeyRefused ? t('otherOptions') : undefined}
              onAction={openAccountSheet}
            />
          )}
          <Button
            label={t('signIn.continue')}
            icon="account-key"
            isPending={isPending}
            onPress={submit}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('signIn.footnote')}
          </Text>
        </SignInLayout>
      </ThemeProvider>
      <AccountSheet
        isOpen={accountSheet.isOpen}
        step={sheetStep}
        onSelectStep={setSheetStep}
        onClose={accountSheet.close}
      />
    </>
  );
}
