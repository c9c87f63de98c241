import Clipboard from '@react-native-clipboard/clipboard';
import { useTranslation } from 'react-i18next';

import { Button, Row, showSuccessToast } from '../../../components';

export function InviteShareButtons({ url, onShare }) {
  const { t } = useTranslation('invites');

  function copyUrl() {
    Clipboard.setString(url);
    showSuccessToast(t('link.copied'));
  }

  return (
    <Row>
      <Button
        label={t('common:actions.copy')}
        icon="content-copy"
        variant="secondary"
        onPress={copyUrl}
      />
      <Button label={t('link.share')} icon="share-variant" isFlexible onPress={onShare} />
    </Row>
  );
}
