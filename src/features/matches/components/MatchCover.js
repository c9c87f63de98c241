import { StyleSheet } from 'react-native';

import { Column, CourtCover, Tag, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils';

/** A court cover with a status badge, the time of a match and one line of details. */
export function MatchCover({ badge, badgeIcon, scheduledAt, details, children, ...coverProps }) {
  return (
    <CourtCover hasBall ballStyle={styles.ball} {...coverProps}>
      <Tag label={badge} icon={badgeIcon} tone="cover" style={styles.badge} />
      <Column gap="none">
        <Text variant="display" color="onCover">
          {formatDayAndTime(scheduledAt)}
        </Text>
        <Text color="onCover">{details}</Text>
      </Column>
      {children}
    </CourtCover>
  );
}

const styles = StyleSheet.create({
  ball: { top: spacing.lg, right: spacing.xl },
  badge: { marginRight: spacing.xxl + spacing.sm },
});
