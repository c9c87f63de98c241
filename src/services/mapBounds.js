const KM_PER_LAT_DEGREE = 111.32;
const MAX_MERCATOR_LATITUDE = 85;

function calculateKmPerLonDegree(lat) {
  return KM_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the box that contains the circle. Near the 180th meridian, a longitude exceeds ±180. */
export function calculateMapBounds({ lat, lon }, radiusKm) {
  const latSpan = radiusKm / KM_PER_LAT_DEGREE;
  const lonSpan = radiusKm / calculateKmPerLonDegree(lat);
  return {
    north: Math.min(lat + latSpan, MAX_MERCATOR_LATITUDE),
    south: Math.max(lat - latSpan, -MAX_MERCATOR_LATITUDE),
    east: lon + lonSpan,
    west: lon - lonSpan,
  };
}

/** Returns half of the shorter side of the box. */
export function calculateVisibleRadiusKm({ north, south, east, west }) {
  const heightKm = (north - south) * KM_PER_LAT_DEGREE;
  const widthKm = (east - west) * calculateKmPerLonDegree((north + south) / 2);
  return Math.min(heightKm, widthKm) / 2;
}
