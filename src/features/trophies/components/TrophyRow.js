import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, ProgressBar, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { createMoment, formatShortDate } from '../../../utils';
import { TrophyMedal } from './TrophyMedal';

function TrophyTile({ trophy }) {
  const { t } = useTranslation('trophies');
  const { code, progress, threshold, earnedAt } = trophy;
  const title = t(`titles.${code}`);
  const status = earnedAt
    ? `${formatShortDate(earnedAt)} ${createMoment(earnedAt).year()}`
    : t('progress', { progress, threshold });

  return (
    <Card
      accessible
      aria-label={t(earnedAt ? 'earnedLabel' : 'lockedLabel', { title, status })}
      style={styles.tile}
    >
      <TrophyMedal trophy={trophy} />
      <Text variant="control" align="center">
        {title}
      </Text>
      <Column gap="xs" justify="flex-end" style={styles.status}>
        {!earnedAt && <ProgressBar fraction={progress / threshold} label={title} />}
        <Text variant="small" color="textMuted" align="center">
          {status}
        </Text>
      </Column>
    </Card>
  );
}

/** Up to three trophies side by side. */
export function TrophyRow({ trophies }) {
  return (
    <Row align="stretch">
      {trophies.map((trophy) => (
        <TrophyTile key={trophy.code} trophy={trophy} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
  status: { flexGrow: 1, alignSelf: 'stretch' },
});
