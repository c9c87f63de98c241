import { View } from 'react-native';

import { Column, Row, Text } from '../../../components';
import { createStyles, getCourtColor } from '../../../theme';
import { formatTime } from '../../../utils';
import { getTimetableRange, listTimetableCells } from '../timetable';

const NAME_COLUMN_WIDTH = 60;

function CourtTrack({ court, range }) {
  const styles = useStyles();
  const fillStyles = {
    booking: { backgroundColor: getCourtColor(court.surface) },
    closure: styles.closure,
  };

  function convertToPercent(minutes) {
    return `${(100 * minutes) / range.durationMinutes}%`;
  }

  return (
    <View style={styles.track}>
      {listTimetableCells(court, range).map(({ key, kind, offsetMinutes, durationMinutes }) => (
        <View
          key={key}
          style={[
            styles.cell,
            { left: convertToPercent(offsetMinutes), width: convertToPercent(durationMinutes) },
          ]}
        >
          <View style={[styles.fill, fillStyles[kind]]} />
        </View>
      ))}
    </View>
  );
}

/** Draws one row per court, with its bookings in the colour of its surface. */
export function OccupancyChart({ overview }) {
  const styles = useStyles();
  const range = getTimetableRange(overview.courts);
  const axisInstants = [range.startMs, (range.startMs + range.endMs) / 2, range.endMs];

  return (
    <Column gap="xs">
      {overview.courts.map((court) => (
        <Row key={court.id} gap="none">
          <Text variant="small" color="textMuted" numberOfLines={1} style={styles.courtName}>
            {court.name}
          </Text>
          <CourtTrack court={court} range={range} />
        </Row>
      ))}
      <Row justify="space-between" style={styles.axis}>
        {axisInstants.map((instant) => (
          <Text key={instant} variant="small" color="textMuted">
            {formatTime(instant, { timeZone: overview.timeZone })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  courtName: { width: NAME_COLUMN_WIDTH, paddingRight: spacing.xs },
  track: { flex: 1, height: 24 },
  cell: { position: 'absolute', top: 1, bottom: 1, paddingHorizontal: 1.5 },
  fill: { flex: 1, borderRadius: 5, backgroundColor: colors.surfaceVariant },
  closure: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    backgroundColor: colors.warningContainer,
  },
  axis: { marginLeft: NAME_COLUMN_WIDTH },
}));
