export function formatCourtPlace({ clubName, courtName }) {
  return `${clubName} · ${courtName}`;
}

export function toBookingOption({ id, start, end, timeZone, clubName, courtName, surface }) {
  return { bookingId: id, start, end, timeZone, clubName, courtName, surface };
}

export function isWithinBooking(instant, booking) {
  return booking.start <= instant && instant < booking.end;
}

export function canAddCourt(match, now) {
  return (
    ['invited', 'accepted'].includes(match.state) &&
    match.scheduledAt > now &&
    match.bookingId === null
  );
}

/** False when the court would change an agreed place, which takes a proposal. */
export function isCourtAtPlace(court, place) {
  return place === null || place === court.clubName;
}

/** True when the match's booking also serves the proposed time and place. */
export function isBookingKept({ match, scheduledAt, place }) {
  return (
    match.booking !== null && place === match.place && isWithinBooking(scheduledAt, match.booking)
  );
}

/** A proposal that leaves the booked slot keeps the club as its place, and drops the court. */
export function resolveProposedPlace({ match, scheduledAt, place }) {
  const isCourtLost =
    match.booking !== null && place === match.place && !isWithinBooking(scheduledAt, match.booking);
  return isCourtLost ? match.booking.clubName : place;
}
