import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CourtCover, Icon, Row, Tag, Text, Touchable } from '../../../components';
import { useCurrentUser, useOpenTab } from '../../../hooks';

const styles = StyleSheet.create({ cover: { minHeight: 154 } });

export function NoMatchCard() {
  const { t } = useTranslation('home');
  const { surface } = useCurrentUser();
  const openTab = useOpenTab();

  return (
    <Touchable onPress={() => openTab('Find', { segment: 'players' })}>
      <CourtCover surface={surface} hasBall style={styles.cover}>
        <Row>
          <Tag tone="cover" label={t('noMatch.tag')} />
        </Row>
        <Text variant="display" color="onCover">
          {t('noMatch.title')}
        </Text>
        <Row>
          <Text variant="bodyStrong" color="onCover" isFlexible>
            {t('noMatch.message')}
          </Text>
          <Icon name="arrow-right" color="onCover" />
        </Row>
      </CourtCover>
    </Touchable>
  );
}
