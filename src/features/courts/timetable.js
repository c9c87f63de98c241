import { createMoment } from '../../utils';
import { MINUTE_MS } from '../../utils/durations';

function listPeriods(courts) {
  return courts.flatMap((court) => [...court.slots, ...court.bookings]);
}

/** Returns the span from the first to the last slot or booking of an overview's `courts`. */
export function getTimetableRange(courts) {
  const periods = listPeriods(courts);
  const startMs = Math.min(...periods.map((period) => Date.parse(period.start)));
  const endMs = Math.max(...periods.map((period) => Date.parse(period.end)));
  return { startMs, endMs, durationMinutes: (endMs - startMs) / MINUTE_MS };
}

export function getShortestPeriodMinutes(courts) {
  const durationsMs = listPeriods(courts).map(
    ({ start, end }) => Date.parse(end) - Date.parse(start),
  );
  return Math.min(...durationsMs) / MINUTE_MS;
}

export function getOffsetMinutes(instantMs, range) {
  return (instantMs - range.startMs) / MINUTE_MS;
}

function buildCell(kind, period, range) {
  const startMs = Math.max(Date.parse(period.start), range.startMs);
  const endMs = Math.min(Date.parse(period.end), range.endMs);
  return {
    key: period.periodId ?? period.id ?? period.start,
    kind,
    period,
    offsetMinutes: getOffsetMinutes(startMs, range),
    durationMinutes: (endMs - startMs) / MINUTE_MS,
  };
}

/**
 * Lists what to draw for one court of an overview, bottom layer first. `kind` is 'free', 'past',
 * 'closure' or 'booking', and `period` is the slot, the closure or the booking.
 */
export function listTimetableCells(court, range) {
  const unusedSlots = court.slots.filter(({ status }) => status === 'free' || status === 'past');
  return [
    ...unusedSlots.map((slot) => buildCell(slot.status, slot, range)),
    ...court.closures.map((closure) => buildCell('closure', closure, range)),
    ...court.bookings.map((booking) => buildCell('booking', booking, range)),
  ].filter((cell) => cell.durationMinutes > 0);
}

/** Lists the timestamps of the whole hours within `range`, in `timeZone`. */
export function listHourMarks(range, timeZone) {
  const hourMarks = [];
  const hour = createMoment(range.startMs, timeZone).startOf('hour');
  while (hour.valueOf() <= range.endMs) {
    hourMarks.push(hour.valueOf());
    hour.add(1, 'hour');
  }
  return hourMarks.filter((hourMs) => hourMs >= range.startMs);
}
