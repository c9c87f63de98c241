import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import { formatTimeRange } from '../../../utils';

export function TimetableCell({ cell, court, timeZone, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('courts');
  const { courtGradients } = useTheme();
  const { kind, period } = cell;

  function formatLabel(description) {
    return `${court.name}, ${formatTimeRange(period.start, period.end, { timeZone })}, ${description}`;
  }

  if (kind === 'booking') {
    // Only the gradient's dark colour gives white text a contrast of 4.5:1.
    const [, backgroundColor] = courtGradients[court.surface];
    return (
      <Touchable
        aria-label={formatLabel(period.memberName)}
        onPress={onPress}
        style={[styles.cell, { backgroundColor }]}
      >
        <Text variant="smallStrong" color="onCover" align="center" numberOfLines={2}>
          {period.memberName}
        </Text>
      </Touchable>
    );
  }
  if (kind === 'closure') {
    return (
      <Touchable
        aria-label={formatLabel(t('overview.closed', { label: period.label }))}
        onPress={onPress}
        style={[styles.cell, styles.closure]}
      >
        <Icon name="lock-outline" size={14} color="warning" />
        <Text variant="smallStrong" color="warning" align="center" numberOfLines={2}>
          {period.label}
        </Text>
      </Touchable>
    );
  }
  if (kind === 'free') {
    return (
      <Touchable
        aria-label={formatLabel(t('bookings:slot.free', { count: 1 }))}
        onPress={onPress}
        style={[styles.cell, styles.free]}
      >
        <Icon name="plus" size={16} color="textMuted" />
      </Touchable>
    );
  }
  return <View style={[styles.cell, styles.past]} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  closure: { backgroundColor: colors.warningContainer },
  free: { borderWidth: 1, backgroundColor: colors.surface },
  past: { borderWidth: 1, borderStyle: 'dashed' },
}));
