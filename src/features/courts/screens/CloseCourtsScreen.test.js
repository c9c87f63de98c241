import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  BOOKING_CLUB,
  createTestClosure,
  createTestOverview,
  getTomorrowAt,
} from '../../../../test/fixtures/bookings';
import { pressButton } from '../../../../test/userActions';
import { CloseCourtsScreen } from './CloseCourtsScreen';

async function renderFilledForm(previewClosure = { affectedBookingCount: 0 }) {
  const environment = await renderWithProviders(<CloseCourtsScreen />, {
    params: { clubId: BOOKING_CLUB.id },
    responses: {
      getBookingsOverview: createTestOverview(),
      previewClosure,
      createClosure: createTestClosure(),
    },
  });
  await pressButton('Maintenance');
  await userEvent.press(screen.getByRole('checkbox', { name: 'All' }));
  return environment;
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', { name: 'Close courts' }));
}

test('closes the chosen courts on the morning of the chosen day', async () => {
  const { server } = await renderFilledForm();

  await submitForm();

  await screen.findByText('Court closed');
  expect(server.getRequests('createClosure')[0].body).toEqual({
    label: 'Maintenance',
    courtIds: ['court-1'],
    start: getTomorrowAt(9),
    end: getTomorrowAt(11),
  });
});

test('asks before cancelling the bookings within the closure', async () => {
  const { server } = await renderFilledForm({ affectedBookingCount: 2 });

  await submitForm();

  await screen.findByText('Cancel 2 bookings?');
  expect(server.getRequests('createClosure')).toEqual([]);
});

test('requires at least one court', async () => {
  await renderFilledForm();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Court 1' }));

  await submitForm();

  expect(await screen.findByText('Choose at least one court.')).toBeOnTheScreen();
});

test('requires the last date of a weekly closure', async () => {
  await renderFilledForm();
  fireEvent(screen.getByRole('switch', { name: /Repeat every week/ }), 'valueChange', true);

  await submitForm();

  expect(await screen.findByText('Choose the last date.')).toBeOnTheScreen();
});

test('shows the reason of INVALID_CLOSURE_PERIOD as a field error', async () => {
  await renderFilledForm(
    createProblemResponse(422, 'INVALID_CLOSURE_PERIOD', { reason: 'endNotAfterStart' }),
  );

  await submitForm();

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});
