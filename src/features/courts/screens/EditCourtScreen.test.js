import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createPage, createProblemResponse, renderWithProviders } from '../../../../test';
import { BOOKING_CLUB, createTestCourt } from '../../../../test/fixtures/bookings';
import { fillField, pressButton } from '../../../../test/userActions';
import { EditCourtScreen } from './EditCourtScreen';

const court = createTestCourt({ surface: 'hard', openTo: '12:00', slotMinutes: 90 });
const PREVIEW_SLOTS = [
  { start: '08:00', end: '09:30' },
  { start: '09:30', end: '11:00' },
];

function renderScreen({ courtId, responses } = {}) {
  return renderWithProviders(<EditCourtScreen />, {
    params: { clubId: BOOKING_CLUB.id, courtId },
    responses: {
      listCourts: createPage([court]),
      previewCourt: ({ query }) => ({
        slots: PREVIEW_SLOTS,
        affectedBookingCount: query.active ? 0 : 3,
      }),
      createCourt: court,
      updateCourt: court,
      ...responses,
    },
  });
}

async function saveCourt() {
  await pressButton('Save court');
}

test("adds a court with the next number and the last court's settings", async () => {
  const { server } = await renderScreen();

  await saveCourt();

  await screen.findByText('Court 2 saved');
  expect(server.getRequests('createCourt')[0].body).toEqual({
    name: 'Court 2',
    surface: 'hard',
    active: true,
    openFrom: '08:00',
    openTo: '12:00',
    slotMinutes: 90,
  });
});

test('saves a changed surface to the edited court', async () => {
  const { server } = await renderScreen({ courtId: court.id });

  await userEvent.press(await screen.findByRole('radio', { name: 'Grass' }));
  await saveCourt();

  await screen.findByText('Court 1 saved');
  expect(server.getRequests('updateCourt')[0]).toMatchObject({
    params: { id: court.id },
    body: { surface: 'grass' },
  });
});

test('previews the slots and the unused time before closing', async () => {
  await renderScreen();

  expect(await screen.findByText('2 slots a day')).toBeOnTheScreen();
  expect(screen.getByText(/The last slot ends at 11:00/)).toBeOnTheScreen();
});

test('counts the bookings that disabling the court affects', async () => {
  await renderScreen({ courtId: court.id });

  fireEvent(await screen.findByRole('switch', { name: /Open for booking/ }), 'valueChange', false);

  expect(await screen.findByText('This affects 3 bookings')).toBeOnTheScreen();
});

test('requires a name', async () => {
  const { server } = await renderScreen();
  await userEvent.clear(await screen.findByLabelText('Name'));

  await saveCourt();

  await screen.findByRole('alert');
  expect(server.getRequests('createCourt')).toEqual([]);
});

test('refuses the name of another court', async () => {
  await renderScreen();
  await fillField('Name', 'court 1 ');

  await saveCourt();

  expect(await screen.findByText('Another court already has this name.')).toBeOnTheScreen();
});

test('shows INVALID_OPENING_HOURS as a field error', async () => {
  await renderScreen({
    responses: { createCourt: createProblemResponse(422, 'INVALID_OPENING_HOURS') },
  });

  await saveCourt();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Close at least one slot after opening/,
  );
});
