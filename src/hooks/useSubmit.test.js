import { screen, userEvent } from '@testing-library/react-native';
import { createProblemResponse, renderWithProviders } from '../../test';
import { useCreateRecoveryCodeMutation } from '../api';
import { Button } from '../components';
import { useSubmit } from './useSubmit';

function SubmitButton({ onSuccess = () => {}, onError }) {
  const [createRecoveryCode] = useCreateRecoveryCodeMutation();
  const { submit } = useSubmit(() => createRecoveryCode().unwrap().then(onSuccess), { onError });
  return <Button label="Submit" onPress={submit} />;
}

async function renderAndSubmit({ response, isOffline, ...buttonProps }) {
  const environment = await renderWithProviders(<SubmitButton {...buttonProps} />, {
    responses: { createRecoveryCode: response },
    isOffline,
  });
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));
  return environment;
}

const RATE_LIMITED_MESSAGE = 'Too many tries. Wait a minute and try again.';

test('ignores a second press while the write is pending', async () => {
  const { server } = await renderAndSubmit({ response: () => new Promise(() => {}) });
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));
  expect(server.getRequests('createRecoveryCode')).toHaveLength(1);
});

test('shows a refusal as a translated toast', async () => {
  await renderAndSubmit({ response: createProblemResponse(429, 'RATE_LIMITED') });
  expect(await screen.findByText(RATE_LIMITED_MESSAGE)).toBeOnTheScreen();
});

test('shows a generic message for an unknown problem code', async () => {
  await renderAndSubmit({ response: createProblemResponse(409, 'CODE_OF_A_NEWER_SERVER') });
  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('shows the offline message when the server is unreachable', async () => {
  await renderAndSubmit({ isOffline: true });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows no toast when onError returns true', async () => {
  const onError = jest.fn(() => true);
  await renderAndSubmit({ response: createProblemResponse(429, 'RATE_LIMITED'), onError });
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'RATE_LIMITED' }));
  expect(screen.queryByText(RATE_LIMITED_MESSAGE)).not.toBeOnTheScreen();
});

test('reports an exception to the crash reporter', async () => {
  const error = new TypeError('value is undefined');
  const { services } = await renderAndSubmit({ onSuccess: () => Promise.reject(error) });
  expect(services.crashReporter.captureError).toHaveBeenCalledWith(error);
});
