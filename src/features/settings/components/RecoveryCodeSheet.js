import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Column, Sheet, showSuccessToast, Text } from '../../../components';

export function RecoveryCodeSheet({ isOpen, recoveryCode, onClose }) {
  const { t } = useTranslation('settings');

  function copyCode() {
    Clipboard.setString(recoveryCode);
    showSuccessToast(t('common:copied'));
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('recovery.sheetTitle')}>
      <Column>
        <Text color="textMuted">{t('recovery.instructions')}</Text>
        <Card isHighlighted>
          <Text variant="title" align="center" selectable testID="recovery-code">
            {recoveryCode}
          </Text>
        </Card>
        <Banner tone="warning" message={t('recovery.warning')} />
        <Button
          label={t('common:actions.copy')}
          icon="content-copy"
          variant="secondary"
          onPress={copyCode}
        />
        <Button label={t('recovery.saved')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
