import { screen, userEvent } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  BOOKING_CLUB,
  createTestBooking,
  createTestCourt,
  createTestDaySlots,
  createTestSlot,
  getClubDay,
  getTomorrowAt,
} from '../../../../test/fixtures/bookings';
import { pressButton } from '../../../../test/userActions';
import { CourtDayScreen } from './CourtDayScreen';

function renderScreen(responses) {
  return renderWithProviders(<CourtDayScreen />, {
    params: { clubId: BOOKING_CLUB.id },
    responses: {
      getClub: BOOKING_CLUB,
      getDaySlots: createTestDaySlots(),
      createBooking: createTestBooking(),
      ...responses,
    },
  });
}

async function selectTenOClockSlot() {
  await userEvent.press(await screen.findByRole('radio', { name: /^10:00/ }));
}

async function bookTenOClockSlot() {
  await selectTenOClockSlot();
  await userEvent.press(screen.getByRole('button', { name: 'Confirm booking' }));
}

test('names the status of each slot', async () => {
  await renderScreen({
    getDaySlots: createTestDaySlots({
      slots: [
        createTestSlot(8),
        createTestSlot(9, 'booked'),
        createTestSlot(10, 'mine'),
        createTestSlot(11, 'closed', { closureLabel: 'Lessons' }),
      ],
      myBookings: [createTestBooking()],
    }),
  });

  expect(await screen.findByLabelText('08:00, Free')).toBeEnabled();
  expect(screen.getByLabelText('09:00, Booked')).toBeDisabled();
  expect(screen.getByLabelText('10:00, Yours')).toBeEnabled();
  expect(screen.getByLabelText('11:00, Lessons')).toBeDisabled();
});

test('asks for confirmation with the cancellation deadline and the bookings held', async () => {
  await renderScreen({
    getDaySlots: createTestDaySlots({ myBookings: [createTestBooking({ hour: 18 })] }),
  });

  await selectTenOClockSlot();

  expect(screen.getByText('Court 1, clay · Cancel until 08:00')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 used')).toBeOnTheScreen();
});

test('warns before booking a slot that is past its cancellation deadline', async () => {
  await renderScreen({ getDaySlots: createTestDaySlots({ cancellationCutoffMinutes: 48 * 60 }) });

  await selectTenOClockSlot();

  expect(screen.getByText(/Starts too soon to cancel/)).toBeOnTheScreen();
});

test('books the court chosen among those free at the same time', async () => {
  const slots = [createTestSlot(10)];
  const courts = [
    createTestCourt({ slots }),
    createTestCourt({ id: 'court-2', name: 'Court 2', slots }),
  ];
  const { server } = await renderScreen({ getDaySlots: createTestDaySlots({ courts }) });
  await selectTenOClockSlot();

  await userEvent.press(screen.getAllByRole('radio', { name: 'Court 2' }).at(-1));
  await userEvent.press(screen.getByRole('button', { name: 'Confirm booking' }));

  await screen.findByText('Court booked');
  expect(server.getRequests('createBooking')[0].body).toEqual({
    courtId: 'court-2',
    start: getTomorrowAt(10),
  });
});

test('offers to find an opponent after booking', async () => {
  const { getCurrentRoute } = await renderScreen();
  await bookTenOClockSlot();

  await pressButton('Find an opponent');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ScheduleMatch',
    params: { bookingId: 'booking-10' },
  });
});

test('refreshes the day after SLOT_TAKEN', async () => {
  const { server } = await renderScreen({
    createBooking: createProblemResponse(409, 'SLOT_TAKEN', { alternatives: [] }),
  });
  await screen.findByLabelText('10:00, Free');
  server.setResponse('getDaySlots', createTestDaySlots({ slots: [createTestSlot(10, 'booked')] }));

  await bookTenOClockSlot();

  expect(await screen.findByLabelText('10:00, Booked', { hidden: true })).toBeOnTheScreen();
});

