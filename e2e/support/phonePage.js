// The browser logs each failed request and socket, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection)/;

/** Returns the browser storage of a phone on which `account` is signed in. */
async function buildStorageState({ account, previewUrl }) {
  const session = { token: account.token, user: await account.api.get('/me') };
  const storedState = {
    name: 'persist:root',
    value: JSON.stringify({ session: JSON.stringify(session) }),
  };
  return { cookies: [], origins: [{ origin: previewUrl, localStorage: [storedState] }] };
}

/** Opens a blank page in a context of its own, and appends the page's errors to `pageErrors`. */
export async function createPhonePage({
  browser,
  previewUrl,
  account,
  pageErrors,
  contextOptions,
}) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    reducedMotion: 'reduce',
    ...(account && { storageState: await buildStorageState({ account, previewUrl }) }),
    ...(account?.locale === 'es' && { locale: 'es-ES' }),
    ...contextOptions,
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      pageErrors.push(message.text());
    }
  });
  return page;
}
