/** A Monday, 10:00 in Madrid. */
export const TEST_START_TIME = new Date('2030-01-07T09:00:00Z');

export function createFakeClock() {
  let nowMs = TEST_START_TIME.getTime();
  return {
    now: () => new Date(nowMs),
    set(instant) {
      nowMs = new Date(instant).getTime();
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
