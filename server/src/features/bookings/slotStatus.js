import { doPeriodsOverlap, listSlots } from '../courts/slots.js';

const NEAREST_SLOT_COUNT = 3;

/**
 * Lists the slots of `court` on `day`, each with the `booking` and the `closure` that overlap it,
 * if any. `court` carries its active `bookings` and its `closures`. A disabled court has no slots.
 */
export function listSlotUsage(court, day, timeZone) {
  if (!court.active) return [];
  return listSlots(court, day, timeZone).map((slot) => ({
    start: slot.start,
    end: slot.end,
    booking: court.bookings.find((booking) => doPeriodsOverlap(booking, slot)),
    closure: court.closures.find((closure) => doPeriodsOverlap(closure, slot)),
  }));
}

export function getSlotStatus(slot, { viewerId, now, isDayBookable }) {
  if (slot.start.getTime() <= now.getTime()) return 'past';
  if (slot.booking) return slot.booking.userId === viewerId ? 'mine' : 'booked';
  return slot.closure || !isDayBookable ? 'closed' : 'free';
}

/** Returns the booked slots as a rounded percentage of the slots that are booked or open. */
export function calculateOccupancyPercent(slots) {
  const bookedCount = slots.filter((slot) => slot.booking).length;
  const usableCount = slots.filter((slot) => slot.booking || !slot.closure).length;
  return usableCount === 0 ? 0 : Math.round((100 * bookedCount) / usableCount);
}

/** Lists each free start time of a bookable `day` once, on the first of `courts` that has it. */
export function listFreeSlots(courts, { day, timeZone, now }) {
  const slotsByStartMs = new Map();
  for (const court of courts) {
    for (const slot of listSlotUsage(court, day, timeZone)) {
      const isFree = getSlotStatus(slot, { now, isDayBookable: true }) === 'free';
      if (isFree && !slotsByStartMs.has(slot.start.getTime())) {
        slotsByStartMs.set(slot.start.getTime(), {
          courtId: court.id,
          courtName: court.name,
          surface: court.surface,
          start: slot.start,
          end: slot.end,
        });
      }
    }
  }
  return [...slotsByStartMs.values()].sort((first, second) => first.start - second.start);
}

/** Lists the free start times of `day` nearest to `start`, on court `courtId` where it is free. */
export function listNearestFreeSlots(courts, { courtId, start, day, timeZone, now }) {
  const courtsByPreference = [
    ...courts.filter((court) => court.id === courtId),
    ...courts.filter((court) => court.id !== courtId),
  ];
  return listFreeSlots(courtsByPreference, { day, timeZone, now })
    .sort((first, second) => Math.abs(first.start - start) - Math.abs(second.start - start))
    .slice(0, NEAREST_SLOT_COUNT);
}
