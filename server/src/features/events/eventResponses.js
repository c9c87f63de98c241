export function getEventStatus(event, now) {
  if (event.isCancelled) {
    return 'cancelled';
  }
  if (event.listedUntil <= now) {
    return 'ended';
  }
  return event.startsAt <= now ? 'running' : 'upcoming';
}

export function toEventSummary(event, now) {
  return {
    id: event.id,
    clubId: event.clubId,
    clubName: event.clubName,
    city: event.city,
    timeZone: event.timeZone,
    kind: event.kind,
    title: event.title,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    status: getEventStatus(event, now),
    lat: event.lat,
    lon: event.lon,
    distanceKm: event.distanceKm,
    isSaved: event.isSaved,
  };
}

export function toClubEvent(event, now) {
  return {
    ...toEventSummary(event, now),
    description: event.description,
    address: event.address,
    hasOwnLocation: event.hasOwnLocation,
    signupUrl: event.signupUrl,
    saveCount: event.saveCount,
  };
}

export function getEventPath(eventId) {
  return `/e/${eventId}`;
}
