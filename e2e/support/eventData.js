import { WEEK_MS } from '../../src/utils/durations';

/** Posts an event that starts in a week, as the admin of a club from createClub. */
export function createEvent(club, overrides) {
  return club.admin.api.post(`/clubs/${club.id}/events`, {
    kind: 'tournament',
    title: 'Winter Clay Open',
    startsAt: new Date(Date.now() + WEEK_MS).toISOString(),
    ...overrides,
  });
}

/** Answers `url` inside the browser, so that no request leaves the machine. */
export function serveSignupPage(page, url) {
  const body = '<body style="font-family: sans-serif"><h1>Entry form</h1></body>';
  return page.route(url, (route) => route.fulfill({ contentType: 'text/html', body }));
}

export function failSignupPage(page, url) {
  return page.route(url, (route) => route.abort());
}

export function failMap(page) {
  return page.evaluate(() => {
    window.shouldMapFail = true;
  });
}
