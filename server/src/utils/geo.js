// The same value as in the SQL function distance_km.
const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The haversine distance between two `{ lat, lon }` points. */
export function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A box that crosses the 180th meridian or holds a pole spans every longitude. */
export function calculateBoundingBox({ lat, lon, radiusKm }) {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = toDegrees(angularRadius);
  const lonDelta = toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(lat))));
  const spansEveryLongitude = Math.abs(lat) + latDelta >= 90 || Math.abs(lon) + lonDelta > 180;
  return {
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLon: spansEveryLongitude ? -180 : lon - lonDelta,
    maxLon: spansEveryLongitude ? 180 : lon + lonDelta,
  };
}

/** The bindings of `buildWithinRadiusCondition`. */
export function buildRadiusBindings({ lat, lon, radiusKm }) {
  return { lat, lon, radiusKm, ...calculateBoundingBox({ lat, lon, radiusKm }) };
}

/** SQL: the row `alias` is within the radius. The bounding box lets it use a (lat, lon) index. */
export function buildWithinRadiusCondition(alias) {
  return `(${alias}.lat BETWEEN :minLat AND :maxLat
    AND ${alias}.lon BETWEEN :minLon AND :maxLon
    AND distance_km(:lat, :lon, ${alias}.lat, ${alias}.lon) <= :radiusKm)`;
}
