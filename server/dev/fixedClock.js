/** A clock stopped at `instant`, for creating demo data in the past. */
export function createFixedClock(instant) {
  return { now: () => new Date(instant) };
}
