import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, CourtCover, Tag, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDayAndTime, joinDetails } from '../../../utils';

const NO_BREAK_SPACE = '\u00a0';

/** A court cover with a status badge, and the time, location and optional format of a match. */
export function MatchCover({
  badge,
  badgeIcon,
  scheduledAt,
  location,
  format,
  children,
  ...coverProps
}) {
  const { t } = useTranslation('common');
  const formatLabel = format && t(`format.${format}`).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <CourtCover hasBall ballStyle={styles.ball} {...coverProps}>
      <Tag label={badge} icon={badgeIcon} tone="cover" style={styles.badge} />
      <Column gap="none">
        <Text variant="display" color="onCover">
          {formatDayAndTime(scheduledAt)}
        </Text>
        <Text color="onCover">{joinDetails(location, formatLabel)}</Text>
      </Column>
      {children}
    </CourtCover>
  );
}

const styles = StyleSheet.create({
  ball: { top: spacing.lg, right: spacing.xl },
  badge: { marginRight: spacing.xxl + spacing.sm },
});
