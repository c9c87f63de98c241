import { screen, userEvent } from '@testing-library/react-native';

import { createPage, renderWithProviders } from '../../../../test';
import { createTestBooking } from '../../../../test/fixtures/bookings';
import { pressButton } from '../../../../test/userActions';
import { MyBookingsScreen } from './MyBookingsScreen';

const MATCH_FIELDS = { matchId: 'match-1', opponentName: 'Marcos Vidal' };

function renderScreen(bookingFields, tab = 'upcoming') {
  const booking = createTestBooking(bookingFields);
  return renderWithProviders(<MyBookingsScreen />, {
    responses: {
      listBookings: ({ query }) => createPage(query.tab === tab ? [booking] : []),
      cancelBooking: { ...booking, state: 'cancelled' },
    },
  });
}

test('cancels a booking after confirmation', async () => {
  const { server } = await renderScreen();

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  await screen.findByText('Booking cancelled');
  expect(server.getRequests('cancelBooking')[0].params).toEqual({ id: 'booking-10' });
});

test('keeps the booking when the confirmation is dismissed', async () => {
  const { server } = await renderScreen();

  await pressButton('Cancel booking');
  await pressButton('Keep it');

  expect(server.getRequests('cancelBooking')).toEqual([]);
});

test('says that a match uses the booking before cancelling it', async () => {
  await renderScreen(MATCH_FIELDS);

  await pressButton('Cancel booking');

  expect(await screen.findByText(/Your match with Marcos Vidal uses this court/)).toBeOnTheScreen();
});

test('offers no cancellation after the deadline', async () => {
  await renderScreen({ canCancel: false });

  await screen.findByText('Starts too soon to cancel');

  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('offers no opponent search for a booking that has started', async () => {
  await renderScreen({ start: new Date().toISOString(), canCancel: false });

  await screen.findByText('The court is yours until 11:00');

  expect(screen.queryByRole('button', { name: 'Find an opponent' })).not.toBeOnTheScreen();
});

test('opens the match of a booking', async () => {
  const { getCurrentRoute } = await renderScreen(MATCH_FIELDS);

  await pressButton(/Marcos/);

  expect(getCurrentRoute()).toMatchObject({ name: 'MatchDetail', params: { matchId: 'match-1' } });
});

test("shows the club's cancellation reason in the past tab", async () => {
  await renderScreen({ state: 'cancelled', cancellationReason: 'Rain' }, 'past');

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText(/Cancelled by the club: Rain/)).toBeOnTheScreen();
});
