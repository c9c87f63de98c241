import NetInfo from '@react-native-community/netinfo';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createProblemResponse, createTestUser, renderApp } from '../test';
import { createTestHome } from '../test/fixtures/home';
import { createTestUnreadCounts } from '../test/fixtures/notifications';
import { pressButton } from '../test/userActions';

function renderHome({ responses, ...options } = {}) {
  const user = createTestUser();
  return renderApp({
    responses: {
      getMe: user,
      getHome: createTestHome(),
      getUnreadCounts: createTestUnreadCounts(),
      createSession: { token: 'new-token', user },
      ...responses,
    },
    ...options,
  });
}

function emitNetworkState(networkState) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener(networkState));
}

function emitUrl(url) {
  return act(async () => {
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
  });
}

beforeEach(() => Linking.addEventListener.mockClear());

describe('account state', () => {
  test('shows Home to a signed-in player', async () => {
    await renderHome();
    expect(await screen.findByRole('heading', { name: 'Hi, Lucía' })).toBeVisible();
  });

  test('shows Profile setup to an account with no profile', async () => {
    const user = createTestUser({ hasProfile: false, displayName: null });
    await renderHome({ user, responses: { getMe: user } });
    expect(await screen.findByLabelText('Your name')).toBeVisible();
  });

  test('returns to Sign-in when the stored token is refused', async () => {
    await renderHome({ responses: { getMe: createProblemResponse(401, 'UNAUTHENTICATED') } });
    expect(await screen.findByRole('heading', { name: 'Every match counts.' })).toBeVisible();
  });

  test("saves the app's language as the account's locale", async () => {
    const { server } = await renderHome({ language: 'es', user: createTestUser({ locale: 'en' }) });
    await waitFor(() =>
      expect(server.getRequests('updateSettings')).toMatchObject([{ body: { locale: 'es' } }]),
    );
  });

  test('gives the crash reporter the user id', async () => {
    const { services } = await renderHome();
    await waitFor(() =>
      expect(services.crashReporter.setUserId).toHaveBeenCalledWith('user-lucia'),
    );
  });
});

describe('links', () => {
  test('opens the launch URL', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('volea://settings');
    await renderHome();
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('opens a URL that arrives while the app runs', async () => {
    await renderHome();
    await emitUrl('https://volea.test/settings');
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('keeps a link through a restart and sign-in', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('volea://settings');
    const { persistor } = await renderHome({ user: null });
    await act(() => persistor.flush());
    await screen.unmountAsync();

    await renderHome({ user: null });
    await pressButton('Continue');
    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('reports a link that matches no screen', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('volea://unknown');
    await renderHome();
    expect(await screen.findByText("Volea can't open that link.")).toBeOnTheScreen();
  });
});

describe('tab badges', () => {
  const responses = { getUnreadCounts: createTestUnreadCounts({ Profile: 2 }) };

  test("announces a tab's unread count", async () => {
    await renderHome({ responses });
    expect(await screen.findByRole('tab', { name: 'Profile, 2 new' })).toBeVisible();
  });

  test("marks a tab's notifications as read when it is selected", async () => {
    const { server } = await renderHome({ responses });
    await userEvent.press(await screen.findByRole('tab', { name: 'Profile, 2 new' }));
    expect(server.getRequests('markNotificationsRead')).toMatchObject([
      { body: { tab: 'Profile' } },
    ]);
  });
});

describe('network state', () => {
  test('shows the offline banner when the phone loses its network', async () => {
    await renderHome();
    await emitNetworkState({ isConnected: false });
    expect(await screen.findByText("You're offline.")).toBeVisible();
  });

  test('refetches when the network returns', async () => {
    const { server } = await renderHome();
    await screen.findByText(/#12 near you/);
    await emitNetworkState({ isConnected: false });
    server.setResponse('getHome', createTestHome({ rank: { position: 9, scope: 'radius' } }));
    await emitNetworkState({ isConnected: true });
    expect(await screen.findByText(/#9 near you/)).toBeVisible();
  });
});

describe('render errors', () => {
  const responses = { getHome: createTestHome({ upcomingMatches: null }) };

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('reports the error', async () => {
    const { services } = await renderHome({ responses });
    await screen.findByRole('button', { name: 'Restart Volea' });
    expect(services.crashReporter.captureError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('restarts without the cached response that caused the error', async () => {
    const { server } = await renderHome({ responses });
    const restartButton = await screen.findByRole('button', { name: 'Restart Volea' });
    server.setResponse('getHome', createTestHome());
    await userEvent.press(restartButton);
    expect(await screen.findByText(/#12 near you/)).toBeVisible();
  });
});
