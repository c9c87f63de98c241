import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCreateRecoveryCodeMutation } from '../../../api';
import { ListRow, useConfirmation } from '../../../components';
import { useCurrentUser, useSubmit } from '../../../hooks';
import { useTheme } from '../../../theme';
import { useDisclosure } from '../../../utils';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';

export function RecoveryCodeRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { hasRecoveryCode } = useCurrentUser();
  const requestConfirmation = useConfirmation();
  const [createRecoveryCode] = useCreateRecoveryCodeMutation();
  const [recoveryCode, setRecoveryCode] = useState('');
  const sheet = useDisclosure();

  const { submit: issueCode, isPending } = useSubmit(async () => {
    const response = await createRecoveryCode().unwrap();
    setRecoveryCode(response.recoveryCode);
    sheet.open();
  });

  function confirmReplacement() {
    return requestConfirmation({
      title: t('recovery.replaceTitle'),
      message: t('recovery.replaceMessage'),
      confirmLabel: t('recovery.replace'),
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (!hasRecoveryCode || (await confirmReplacement())) {
      await issueCode();
    }
  }

  return (
    <>
      <ListRow
        icon="lifebuoy"
        tone={hasRecoveryCode ? 'accent' : 'warning'}
        title={t('recovery.title')}
        subtitle={t(hasRecoveryCode ? 'recovery.issued' : 'recovery.missing')}
        trailing={isPending && <ActivityIndicator color={colors.accent} />}
        onPress={handlePress}
      />
      <RecoveryCodeSheet isOpen={sheet.isOpen} recoveryCode={recoveryCode} onClose={sheet.close} />
    </>
  );
}
