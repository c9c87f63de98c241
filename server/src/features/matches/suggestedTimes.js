import { DAY_MS, HOUR_MS, isWithinRange, MINUTE_MS } from '../../utils/dates.js';
import { toInstantMs, toWallClockMs } from '../../utils/wallClock.js';
import { findSharedBlocks, MIN_MATCH_GAP_MS, parseMinutes } from '../profile/availability.js';

const SUGGESTED_TIME_COUNT = 3;
const MIN_MATCH_DURATION_MS = HOUR_MS;

// Weekday evenings and weekend mornings.
const DEFAULT_BLOCKS = [
  { day: 0, start: '10:00', end: '13:00' },
  ...[1, 2, 3, 4, 5].map((day) => ({ day, start: '19:00', end: '21:00' })),
  { day: 6, start: '10:00', end: '13:00' },
];

/** Picks the availability to suggest times from, best source first. */
export function selectAvailability({ ownBlocks, opponentBlocks }) {
  return [
    { timeSource: 'shared', blocks: findSharedBlocks(ownBlocks, opponentBlocks) },
    { timeSource: 'opponent', blocks: opponentBlocks },
    { timeSource: 'mine', blocks: ownBlocks },
    { timeSource: 'default', blocks: DEFAULT_BLOCKS },
  ].find(({ blocks }) => hasMatchLengthBlock(blocks));
}

// Only blocks that are long enough for a match overlap themselves.
function hasMatchLengthBlock(blocks) {
  return findSharedBlocks(blocks, blocks).length > 0;
}

function getBlockEndMs(time, { blocks, timeZone }) {
  const wallClockMs = toWallClockMs(time.getTime(), timeZone);
  const weekday = new Date(wallClockMs).getUTCDay();
  const midnightMs = Math.floor(wallClockMs / DAY_MS) * DAY_MS;
  const parseTimeMs = (clockTime) => midnightMs + parseMinutes(clockTime) * MINUTE_MS;
  const block = blocks.find(
    ({ day, start, end }) =>
      day === weekday && parseTimeMs(start) <= wallClockMs && wallClockMs < parseTimeMs(end),
  );
  // A start in the hour that daylight saving skips resolves to an instant outside its block.
  return block ? toInstantMs(parseTimeMs(block.end), timeZone) : time.getTime();
}

/** Returns the possible match starts, `{ from, to }`, from `time` to the end of its block. */
export function getStartRange(time, schedule) {
  return { from: time, to: new Date(getBlockEndMs(time, schedule) - MIN_MATCH_DURATION_MS) };
}

/**
 * Picks a time in three of `startRanges`, in time order: the start of the first of `courtOptions`
 * within the range, or else the range's `from`. Ranges with a court are preferred.
 */
export function selectSuggestedTimes({ startRanges, courtOptions, busyTimes }) {
  const isClear = (start) =>
    busyTimes.every((busyTime) => Math.abs(busyTime - start) >= MIN_MATCH_GAP_MS);

  const candidates = startRanges.map((range) => {
    const court = courtOptions.find(({ start }) => isWithinRange(start, range) && isClear(start));
    return { time: court?.start ?? range.from, hasCourt: Boolean(court) };
  });

  return candidates
    .sort((first, second) => Number(second.hasCourt) - Number(first.hasCourt))
    .slice(0, SUGGESTED_TIME_COUNT)
    .map(({ time }) => time)
    .sort((first, second) => first - second);
}
