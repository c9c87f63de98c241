const KM_PER_DEGREE = 111.32;
const MAX_MERCATOR_LATITUDE = 85;

/** Returns the box that contains the circle. Near the 180th meridian, a longitude exceeds ±180. */
export function calculateMapBounds({ lat, lon }, radiusKm) {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lonSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return {
    north: Math.min(lat + latSpan, MAX_MERCATOR_LATITUDE),
    south: Math.max(lat - latSpan, -MAX_MERCATOR_LATITUDE),
    east: lon + lonSpan,
    west: lon - lonSpan,
  };
}
