import { screen, waitFor } from '@testing-library/react-native';

import { createPage, createProblemResponse, renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestClubRequest } from '../../../../test/fixtures/clubs';
import { fillField, pressButton } from '../../../../test/userActions';
import { RequestClubAccessScreen } from './RequestClubAccessScreen';

const REJECTED_REQUEST = createTestClubRequest({
  state: 'rejected',
  rejectionReason: 'No answer.',
});

function renderScreen(clubRequests, responses) {
  return renderWithProviders(<RequestClubAccessScreen />, {
    responses: {
      listClubRequests: createPage(clubRequests),
      listCities: createPage([]),
      ...responses,
    },
  });
}

async function sendRequest() {
  await fillField('Club name', 'Tenis Sur');
  await fillField('City', 'Getafe');
  await fillField('Your role', 'Secretary');
  await fillField('Email or phone', 'eva@example');
  await pressButton('Send request');
}

test('marks the four required fields of an empty form', async () => {
  await renderScreen([]);
  await pressButton('Send request');
  expect(await screen.findAllByRole('alert')).toHaveLength(4);
});

test('shows the pending status after sending', async () => {
  const { server } = await renderScreen([]);
  await screen.findByLabelText('Club name');
  server.setResponse('listClubRequests', createPage([createTestClubRequest()]));
  await sendRequest();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('requests the notification permission after sending', async () => {
  const { services } = await renderScreen([]);
  services.localNotifications.getPermission.mockResolvedValue('undetermined');
  await sendRequest();
  await waitFor(() => expect(services.localNotifications.requestPermission).toHaveBeenCalled());
});

test('shows refused contact details as a field error and keeps the input', async () => {
  await renderScreen([], {
    createClubRequest: createProblemResponse(422, 'INVALID_CONTACT_DETAILS'),
  });
  await sendRequest();
  await screen.findByText('Enter a complete email address or phone number.');
  expect(screen.getByLabelText('Email or phone')).toHaveDisplayValue('eva@example');
});

test('shows the reason for a rejection', async () => {
  await renderScreen([REJECTED_REQUEST]);
  expect(await screen.findByText('No answer.')).toBeOnTheScreen();
});

test('Ask again pre-fills the form with the rejected request', async () => {
  await renderScreen([REJECTED_REQUEST]);
  await pressButton('Ask again');
  expect(await screen.findByLabelText('Club name')).toHaveDisplayValue('Tenis Sur');
});

test('an approved request leads to the dashboard', async () => {
  const { getCurrentRoute } = await renderScreen([
    createTestClubRequest({ state: 'approved', clubId: CLUB_ID }),
  ]);
  await pressButton('Club admin');
  expect(getCurrentRoute()).toMatchObject({ name: 'ClubAdmin', params: { clubId: CLUB_ID } });
});
