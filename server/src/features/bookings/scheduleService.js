import { formatInstant, isWithinRange } from '../../utils/dates.js';
import { getLocalDay } from '../../utils/wallClock.js';
import { assertClubAdmin, assertClubMember } from '../clubs/service.js';
import { getDayPeriod } from '../courts/slots.js';
import {
  CANCELLATION_CUTOFF_MINUTES,
  getLastBookableDay,
  MAX_FUTURE_BOOKINGS,
  toBooking,
} from './bookingRules.js';
import { listFutureBookings } from './queries.js';
import { listCourtSchedules, listDisplayNames } from './scheduleQueries.js';
import {
  calculateOccupancyPercent,
  getSlotStatus,
  listFreeSlots,
  listSlotUsage,
} from './slotStatus.js';

/** Loads one day (by default today) of `club`. Each court has its `slotUsage` and API `slots`. */
async function loadClubDay(context, { club, requestedDay, viewerId }) {
  const now = context.clock.now();
  const { id: clubId, timeZone } = club;
  const day = requestedDay ?? getLocalDay(now, timeZone);
  const lastBookableDay = getLastBookableDay(now, timeZone);
  const schedules = await listCourtSchedules(context.db, {
    clubId,
    periods: [getDayPeriod(day, timeZone)],
  });

  const courts = schedules.map((court) => {
    const slotUsage = listSlotUsage(court, day, timeZone);
    const slots = slotUsage.map((slot) => ({
      start: formatInstant(slot.start),
      end: formatInstant(slot.end),
      status: getSlotStatus(slot, { viewerId, now, isDayBookable: day <= lastBookableDay }),
      closureLabel: slot.closure?.label,
    }));
    return { ...court, slotUsage, slots };
  });
  return { day, timeZone, lastBookableDay, courts };
}

export async function getDaySlots(context, { clubId, userId, day }) {
  const now = context.clock.now();
  const club = await assertClubMember(context, { clubId, userId });
  const [clubDay, myBookings] = await Promise.all([
    loadClubDay(context, { club, requestedDay: day, viewerId: userId }),
    listFutureBookings(context.db, { userId, clubId, now }),
  ]);
  return {
    ...clubDay,
    maxFutureBookings: MAX_FUTURE_BOOKINGS,
    cancellationCutoffMinutes: CANCELLATION_CUTOFF_MINUTES,
    myBookings: myBookings.map((booking) => toBooking(booking, { viewerId: userId, now })),
    courts: clubDay.courts
      .filter((court) => court.active)
      .map(({ id, name, surface, slots }) => ({ id, name, surface, slots })),
  };
}

export async function getBookingsOverview(context, { clubId, userId, day }) {
  const club = await assertClubAdmin(context, { clubId, userId });
  const clubDay = await loadClubDay(context, { club, requestedDay: day, viewerId: userId });
  const courts = clubDay.courts.filter((court) => court.active || court.bookings.length > 0);
  const userIds = courts.flatMap((court) => court.bookings.map((booking) => booking.userId));
  const members = await listDisplayNames(context.db, { userIds });
  const namesById = new Map(members.map((member) => [member.id, member.displayName]));

  return {
    ...clubDay,
    occupancyPercent: calculateOccupancyPercent(courts.flatMap((court) => court.slotUsage)),
    courts: courts.map(({ id, name, surface, active, slots, slotUsage, bookings, closures }) => ({
      id,
      name,
      surface,
      active,
      occupancyPercent: calculateOccupancyPercent(slotUsage),
      slots,
      bookings: bookings.map((booking) => ({
        id: booking.id,
        userId: booking.userId,
        start: formatInstant(booking.start),
        end: formatInstant(booking.end),
        memberName: namesById.get(booking.userId),
      })),
      closures,
    })),
  };
}

/** Lists each free start time of `club` within `startRanges` once, in no particular order. */
export async function listClubFreeSlots(context, { club, startRanges }) {
  const now = context.clock.now();
  const { id: clubId, name: clubName, timeZone } = club;
  const lastBookableDay = getLastBookableDay(now, timeZone);
  const rangeDays = startRanges.flatMap(({ from, to }) => [
    getLocalDay(from, timeZone),
    getLocalDay(to, timeZone),
  ]);
  const days = [...new Set(rangeDays)].filter((day) => day <= lastBookableDay);
  if (days.length === 0) return [];

  const periods = days.map((day) => getDayPeriod(day, timeZone));
  const courts = await listCourtSchedules(context.db, { clubId, periods });
  return days
    .flatMap((day) => listFreeSlots(courts, { day, timeZone, now }))
    .filter((slot) => startRanges.some((range) => isWithinRange(slot.start, range)))
    .map((slot) => ({ clubId, clubName, timeZone, ...slot }));
}
