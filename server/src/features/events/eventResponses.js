import { formatInstant } from '../../utils/dates.js';

export function getEventStatus(event, now) {
  if (event.isCancelled) {
    return 'cancelled';
  }
  if (event.listedUntil <= now) {
    return 'ended';
  }
  return event.startsAt <= now ? 'running' : 'upcoming';
}

export function toEventPin(event, now) {
  return {
    id: event.id,
    clubId: event.clubId,
    clubName: event.clubName,
    timeZone: event.timeZone,
    kind: event.kind,
    title: event.title,
    startsAt: formatInstant(event.startsAt),
    status: getEventStatus(event, now),
    lat: event.lat,
    lon: event.lon,
  };
}

export function toEventSummary(event, now) {
  return {
    ...toEventPin(event, now),
    city: event.city,
    endsAt: event.endsAt,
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
