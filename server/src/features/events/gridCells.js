import { calculateBoundingBox } from '../../utils/geo.js';

function listWholeDegrees(minDegrees, maxDegrees) {
  const first = Math.floor(minDegrees);
  return Array.from({ length: Math.floor(maxDegrees) - first + 1 }, (_, index) => first + index);
}

/** Returns the `events.grid_cell` values of the 1° squares that the circle can touch. */
export function listGridCells({ lat, lon, radiusKm }) {
  const { minLat, maxLat, minLon, maxLon } = calculateBoundingBox({ lat, lon, radiusKm });
  return listWholeDegrees(minLat, maxLat).flatMap((cellLat) =>
    listWholeDegrees(minLon, maxLon).map((cellLon) => cellLat * 1000 + cellLon),
  );
}