test('selects an alternative offered with SLOT_TAKEN', async () => {
  const alternative = {
    ...createTestSlot(11),
    courtId: 'court-1',
    courtName: 'Court 1',
    surface: 'clay',
  };
  await renderScreen({
    createBooking: createProblemResponse(409, 'SLOT_TAKEN', { alternatives: [alternative] }),
  });
  await bookTenOClockSlot();

  await pressButton('Court 1, 11:00, Free');

  expect(await screen.findByText(/11:00–12:00/)).toBeOnTheScreen();
});

test("shows the alternative's court when another court was selected", async () => {
  const slots = [createTestSlot(10)];
  const courts = [
    createTestCourt({ slots }),
    createTestCourt({ id: 'court-2', name: 'Court 2', slots }),
  ];
  const alternative = { ...slots[0], courtId: 'court-2', courtName: 'Court 2', surface: 'clay' };
  await renderScreen({
    getDaySlots: createTestDaySlots({ courts }),
    createBooking: createProblemResponse(409, 'SLOT_TAKEN', { alternatives: [alternative] }),
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Court 1' }));
  await bookTenOClockSlot();

  await pressButton('Court 2, 10:00, Free');

  expect(await screen.findByRole('radio', { name: 'Court 2' })).toBeChecked();
});

test('clears the selection after COURT_CLOSED', async () => {
  await renderScreen({
    createBooking: createProblemResponse(409, 'COURT_CLOSED', { label: 'Rain' }),
  });

  await bookTenOClockSlot();

  await screen.findByText('The court is closed at that time: Rain.');
  expect(screen.queryByRole('button', { name: 'Confirm booking' })).not.toBeOnTheScreen();
});

test('lists the held bookings after BOOKING_LIMIT_REACHED', async () => {
  const bookings = [createTestBooking({ hour: 17 }), createTestBooking({ hour: 19 })];
  await renderScreen({
    createBooking: createProblemResponse(409, 'BOOKING_LIMIT_REACHED', { bookings }),
  });

  await bookTenOClockSlot();

  expect(await screen.findByText('You already have 2 bookings')).toBeOnTheScreen();
  expect(screen.getAllByText(/17:00–18:00|19:00–20:00/)).toHaveLength(2);
});

test('keeps the selection when booking fails offline', async () => {
  const { server } = await renderScreen();
  await screen.findByLabelText('10:00, Free');
  server.setOffline(true);

  await bookTenOClockSlot();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('10:00, Selected')).toBeOnTheScreen();
});

test('withdraws the confirmation when the selected slot turns out to be booked by the player', async () => {
  const { server, socket } = await renderScreen();
  await selectTenOClockSlot();

  server.setResponse('getDaySlots', createTestDaySlots({ myBookings: [createTestBooking()] }));
  await socket.receive('booking:update', {});

  await screen.findByLabelText('10:00, Yours');
  expect(screen.queryByRole('button', { name: 'Confirm booking' })).not.toBeOnTheScreen();
});

test("joins the club's room again after a reconnect", async () => {
  const { socket } = await renderScreen();
  await screen.findByLabelText('10:00, Free');
  socket.emit.mockClear();

  await socket.receive('connect');

  expect(socket.emit).toHaveBeenCalledWith('club:watch', BOOKING_CLUB.id);
});

test('offers the next day when no slot is left', async () => {
  await renderScreen({
    getDaySlots: ({ query }) =>
      createTestDaySlots({
        slots: [createTestSlot(10, query.day === getClubDay(1) ? 'free' : 'past')],
      }),
  });

  await pressButton('See the next day');

  expect(await screen.findByLabelText('10:00, Free')).toBeOnTheScreen();
});

test("names the club's time zone when it differs from the device's", async () => {
  await renderScreen({ getDaySlots: createTestDaySlots({ timeZone: 'Pacific/Chatham' }) });

  expect(await screen.findByText(/Chatham time/)).toBeOnTheScreen();
});

test('shows an empty state for a club with no courts', async () => {
  await renderScreen({ getDaySlots: createTestDaySlots({ courts: [] }) });

  expect(await screen.findByText('No courts to book yet')).toBeOnTheScreen();
});
