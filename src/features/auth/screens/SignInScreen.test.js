import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createProblemResponse, createTestUser, renderWithProviders } from '../../../../test';
import { pressButton } from '../../../../test/userActions';
import { PasskeyError } from '../../../services';
import { selectToken } from '../../../store/sessionSlice';
import { SignInScreen } from './SignInScreen';

const RECOVERY_CODE = 'K7M4Q-9XW2T-B3NHD-5RZ8E';
const PASSKEY_OPTIONS = { challenge: 'challenge-bytes' };

function renderSignIn({ responses, ...options } = {}) {
  return renderWithProviders(<SignInScreen />, {
    user: null,
    responses: {
      createChallenge: { challengeId: 'challenge-1', options: PASSKEY_OPTIONS },
      createSession: { token: 'new-token', user: createTestUser() },
      ...responses,
    },
    ...options,
  });
}

async function renderAccountSheet(options) {
  const environment = await renderSignIn(options);
  environment.services.passkeys.getImmediate.mockRejectedValue(new PasskeyError('noCredentials'));
  await pressButton('Continue');
  return environment;
}

async function submitRecoveryCode(text) {
  await pressButton('I already have one');
  await pressButton(/Use a recovery code/);
  await userEvent.paste(screen.getByLabelText('Recovery code'), text);
  await pressButton('Recover my account');
}

describe('Continue', () => {
  test("sends the phone's passkey with its challenge", async () => {
    const { server, services } = await renderSignIn();
    await pressButton('Continue');
    expect(services.passkeys.getImmediate).toHaveBeenCalledWith(PASSKEY_OPTIONS);
    expect(server.getRequests('createSession')[0].body).toEqual({
      challengeId: 'challenge-1',
      credential: { id: 'local-passkey' },
    });
  });

  test('stores the session token', async () => {
    const { store } = await renderSignIn();
    await pressButton('Continue');
    await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  });

  test('shows an error banner when the server refuses', async () => {
    await renderSignIn({
      responses: { createSession: createProblemResponse(403, 'ACCOUNT_SUSPENDED') },
    });
    await pressButton('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent('This account has been suspended.');
  });

  test('shows an error banner while offline', async () => {
    await renderSignIn({ isOffline: true });
    await pressButton('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  });

  test('explains what a phone without passkey support needs', async () => {
    const { services } = await renderSignIn();
    services.passkeys.getImmediate.mockRejectedValue(new PasskeyError('unsupported'));
    await pressButton('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent(/needs a screen lock/);
  });

  test("offers a new account when the server refuses the phone's passkey", async () => {
    await renderSignIn({
      responses: { createSession: createProblemResponse(401, 'INVALID_CREDENTIAL') },
    });
    await pressButton('Continue');
    await userEvent.press(await screen.findByText('Other options'));
    expect(screen.getByRole('button', { name: 'Create my account' })).toBeVisible();
  });
});

describe('with no passkey on the phone', () => {
  test('registers a new passkey', async () => {
    const { server } = await renderAccountSheet();
    await pressButton('Create my account');
    expect(server.getRequests('createChallenge').at(-1).body).toEqual({ purpose: 'registration' });
    expect(server.getRequests('createSession')[0].body.credential).toEqual({ id: 'new-passkey' });
  });

  test('links to the terms before an account is created', async () => {
    await renderAccountSheet();
    await userEvent.press(await screen.findByRole('link', { name: 'Terms' }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://volea.test/terms?lang=en');
  });

  test('shows no error when the system prompt is dismissed', async () => {
    const { services } = await renderAccountSheet();
    services.passkeys.create.mockRejectedValue(new PasskeyError('cancelled'));
    await pressButton('Create my account');
    expect(services.passkeys.create).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('signs in with the passkey of another device', async () => {
    const { server } = await renderAccountSheet();
    await pressButton('I already have one');
    await pressButton(/Use another device/);
    expect(server.getRequests('createSession')[0].body.credential).toEqual({
      id: 'other-device-passkey',
    });
  });

  test('registers a passkey with the trimmed recovery code', async () => {
    const { server } = await renderAccountSheet();
    await submitRecoveryCode(` ${RECOVERY_CODE} `);
    expect(server.getRequests('createChallenge').at(-1).body).toEqual({
      purpose: 'registration',
      recoveryCode: RECOVERY_CODE,
    });
  });

  test('shows the refusal of a recovery code beside the kept input', async () => {
    const { server } = await renderAccountSheet();
    server.setResponse('createChallenge', createProblemResponse(401, 'INVALID_RECOVERY_CODE'));
    await submitRecoveryCode(RECOVERY_CODE);
    expect(await screen.findByText(/That code isn't right/)).toBeVisible();
    expect(screen.getByDisplayValue(RECOVERY_CODE)).toBeVisible();
  });
});
