import { setOffline } from './appActions';

const NAME_LENGTH = 40;
const NAME_PADDING = ' Fernández-Villaverde de Santamaría Ruiz';
const CACHE_WRITE_DELAY_MS = 800;

function routeApiRequests(page, handleRoute) {
  return page.route('**', (route) =>
    route.request().resourceType() === 'xhr' && route.request().method() === 'GET'
      ? handleRoute(route)
      : route.fallback(),
  );
}

function lengthenDisplayName(key, value) {
  return key === 'displayName' && value ? `${value}${NAME_PADDING}`.slice(0, NAME_LENGTH) : value;
}

async function respondWithLongNames(route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) {
    return route.fulfill({ response });
  }
  return route.fulfill({ response, json: JSON.parse(await response.text(), lengthenDisplayName) });
}

function respondWithServerError(route) {
  return route.fulfill({ status: 500, json: { status: 500, code: 'INTERNAL_ERROR' } });
}

function leaveRequestPending() {}

async function fillCacheThenGoOffline({ page, openScreen }) {
  await openScreen();
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  await setOffline(page, true);
}

/** Captured for every screen, after its `prepare` step. */
export const POPULATED_VARIANTS = {
  light: {},
  dark: { contextOptions: { colorScheme: 'dark' } },
  es: {
    language: 'es',
    contextOptions: { viewport: { width: 320, height: 640 } },
    safeAreaInsets: { top: 24, bottom: 16 },
    setUp: ({ page }) => routeApiRequests(page, respondWithLongNames),
  },
};

/** Captured for the screens that list them in `states`. */
export const STATE_VARIANTS = {
  loading: {
    keepsRequestsPending: true,
    setUp: ({ page }) => routeApiRequests(page, leaveRequestPending),
  },
  error: { setUp: ({ page }) => routeApiRequests(page, respondWithServerError) },
  offline: { contextOptions: { colorScheme: 'dark' }, setUp: fillCacheThenGoOffline },
  empty: { usesEmptyAccount: true },
};

/** The variants of a page that the server renders. */
export const PAGE_OPTIONS_BY_VARIANT = {
  light: { viewport: { width: 390, height: 844 } },
  dark: { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
  es: { viewport: { width: 320, height: 640 }, locale: 'es-ES' },
};
