import { DateTime } from 'luxon';
import { HOUR_MS } from '../../utils/dates.js';
import { findSharedBlocks, MIN_MATCH_GAP_MS } from '../profile/availability.js';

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

function getBlockEnd(time, { blocks, timeZone }) {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  const clockTime = localTime.toFormat('HH:mm');
  const block = blocks.find(
    ({ day, start, end }) => day === localTime.weekday % 7 && start <= clockTime && clockTime < end,
  );
  // A start in the hour that daylight saving skips resolves to an instant outside its block.
  if (!block) {
    return time;
  }
  const [hour, minute] = block.end.split(':').map(Number);
  return localTime.set({ hour, minute }).toJSDate();
}

/**
 * Picks three of `freeTimes` (one per occurrence of a block), in time order. A time moves to the
 * first of `courtOptions` that starts later in its block, and times with a court are preferred.
 */
export function selectSuggestedTimes({ freeTimes, courtOptions, blocks, timeZone, busyTimes }) {
  const isClear = (start) =>
    busyTimes.every((busyTime) => Math.abs(busyTime - start) >= MIN_MATCH_GAP_MS);

  const candidates = freeTimes.map((time) => {
    const latestStart = getBlockEnd(time, { blocks, timeZone }) - MIN_MATCH_DURATION_MS;
    const court = courtOptions.find(
      ({ start }) => start >= time && start <= latestStart && isClear(start),
    );
    return { time: court?.start ?? time, hasCourt: Boolean(court) };
  });

  return candidates
    .sort((first, second) => Number(second.hasCourt) - Number(first.hasCourt))
    .slice(0, SUGGESTED_TIME_COUNT)
    .map(({ time }) => time)
    .sort((first, second) => first - second);
}
