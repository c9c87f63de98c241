import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Column, Row, Text, TextLink } from '../../../components';
import { useServices } from '../../../services';

const LEGAL_PAGE_NAMES = ['terms', 'privacy'];

export function LegalNotice() {
  const { t, i18n } = useTranslation('auth');
  const { publicUrl } = useServices();

  return (
    <Column gap="none">
      <Text variant="caption" color="textMuted" align="center">
        {t('legal.notice')}
      </Text>
      <Row gap="xl" justify="center">
        {LEGAL_PAGE_NAMES.map((pageName) => (
          <TextLink
            key={pageName}
            role="link"
            label={t(`legal.${pageName}`)}
            onPress={() => Linking.openURL(`${publicUrl}/${pageName}?lang=${i18n.language}`)}
          />
        ))}
      </Row>
    </Column>
  );
}
