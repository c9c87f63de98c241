import { screen } from '@testing-library/react-native';

import { createPage, renderWithProviders } from '../../../../test';
import {
  BOOKING_CLUB,
  createTestClosure,
  createTestCourt,
} from '../../../../test/fixtures/bookings';
import { pressButton } from '../../../../test/userActions';
import { ClubCourtsScreen } from './ClubCourtsScreen';

function renderScreen() {
  const disabledCourt = createTestCourt({ id: 'court-2', name: 'Court 2', active: false });
  return renderWithProviders(<ClubCourtsScreen />, {
    params: { clubId: BOOKING_CLUB.id },
    responses: {
      getClub: BOOKING_CLUB,
      listCourts: createPage([createTestCourt(), disabledCourt]),
      listClosures: createPage([createTestClosure()]),
    },
  });
}

test('labels a disabled court', async () => {
  await renderScreen();

  expect(await screen.findByRole('button', { name: /Court 2/ })).toHaveTextContent(/Disabled/);
});

test('lists a closure with its period and courts', async () => {
  await renderScreen();

  expect(await screen.findByRole('button', { name: /Lessons/ })).toHaveTextContent(
    /11:00–12:00.*Court 1/,
  );
});

test('reopens a closure', async () => {
  const { server } = await renderScreen();
  await pressButton(/Lessons/);

  await pressButton('Reopen');

  await screen.findByText('Open for booking again');
  expect(server.getRequests('deleteClosure')[0].params).toEqual({ id: 'closure-1' });
});
