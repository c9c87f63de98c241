import { getCountryName } from '../cities/cityText.js';

/** The API's `User`: what an account's owner sees of its users row. */
export function toUserResponse(user) {
  return {
    id: user.id,
    hasProfile: user.status !== 'new',
    displayName: user.displayName,
    description: user.description,
    city: user.city,
    cityId: user.cityId && String(user.cityId),
    country: user.countryCode && getCountryName(user.countryCode, user.locale),
    lat: user.lat,
    lon: user.lon,
    timeZone: user.timeZone,
    radiusKm: user.radiusKm,
    racquet: user.racquet,
    surface: user.surface,
    level: user.level,
    availability: user.availability,
    points: user.points,
    matchCount: user.matchCount,
    winCount: user.winCount,
    locale: user.locale,
    mutedNotificationCategories: user.mutedNotificationCategories,
    hasRecoveryCode: user.recoveryCodeHash !== null,
    createdAt: user.createdAt,
  };
}
