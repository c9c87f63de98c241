const KM_PER_DEGREE = 111.2;
// The width of a pin as a share of the visible radius on a phone.
const PIN_TO_RADIUS_RATIO = 0.25;
const VIEWPORT_MARGIN_RATIO = 1.4;
const FOCUS_OFFSET_RATIO = 0.35;
const MIN_RADIUS_KM = 0.2;

/** Shifts `lon` by whole turns to within 180° of `originLon`, so that neighbours stay adjacent. */
function unwrapLongitude(lon, originLon) {
  return lon - 360 * Math.round((lon - originLon) / 360);
}

function estimateDistanceKm(from, to) {
  const lonScale = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lon - from.lon) * lonScale);
}

function calculateMidpoint(values) {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** A map that is panned across the 180th meridian reports longitudes outside [-180, 180]. */
export function normalizePoint({ lat, lon }) {
  return { lat, lon: unwrapLongitude(lon, 0) };
}

/** Returns one `{ id, lat, lon }` marker with an `event` or a `club` for each, events first. */
export function buildMarkers({ events, clubs }) {
  const originLon = (events[0] ?? clubs[0])?.lon;
  const buildPoint = ({ id, lat, lon }) => ({ id, lat, lon: unwrapLongitude(lon, originLon) });
  return [
    ...events.map((event) => ({ ...buildPoint(event), event })),
    ...clubs.map((club) => ({ ...buildPoint(club), club })),
  ];
}

/** Returns the `{ center, radiusKm }` that shows all `markers`. */
export function fitViewport(markers) {
  const center = {
    lat: calculateMidpoint(markers.map((marker) => marker.lat)),
    lon: calculateMidpoint(markers.map((marker) => marker.lon)),
  };
  const extentKm = Math.max(...markers.map((marker) => estimateDistanceKm(center, marker)));
  return { center, radiusKm: Math.max(extentKm * VIEWPORT_MARGIN_RATIO, MIN_RADIUS_KM) };
}

/** Returns a viewport with `point` above its middle, where the selection card cannot cover it. */
export function focusViewport({ lat, lon }, radiusKm) {
  return { center: { lat: lat - (radiusKm * FOCUS_OFFSET_RATIO) / KM_PER_DEGREE, lon }, radiusKm };
}

/** Groups the `markers` whose pins would overlap on a map that shows `radiusKm`. */
export function groupMarkers(markers, radiusKm) {
  const overlapKm = radiusKm * PIN_TO_RADIUS_RATIO;
  const groups = [];
  for (const marker of markers) {
    const group = groups.find((candidate) => estimateDistanceKm(candidate, marker) <= overlapKm);
    if (group) {
      group.markers.push(marker);
    } else {
      groups.push({ id: marker.id, lat: marker.lat, lon: marker.lon, markers: [marker] });
    }
  }
  return groups;
}

export function listGroupEvents(group) {
  return group.markers.flatMap((marker) => marker.event ?? []);
}

export function listGroupClubs(group) {
  return group.markers.flatMap((marker) => marker.club ?? []);
}
