import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  buildMatchStartMinutes,
  findSharedBlocks,
  listNextFreeTimes,
  mergeBlocks,
} from '../../src/features/profile/availability.js';

const padNumber = (value) => String(value).padStart(2, '0');
const formatTime = (minutes) => `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;

const timeArbitrary = fc.integer({ min: 0, max: 96 }).map((quarter) => formatTime(quarter * 15));
const blocksArbitrary = fc.array(
  fc
    .record({ day: fc.integer({ min: 0, max: 2 }), start: timeArbitrary, end: timeArbitrary })
    .filter(({ start, end }) => start < end),
  { maxLength: 5 },
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe('mergeBlocks', () => {
  test('covers exactly the times that its input covers', () => {
    const coversTime = (blocks, time) =>
      blocks.some(({ day, start, end }) => day === 1 && start <= time && time < end);

    const property = fc.property(blocksArbitrary, timeArbitrary, (blocks, time) => {
      assert.equal(coversTime(mergeBlocks(blocks), time), coversTime(blocks, time));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('buildMatchStartMinutes', () => {
  test('gives overlapping ranges exactly when there is a shared block', () => {
    const listRanges = (blocks) => JSON.parse(`[${buildMatchStartMinutes(blocks).slice(1, -1)}]`);
    const mergedArbitrary = blocksArbitrary.map(mergeBlocks);

    const property = fc.property(mergedArbitrary, mergedArbitrary, (blocks, otherBlocks) => {
      const hasOverlap = listRanges(blocks).some(([first, last]) =>
        listRanges(otherBlocks).some(
          ([otherFirst, otherLast]) => first <= otherLast && otherFirst <= last,
        ),
      );
      assert.equal(hasOverlap, findSharedBlocks(blocks, otherBlocks).length > 0);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('listNextFreeTimes', () => {
  // 6 January 2030 is a Sunday, when Madrid is at UTC+1.
  function listTimes({ now, ...params }) {
    const times = listNextFreeTimes({
      blocks: [{ day: 0, start: '09:00', end: '13:00' }],
      timeZone: 'Europe/Madrid',
      count: 1,
      now: new Date(now),
      ...params,
    });
    return times.map((time) => time.toISOString().slice(0, 16));
  }

  test('starts at least 2 hours ahead, on a half hour of the block', () => {
    assert.deepEqual(listTimes({ now: '2030-01-06T07:10Z' }), ['2030-01-06T09:30']);
  });

  test('moves to the next week when a match no longer fits', () => {
    assert.deepEqual(listTimes({ now: '2030-01-06T09:01Z' }), ['2030-01-13T08:00']);
  });

  test('keeps 2 hours from a busy time', () => {
    const busyTimes = [new Date('2030-01-06T08:30Z')];

    assert.deepEqual(listTimes({ now: '2030-01-05T00:00Z', busyTimes }), ['2030-01-06T10:30']);
  });

  test('keeps the wall-clock time across a daylight-saving change', () => {
    const times = listTimes({ now: '2030-03-23T00:00Z', count: 2 });

    assert.deepEqual(times, ['2030-03-24T08:00', '2030-03-31T07:00']);
  });

  test("uses the time zone's date, not UTC's", () => {
    const blocks = [{ day: 0, start: '20:00', end: '22:00' }];

    const times = listTimes({ now: '2030-01-07T01:00Z', timeZone: 'America/Los_Angeles', blocks });

    assert.deepEqual(times, ['2030-01-07T04:00']);
  });

  test('returns nothing with no blocks', () => {
    assert.deepEqual(listTimes({ now: '2030-01-05T00:00Z', blocks: [] }), []);
  });
});
