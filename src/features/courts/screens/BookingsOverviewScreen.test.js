import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createPage,
  createProblemResponse,
  createTestPlayerSummary,
  renderWithProviders,
} from '../../../../test';
import {
  BOOKING_CLUB,
  createTestBooking,
  createTestOverview,
  getClubDay,
  getTomorrowAt,
} from '../../../../test/fixtures/bookings';
import { pressAndConfirm, pressButton } from '../../../../test/userActions';
import { BookingsOverviewScreen } from './BookingsOverviewScreen';

const FREE_CELL = 'Court 1, 09:00–10:00, Free';
const BOOKING_CELL = 'Court 1, 10:00–11:00, Marcos Vidal';
const CLOSURE_CELL = 'Court 1, 11:00–12:00, Closed: Lessons';

function renderScreen(responses) {
  return renderWithProviders(<BookingsOverviewScreen />, {
    params: { clubId: BOOKING_CLUB.id },
    responses: {
      getClub: BOOKING_CLUB,
      getBookingsOverview: createTestOverview(),
      listMembers: createPage([
        createTestPlayerSummary({ id: 'user-elena', displayName: 'Elena Soto' }),
      ]),
      createBooking: createTestBooking(),
      cancelBooking: createTestBooking({ state: 'cancelled' }),
      deleteClosure: null,
      ...responses,
    },
  });
}

async function bookForElena() {
  await pressButton(FREE_CELL);
  await pressButton(/Elena Soto/);
  await pressButton('Confirm booking');
}

test("shows the day's booking count and occupancy", async () => {
  await renderScreen();

  expect(await screen.findByText(/1 booking · 50% booked/)).toBeOnTheScreen();
});

test('books a free slot for a member', async () => {
  const { server } = await renderScreen();

  await bookForElena();

  await screen.findByText('Booked for Elena');
  expect(server.getRequests('createBooking')[0].body).toEqual({
    courtId: 'court-1',
    start: getTomorrowAt(9),
    memberId: 'user-elena',
  });
});

test("explains a member's booking limit", async () => {
  const limitFields = {
    limit: 2,
    bookings: [createTestBooking(), createTestBooking({ hour: 18 })],
  };
  await renderScreen({
    createBooking: createProblemResponse(409, 'BOOKING_LIMIT_REACHED', limitFields),
  });

  await bookForElena();

  expect(await screen.findByText('Elena already has 2 bookings')).toBeOnTheScreen();
});

test('cancels a booking with a reason', async () => {
  const { server } = await renderScreen();
  await pressButton(BOOKING_CELL);

  await userEvent.type(await screen.findByLabelText('Reason for cancelling'), 'Rain');
  await pressButton('Cancel booking');

  await screen.findByText('Booking cancelled');
  expect(server.getRequests('cancelBooking')[0]).toMatchObject({
    params: { id: 'booking-10' },
    body: { reason: 'Rain' },
  });
});

test('requires a reason to cancel', async () => {
  const { server } = await renderScreen();
  await pressButton(BOOKING_CELL);

  await pressButton('Cancel booking');

  await screen.findByRole('alert');
  expect(server.getRequests('cancelBooking')).toEqual([]);
});

test('reopens one week of a weekly closure', async () => {
  const { server } = await renderScreen();
  await pressButton(CLOSURE_CELL);

  await pressButton(/^Reopen .* only$/);

  await screen.findByText('Open for booking again');
  expect(server.getRequests('deleteClosure')[0].query).toEqual({ periodId: 'period-1' });
});

test('reopens every week of a weekly closure after confirmation', async () => {
  const { server } = await renderScreen();
  await pressButton(CLOSURE_CELL);

  await pressAndConfirm('Reopen every week');

  await screen.findByText('Open for booking again');
  expect(server.getRequests('deleteClosure')[0].query).toEqual({});
});

test('loads a past day chosen in the calendar', async () => {
  const { server } = await renderScreen();
  const pastDay = getClubDay(-10);
  await pressButton('Go to a date');

  fireEvent(await screen.findByTestId('date-time-picker'), 'change', new Date(`${pastDay}T12:00`));
  await pressButton('Done');

  await screen.findByLabelText(BOOKING_CELL);
  expect(server.getRequests('getBookingsOverview').at(-1).query).toEqual({ day: pastDay });
});

test('offers to add a court when the club has none', async () => {
  const { getCurrentRoute } = await renderScreen({
    getBookingsOverview: createTestOverview({ courts: [] }),
  });

  await pressButton('Add a court');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EditCourt',
    params: { clubId: BOOKING_CLUB.id },
  });
});
