import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner, Button, Column, ListGroup, ListRow, Sheet, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useSignIn } from '../useSignIn';
import { useSignInAttempt } from '../useSignInAttempt';
import { LegalNotice } from './LegalNotice';
import { RecoveryCodeForm } from './RecoveryCodeForm';

function WelcomeStep({ onSelectStep }) {
  const { t } = useTranslation('auth');
  const { submit, isPending, errorMessage } = useSignInAttempt(useSignIn().createAccount);
  return (
    <Column>
      <Text color="textMuted">{t('welcome.message')}</Text>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={t('welcome.create')} isPending={isPending} onPress={submit} />
      <Button
        label={t('welcome.existing')}
        variant="secondary"
        onPress={() => onSelectStep('existing')}
      />
      <LegalNotice />
    </Column>
  );
}

function ExistingAccountStep({ onSelectStep }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { submit, isPending, errorMessage } = useSignInAttempt(useSignIn().signInWithOtherDevice);
  return (
    <Column>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ListGroup>
        <ListRow
          icon="cellphone-key"
          title={t('existing.otherDevice')}
          subtitle={t('existing.otherDeviceHint')}
          trailing={isPending && <ActivityIndicator color={colors.accent} />}
          onPress={submit}
        />
        <ListRow
          icon="lifebuoy"
          title={t('existing.recoveryCode')}
          subtitle={t('existing.recoveryCodeHint')}
          onPress={() => onSelectStep('recovery')}
        />
      </ListGroup>
      <Button
        label={t('common:actions.back')}
        variant="text"
        onPress={() => onSelectStep('welcome')}
      />
    </Column>
  );
}

/** The ways in for a phone that has no passkey. `step` is welcome, existing or recovery. */
export function AccountSheet({ isOpen, step, onSelectStep, onClose }) {
  const { t } = useTranslation('auth');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`${step}.title`)}>
      {step === 'welcome' && <WelcomeStep onSelectStep={onSelectStep} />}
      {step === 'existing' && <ExistingAccountStep onSelectStep={onSelectStep} />}
      {step === 'recovery' && <RecoveryCodeForm onBack={() => onSelectStep('existing')} />}
    </Sheet>
  );
}
