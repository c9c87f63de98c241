import i18next from 'i18next';

/** "9 km". Rounds to whole kilometres, to no less than 1. */
export function formatDistance(distanceKm) {
  return i18next.t('common:distance.kilometres', { value: Math.max(1, Math.round(distanceKm)) });
}

/** Coordinates are city centres, so a `distanceKm` of 0 means the same city. */
export function formatPlayerLocation({ city, distanceKm }) {
  if (distanceKm === 0) {
    return i18next.t('common:distance.sameCity');
  }
  return distanceKm ? `${city}, ${formatDistance(distanceKm)}` : city;
}
