import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Icon, Row, Text, Touchable, useHaptics } from '../../../components';
import { createStyles } from '../../../theme';
import { formatWeekday } from '../../../utils';
import { addBlock, DAY_PERIODS, getCoverage, subtractBlock, WEEK_DAYS } from '../availability';

const CELL_STATES = {
  full: { isChecked: true, icon: 'check-bold', iconColor: 'onPrimary' },
  partial: { isChecked: 'mixed', icon: 'clock-outline', iconColor: 'accent' },
  none: { isChecked: false, icon: 'plus', iconColor: 'textMuted' },
};

/** One toggle for each period of each day. A period that `blocks` cover in part shows as mixed. */
export function AvailabilityGrid({ blocks, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('profile');
  const haptics = useHaptics();

  function renderCell(day, period) {
    const range = { day, start: period.start, end: period.end };
    const coverage = getCoverage(blocks, range);
    const { isChecked, icon, iconColor } = CELL_STATES[coverage];

    function togglePeriod() {
      haptics.triggerSelection();
      onChange(coverage === 'full' ? subtractBlock(blocks, range) : addBlock(blocks, range));
    }

    return (
      <Touchable
        key={period.name}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t(`availability.cells.${period.name}`, { day: formatWeekday(day) })}
        onPress={togglePeriod}
        style={[styles.cell, styles[coverage]]}
      >
        <Icon name={icon} size={18} color={iconColor} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.grid}>
      <Row gap="xs">
        <View style={styles.dayColumn} />
        {DAY_PERIODS.map(({ name, start, end }) => (
          <Column key={name} gap="none" align="center" isFlexible>
            <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {t(`availability.periods.${name}`)}
            </Text>
            <Text variant="small" color="textMuted">
              {t('availability.hourRange', {
                startHour: parseInt(start, 10),
                endHour: parseInt(end, 10),
              })}
            </Text>
          </Column>
        ))}
      </Row>
      {WEEK_DAYS.map((day) => (
        <Row key={day} gap="xs">
          <Text variant="control" style={styles.dayColumn}>
            {formatWeekday(day, { isShort: true })}
          </Text>
          {DAY_PERIODS.map((period) => renderCell(day, period))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  grid: { gap: spacing.xs },
  dayColumn: { width: 44 },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  full: { backgroundColor: colors.primary },
  partial: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  none: { backgroundColor: colors.surfaceVariant },
}));
