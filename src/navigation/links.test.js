import { findRouteByPath, getPathFromUrl } from './links';

test.each([
  ['https://volea.example/i/K7M4Q9XW2T', '/i/K7M4Q9XW2T'],
  ['volea://i/K7M4Q9XW2T', '/i/K7M4Q9XW2T'],
  ['volea:///m/match-1', '/m/match-1'],
  ['http://localhost:3000/matches?tab=past#top', '/matches?tab=past'],
  ['https://volea.example', null],
  ['https://volea.example/?utm_source=store', null],
  ['volea://', null],
  ['mailto:club@volea.example', null],
])('getPathFromUrl maps %s to %s', (url, expectedPath) => {
  expect(getPathFromUrl(url)).toBe(expectedPath);
});

test('findRouteByPath returns the path parameters of a stack screen', () => {
  expect(findRouteByPath('/players/user-marcos')).toEqual({
    name: 'PlayerProfile',
    params: { playerId: 'user-marcos' },
    isTab: false,
  });
});

test('findRouteByPath returns the query parameters of a tab', () => {
  expect(findRouteByPath('/find?segment=ranking')).toEqual({
    name: 'Find',
    params: { segment: 'ranking' },
    isTab: true,
  });
});

test.each(['/unknown', '/players/%E0%A4%A'])('findRouteByPath returns null for %s', (path) => {
  expect(findRouteByPath(path)).toBeNull();
});
