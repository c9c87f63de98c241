import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Text, useBottomInset, useRefreshControl } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { formatTime } from '../../../utils';
import {
  getOffsetMinutes,
  getShortestPeriodMinutes,
  getTimetableRange,
  listHourMarks,
  listTimetableCells,
} from '../timetable';
import { TimetableCell } from './TimetableCell';

const HOUR_COLUMN_WIDTH = 44;
const MIN_COURT_COLUMN_WIDTH = 96;
const MIN_CELL_HEIGHT = 54;

function CourtHeading({ court, width }) {
  const styles = useStyles();
  const { t } = useTranslation('courts');
  return (
    <View accessible style={[styles.courtHeading, { width }]}>
      <Text variant="captionStrong" numberOfLines={1}>
        {court.name}
      </Text>
      <Text variant="small" color="textMuted" numberOfLines={1}>
        {court.active
          ? t('overview.occupancy', { percent: court.occupancyPercent })
          : t('bookings:courts.disabled')}
      </Text>
    </View>
  );
}

/** Draws courts as columns against the hours of one day. Both sets of headings stay in view. */
export function Timetable({ overview, onPressCell, onRefresh }) {
  const styles = useStyles();
  const { courts, timeZone } = overview;
  const { width: windowWidth } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const verticalScrollRef = useRef(null);
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler((event) => {
    scrollX.set(event.contentOffset.x);
  });
  const headingsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const range = getTimetableRange(courts);
  const minuteHeight = MIN_CELL_HEIGHT / getShortestPeriodMinutes(courts);
  const courtsWidth = windowWidth - 2 * spacing.screen - HOUR_COLUMN_WIDTH;
  const columnWidth = Math.max(MIN_COURT_COLUMN_WIDTH, courtsWidth / courts.length);
  const nowMs = Date.now();
  const isNowInRange = nowMs >= range.startMs && nowMs <= range.endMs;

  function getTop(instantMs) {
    return getOffsetMinutes(instantMs, range) * minuteHeight;
  }

  function scrollToNow() {
    if (isNowInRange) {
      verticalScrollRef.current.scrollTo({ y: getTop(nowMs) - MIN_CELL_HEIGHT, animated: false });
    }
  }

  function renderCourtColumn(court) {
    return (
      <View key={court.id} style={{ width: columnWidth, height: getTop(range.endMs) }}>
        {listTimetableCells(court, range).map((cell) => (
          <View
            key={cell.key}
            style={[
              styles.cell,
              {
                top: cell.offsetMinutes * minuteHeight,
                height: cell.durationMinutes * minuteHeight,
              },
            ]}
          >
            <TimetableCell
              cell={cell}
              court={court}
              timeZone={timeZone}
              onPress={() => onPressCell({ ...cell, court })}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.timetable}>
      <View style={styles.headingsViewport}>
        <Animated.View style={[styles.headings, headingsStyle]}>
          {courts.map((court) => (
            <CourtHeading key={court.id} court={court} width={columnWidth} />
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={verticalScrollRef}
        refreshControl={refreshControl}
        onContentSizeChange={scrollToNow}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: spacing.xl + bottomInset }]}
      >
        <View>
          {listHourMarks(range, timeZone).map((hourMs) => (
            <Text
              key={hourMs}
              aria-hidden
              variant="small"
              color="textMuted"
              style={[styles.hourMark, { top: getTop(hourMs) }]}
            >
              {formatTime(hourMs, { timeZone })}
            </Text>
          ))}
          <Animated.ScrollView
            horizontal
            onScroll={handleHorizontalScroll}
            style={styles.columnsViewport}
            contentContainerStyle={styles.columns}
          >
            {courts.map(renderCourtColumn)}
          </Animated.ScrollView>
          {isNowInRange && <View style={[styles.nowLine, { top: getTop(nowMs) }]} />}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timetable: { flex: 1, marginRight: -spacing.screen },
  headingsViewport: {
    marginLeft: HOUR_COLUMN_WIDTH,
    paddingBottom: spacing.xs,
    overflow: 'hidden',
  },
  headings: { flexDirection: 'row' },
  courtHeading: { alignItems: 'center', paddingHorizontal: spacing.xs },
  scrollContent: { paddingTop: spacing.sm },
  hourMark: { position: 'absolute', marginTop: -spacing.sm },
  columnsViewport: { marginLeft: HOUR_COLUMN_WIDTH },
  columns: { paddingRight: spacing.screen },
  cell: { position: 'absolute', left: 0, right: 0, padding: 2 },
  nowLine: {
    position: 'absolute',
    left: HOUR_COLUMN_WIDTH - spacing.xs,
    right: 0,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
