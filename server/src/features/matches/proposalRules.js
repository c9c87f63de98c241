/** True when the match's booking also serves the proposed time and place. */
export function isBookingKept({ match, scheduledAt, place }) {
  const { booking } = match;
  return (
    booking !== null &&
    place === match.place &&
    booking.start <= scheduledAt &&
    scheduledAt < booking.end
  );
}

/** A proposal that leaves the booked slot keeps the club as its place, and drops the court. */
export function resolveProposedPlace({ match, scheduledAt, place }) {
  const isCourtLost =
    match.booking !== null &&
    place === match.place &&
    !isBookingKept({ match, scheduledAt, place });
  return isCourtLost ? match.booking.clubName : place;
}
