import path from 'node:path';
import { createAccount, createApiClient, createPlayerAccount } from './accounts';
import { expect, test } from './fixtures';
import { SCREENSHOT_DIRECTORY } from './paths';
import { POPULATED_VARIANTS, STATE_VARIANTS } from './screenVariants';
import { createTranslator } from './translations';

export const QUERY_STATES = ['loading', 'error', 'offline'];
export const ALL_STATES = [...QUERY_STATES, 'empty'];

const DEFAULT_SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const NETWORK_IDLE_MS = 400;
const EMPTY_ACCOUNT_PROFILE = { login: 'empty', displayName: 'Nuria Blanco', city: 'Lugo' };

async function signInForScreen({ apiUrl, login, usesEmptyAccount, locale }) {
  if (usesEmptyAccount) {
    return createPlayerAccount({ apiUrl, ...EMPTY_ACCOUNT_PROFILE });
  }
  if (!login) {
    return null;
  }
  const account = await createAccount({ apiUrl, login: login === 'new' ? undefined : login });
  return { ...account, ...(await account.api.patch('/me/settings', { locale })) };
}

/** Returns a function that waits until no API request has been in flight for NETWORK_IDLE_MS. */
function trackApiRequests(page) {
  const pendingRequests = new Set();
  let lastActivityTime = 0;
  function recordRequestEnd(request) {
    if (pendingRequests.delete(request)) {
      lastActivityTime = Date.now();
    }
  }
  page.on('request', (request) => request.resourceType() === 'xhr' && pendingRequests.add(request));
  page.on('requestfinished', recordRequestEnd);
  page.on('requestfailed', recordRequestEnd);

  return async function waitForNetworkIdle() {
    lastActivityTime = Date.now();
    const isIdle = () =>
      pendingRequests.size === 0 && Date.now() - lastActivityTime >= NETWORK_IDLE_MS;
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
  };
}

async function simulateSafeArea(page, insets = DEFAULT_SAFE_AREA_INSETS) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

function defineCapture(
  { name, login = 'player', path: screenPath = '/', prepare },
  variantName,
  variant,
) {
  test(`${name} ${variantName}`, async ({ apiUrl, createPage, createPlayer, database }) => {
    const { language = 'en', usesEmptyAccount } = variant;
    const account = await signInForScreen({ apiUrl, login, usesEmptyAccount, locale: language });
    const context = {
      api: account?.api ?? createApiClient({ apiUrl }),
      account,
      apiUrl,
      createPlayer,
      database,
    };
    const appPath = typeof screenPath === 'function' ? await screenPath(context) : screenPath;

    const page = await createPage(account, {
      ...(language === 'es' && { locale: 'es-ES' }),
      ...variant.contextOptions,
    });
    const waitUntilSettled = variant.keepsRequestsPending
      ? () => page.waitForTimeout(NETWORK_IDLE_MS)
      : trackApiRequests(page);
    async function openScreen() {
      await page.goto(appPath);
      await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
      await waitUntilSettled();
    }

    await simulateSafeArea(page, variant.safeAreaInsets);
    await variant.setUp?.({ page, openScreen });
    await openScreen();
    if (prepare) {
      await prepare({ ...context, page, t: await createTranslator(language) });
      await waitUntilSettled();
    }
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variantName}.png`) });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

/**
 * Declares screenshots, each as `{ name, login, path, prepare, states }`. `login` is a test login,
 * 'new' for an account with no profile, or null. `path` may be an async function of `{ api }`.
 */
export function defineScreens(screens) {
  for (const { states = [], ...screen } of screens) {
    for (const [variantName, variant] of Object.entries(POPULATED_VARIANTS)) {
      defineCapture(screen, variantName, variant);
    }
    for (const stateName of states) {
      defineCapture({ ...screen, prepare: null }, stateName, STATE_VARIANTS[stateName]);
    }
  }
}
