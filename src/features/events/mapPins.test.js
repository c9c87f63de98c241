import { buildMarkers, fitViewport, groupMarkers, normalizePoint } from './mapPins';

const listGroupIds = (groups) => groups.map((group) => group.markers.map((marker) => marker.id));

describe('groupMarkers', () => {
  const markers = [
    { id: 'a', lat: 40.4, lon: -3.7 },
    { id: 'b', lat: 40.4, lon: -3.7 },
    { id: 'c', lat: 40.41, lon: -3.7 },
  ];

  it('groups markers 1 km apart on a 25 km map', () => {
    expect(listGroupIds(groupMarkers(markers, 25))).toEqual([['a', 'b', 'c']]);
  });

  it('groups only coincident markers on a 1 km map', () => {
    expect(listGroupIds(groupMarkers(markers, 1))).toEqual([['a', 'b'], ['c']]);
  });
});

describe('fitViewport', () => {
  it('spans the short way across the 180th meridian', () => {
    const events = [
      { id: 'west', lat: -16.8, lon: 179.95 },
      { id: 'east', lat: -16.8, lon: -179.95 },
    ];

    expect(fitViewport(buildMarkers({ events, clubs: [] })).radiusKm).toBeLessThan(10);
  });
});

describe('normalizePoint', () => {
  it('wraps a longitude beyond 180', () => {
    expect(normalizePoint({ lat: -16.8, lon: 181 })).toEqual({ lat: -16.8, lon: -179 });
  });
});
