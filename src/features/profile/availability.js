import { formatWeekday } from '../../utils';

// Times are zero-padded 'HH:MM' strings, so string comparison orders them.

export const MAX_BLOCK_COUNT = 28;

/** Monday first. Day 0 is Sunday. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0];

export const DAY_PERIODS = [
  { name: 'morning', start: '09:00', end: '13:00' },
  { name: 'afternoon', start: '13:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: '22:00' },
];

export function formatBlockTimes({ start, end }) {
  return `${start}–${end}`;
}

/** "Sat 09:00–13:00" */
export function formatAvailabilityBlock(block) {
  return `${formatWeekday(block.day, { isShort: true })} ${formatBlockTimes(block)}`;
}

export function sortBlocks(blocks) {
  return [...blocks].sort(
    (first, second) =>
      WEEK_DAYS.indexOf(first.day) - WEEK_DAYS.indexOf(second.day) ||
      first.start.localeCompare(second.start),
  );
}

function hasOverlap(first, second) {
  return first.day === second.day && first.start < second.end && second.start < first.end;
}

function canMerge(first, second) {
  return first.day === second.day && first.start <= second.end && second.start <= first.end;
}

/** Adds `newBlock`, merged with every block that it overlaps or touches. */
export function addBlock(blocks, newBlock) {
  const mergedTimes = [newBlock, ...blocks.filter((block) => canMerge(block, newBlock))]
    .flatMap((block) => [block.start, block.end])
    .sort();
  return sortBlocks([
    ...blocks.filter((block) => !canMerge(block, newBlock)),
    { day: newBlock.day, start: mergedTimes[0], end: mergedTimes.at(-1) },
  ]);
}

/** Removes the times of `removedBlock`, and splits a block that extends past both of its ends. */
export function subtractBlock(blocks, removedBlock) {
  return blocks.flatMap((block) => {
    if (!hasOverlap(block, removedBlock)) {
      return [block];
    }
    return [
      { ...block, end: removedBlock.start },
      { ...block, start: removedBlock.end },
    ].filter((remainder) => remainder.start < remainder.end);
  });
}

/** @returns {'full' | 'partial' | 'none'} How much of `range` the merged `blocks` cover. */
export function getCoverage(blocks, range) {
  const overlappingBlock = blocks.find((block) => hasOverlap(block, range));
  if (!overlappingBlock) {
    return 'none';
  }
  const isFull = overlappingBlock.start <= range.start && range.end <= overlappingBlock.end;
  return isFull ? 'full' : 'partial';
}
