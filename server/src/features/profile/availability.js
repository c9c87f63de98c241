import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/dates.js';
import { toInstantMs, toWallClockMs } from '../../utils/wallClock.js';

// A block is `{ day, start: 'HH:MM', end: 'HH:MM' }` in wall-clock time. Day 0 is Sunday.

const MATCH_MINUTES = 60;
const DAY_MINUTES = 24 * 60;
const START_STEP_MINUTES = 30;
const MIN_NOTICE_MS = 2 * HOUR_MS;
export const MIN_MATCH_GAP_MS = 2 * HOUR_MS;
const FREE_TIME_SEARCH_DAYS = 35;

export function parseMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function fitsMatch({ start, end }) {
  return parseMinutes(end) - parseMinutes(start) >= MATCH_MINUTES;
}

function compareBlocks(first, second) {
  return first.day - second.day || parseMinutes(first.start) - parseMinutes(second.start);
}

// Zero-padded times compare correctly as strings.
const getEarlierTime = (first, second) => (first < second ? first : second);
const getLaterTime = (first, second) => (first > second ? first : second);

/** Sorts the blocks and joins those of one day that touch or overlap. */
export function mergeBlocks(blocks) {
  const mergedBlocks = [];
  for (const { day, start, end } of blocks.toSorted(compareBlocks)) {
    const previous = mergedBlocks.at(-1);
    if (previous?.day === day && start <= previous.end) {
      previous.end = getLaterTime(previous.end, end);
    } else {
      mergedBlocks.push({ day, start, end });
    }
  }
  return mergedBlocks;
}

/** The intersections of at least 60 minutes between two lists of merged blocks. */
export function findSharedBlocks(blocks, otherBlocks) {
  return blocks.flatMap((block) =>
    otherBlocks
      .filter((otherBlock) => otherBlock.day === block.day)
      .map((otherBlock) => ({
        day: block.day,
        start: getLaterTime(block.start, otherBlock.start),
        end: getEarlierTime(block.end, otherBlock.end),
      }))
      .filter(fitsMatch),
  );
}

/**
 * An int4multirange literal of the minutes of the week at which a match can start. Two players
 * share a block exactly when their ranges overlap.
 */
export function buildMatchStartMinutes(blocks) {
  const ranges = blocks.filter(fitsMatch).map(({ day, start, end }) => {
    const dayOffset = day * DAY_MINUTES;
    return `[${dayOffset + parseMinutes(start)},${dayOffset + parseMinutes(end) - MATCH_MINUTES}]`;
  });
  return `{${ranges.join(',')}}`;
}

function findFirstFreeTime(block, { midnightMs, timeZone, isFree }) {
  const lastMinute = parseMinutes(block.end) - MATCH_MINUTES;
  for (let minute = parseMinutes(block.start); minute <= lastMinute; minute += START_STEP_MINUTES) {
    const instantMs = toInstantMs(midnightMs + minute * MINUTE_MS, timeZone);
    if (isFree(instantMs)) {
      return new Date(instantMs);
    }
  }
  return null;
}

/**
 * The first possible match start in each of the next `count` occurrences of `blocks`: at least
 * 2 h after `now`, and at least 2 h from each of `busyTimes`.
 */
export function listNextFreeTimes({ blocks, timeZone, now, count, busyTimes = [] }) {
  if (blocks.length === 0) {
    return [];
  }
  const isFree = (instantMs) =>
    instantMs - now.getTime() >= MIN_NOTICE_MS &&
    busyTimes.every((busyTime) => Math.abs(instantMs - busyTime.getTime()) >= MIN_MATCH_GAP_MS);
  const todayMs = Math.floor(toWallClockMs(now.getTime(), timeZone) / DAY_MS) * DAY_MS;
  const sortedBlocks = blocks.toSorted(compareBlocks);

  const times = [];
  for (let dayIndex = 0; dayIndex < FREE_TIME_SEARCH_DAYS && times.length < count; dayIndex += 1) {
    const midnightMs = todayMs + dayIndex * DAY_MS;
    const day = new Date(midnightMs).getUTCDay();
    for (const block of sortedBlocks) {
      const time = block.day === day && findFirstFreeTime(block, { midnightMs, timeZone, isFree });
      if (time) {
        times.push(time);
      }
    }
  }
  return times.slice(0, count);
}
