import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblemResponse, createTestUser, renderWithProviders } from '../../../../test';
import {
  createTestCourtOption,
  createTestLinkInvitation,
  createTestMatch,
  createTestSuggestions,
  MARCOS,
  SUGGESTED_TIMES,
} from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { createMoment, formatDate, formatDateTime } from '../../../utils';
import { ScheduleMatchScreen } from './ScheduleMatchScreen';

const ELENA = { ...MARCOS, id: 'user-elena', displayName: 'Elena Soto' };
const [FIRST_TIME, SECOND_TIME, THIRD_TIME] = SUGGESTED_TIMES;

function findPlayer(playerId) {
  return [MARCOS, ELENA].find(({ id }) => id === playerId) ?? null;
}

async function renderScreen({ suggestions, responses, ...options } = {}) {
  const environment = await renderWithProviders(<ScheduleMatchScreen />, {
    params: { opponentId: MARCOS.id },
    responses: {
      getMatchSuggestions: ({ query }) =>
        createTestSuggestions({ opponent: findPlayer(query.opponentId), ...suggestions }),
      getPlayer: ({ params }) => findPlayer(params.id),
      listMatchOpponents: { items: [ELENA] },
      listMatchCourts: { items: [] },
      scheduleMatch: createTestMatch({ state: 'invited' }),
      ...responses,
    },
    ...options,
  });
  const listRequests = () => environment.server.getRequests('scheduleMatch');

  /** Presses Send once it is enabled, and returns the request that it makes. */
  async function sendInvitation() {
    const requestCount = listRequests().length;
    await pressSend();
    await waitFor(() => expect(listRequests()).toHaveLength(requestCount + 1));
    return listRequests().at(-1);
  }
  return { ...environment, listRequests, sendInvitation };
}

async function pressSend() {
  await userEvent.press(await screen.findByRole('button', { name: /^Send/, disabled: false }));
}

async function selectOption(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function pickOtherTime(instant) {
  await pressButton('Other time');
  await userEvent.press(screen.getByRole('button', { name: /^Other time: date/ }));
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', new Date(instant));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('sends the suggested time, place and format with one press', async () => {
  const { sendInvitation } = await renderScreen({ suggestions: { format: 'bo5' } });

  const { body } = await sendInvitation();

  expect(body).toMatchObject({
    opponentId: MARCOS.id,
    scheduledAt: FIRST_TIME,
    place: 'Parque Norte',
    format: 'bo5',
  });
});

test('summarizes a match with no place as "To be agreed"', async () => {
  await renderScreen({ suggestions: { place: null } });

  const expectedSummary = `Marcos · ${formatDateTime(FIRST_TIME)} · To be agreed`;
  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});

test("says so when the times are only the opponent's", async () => {
  await renderScreen({ suggestions: { timeSource: 'opponent' } });

  expect(await screen.findByText(/You have no free time in common/)).toBeOnTheScreen();
});

test('keeps a typed place when the opponent changes', async () => {
  const { sendInvitation } = await renderScreen();
  await userEvent.paste(await screen.findByLabelText('Place'), 'Casa de Campo');

  await selectOption('Elena Soto');

  const { body } = await sendInvitation();
  expect(body).toMatchObject({ opponentId: ELENA.id, place: 'Casa de Campo' });
});

test('asks before discarding a typed note', async () => {
  await renderScreen();
  await userEvent.paste(await screen.findByLabelText('Add a note (optional)'), 'Bring balls');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
});

test('invites a player chosen in the name search', async () => {
  const listMatchOpponents = ({ query }) => ({ items: query.name === 'soto' ? [ELENA] : [] });
  const { sendInvitation } = await renderScreen({ params: {}, responses: { listMatchOpponents } });

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await userEvent.type(await screen.findByLabelText('Search by name'), 'soto');
  await pressButton(/Elena Soto/);

  expect((await sendInvitation()).body.opponentId).toBe(ELENA.id);
});

test('refuses a note over 300 characters beside the field', async () => {
  const { listRequests } = await renderScreen();
  await userEvent.paste(await screen.findByLabelText('Add a note (optional)'), 'a'.repeat(301));

  await pressSend();

  expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

test('repeats the Idempotency-Key on a retry', async () => {
  const scheduleMatch = createProblemResponse(503, 'SERVICE_UNAVAILABLE');
  const { sendInvitation } = await renderScreen({ responses: { scheduleMatch } });

  const firstKey = (await sendInvitation()).headers['Idempotency-Key'];
  const secondKey = (await sendInvitation()).headers['Idempotency-Key'];

  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});

test("shares a link invitation in the sender's language", async () => {
  const match = createTestLinkInvitation();
  const options = { params: {}, language: 'es', responses: { scheduleMatch: match } };
  const { services } = await renderScreen(options);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Enviar enlace', disabled: false }),
  );

  await waitFor(() => expect(services.share.shareMessage).toHaveBeenCalled());
  expect(services.share.shareMessage.mock.calls[0][0].message.split('\n')).toEqual([
    'Lucía Ferrer te invita a jugar al tenis.',
    `${formatDateTime(match.scheduledAt)} · Parque Norte`,
    `Acepta en Volea: ${match.inviteUrl}`,
    'Código de invitación: K7M4Q-9XW2T',
  ]);
});

test('asks for notification permission only after sending', async () => {
  const { services, sendInvitation } = await renderScreen();
  const { getPermission, requestPermission } = services.localNotifications;
  getPermission.mockResolvedValue('undetermined');
  expect(requestPermission).not.toHaveBeenCalled();

  await sendInvitation();

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test('offers no Send button for an open match when the user has no coordinates', async () => {
  await renderScreen({ user: createTestUser({ lat: null, lon: null }) });

  await selectOption('Anyone at my level');

  expect(screen.queryByRole('button', { name: /^Send/ })).toBeNull();
});

test('refuses a past time for an open match beside the field', async () => {
  await renderScreen({ params: { mode: 'open' } });
  await pickOtherTime(createMoment().subtract(1, 'day'));

  await pressSend();

  expect(await screen.findByText('Choose a time from now up to a year ahead.')).toBeOnTheScreen();
});

test('shows the date and time field when no time is suggested', async () => {
  await renderScreen({ suggestions: { times: [] } });

  expect(await screen.findByRole('button', { name: /^Other time: date/ })).toBeOnTheScreen();
});

describe('the scheduledAt parameter', () => {
  const scheduledAt = createMoment().add(1, 'day').toISOString();
  const params = { opponentId: MARCOS.id, scheduledAt };

  test('takes precedence over a time with a free court', async () => {
    const freeCourts = [createTestCourtOption({ courtId: 'court-2', start: SECOND_TIME })];
    const { sendInvitation } = await renderScreen({ params, suggestions: { freeCourts } });

    expect((await sendInvitation()).body.scheduledAt).toBe(scheduledAt);
  });

  test('is the selected time tile', async () => {
    await renderScreen({ params });

    const name = new RegExp(formatDate(scheduledAt));
    expect(await screen.findByRole('radio', { name, checked: true })).toBeOnTheScreen();
  });

  test('is ignored after the opponent changes', async () => {
    const { sendInvitation } = await renderScreen({ params });

    await selectOption('Elena Soto');

    expect((await sendInvitation()).body.scheduledAt).toBe(FIRST_TIME);
  });

  test('is ignored when it has passed', async () => {
    const pastTime = createMoment().subtract(1, 'hour').toISOString();
    const { sendInvitation } = await renderScreen({ params: { ...params, scheduledAt: pastTime } });

    expect((await sendInvitation()).body.scheduledAt).toBe(FIRST_TIME);
  });
});

describe('courts', () => {
  const freeCourts = [createTestCourtOption({ courtId: 'court-2', start: SECOND_TIME })];

  test('preselects the first time that has a free court', async () => {
    const { sendInvitation } = await renderScreen({ suggestions: { freeCourts } });

    const { body } = await sendInvitation();

    expect(body).toMatchObject({ courtId: 'court-2', scheduledAt: SECOND_TIME });
  });

  test('books a court that is free at another time', async () => {
    const start = createMoment().add(10, 'days').startOf('hour').toISOString();
    const items = [createTestCourtOption({ courtId: 'court-5', start })];
    const { sendInvitation } = await renderScreen({ responses: { listMatchCourts: { items } } });

    await pickOtherTime(start);

    expect((await sendInvitation()).body).toMatchObject({ courtId: 'court-5', scheduledAt: start });
  });

  test('books no court after "Somewhere else"', async () => {
    const { sendInvitation } = await renderScreen({ suggestions: { freeCourts } });

    await selectOption(/Somewhere else/);

    const { body } = await sendInvitation();
    expect([body.courtId, body.place]).toEqual([undefined, 'Parque Norte']);
  });

  test('uses the booking and time of the bookingId parameter', async () => {
    const bookings = [createTestCourtOption({ bookingId: 'booking-1', start: THIRD_TIME })];
    const { sendInvitation } = await renderScreen({
      params: { opponentId: MARCOS.id, bookingId: 'booking-1' },
      suggestions: { freeCourts, bookings },
    });

    const { body } = await sendInvitation();

    expect(body).toMatchObject({ bookingId: 'booking-1', scheduledAt: THIRD_TIME });
  });

  test('offers the next free court after SLOT_TAKEN', async () => {
    const { server, sendInvitation } = await renderScreen({
      suggestions: { freeCourts },
      responses: { scheduleMatch: createProblemResponse(409, 'SLOT_TAKEN') },
    });
    await screen.findByText('Club Las Encinas · Court 2');
    const nextCourt = { ...freeCourts[0], courtId: 'court-3', courtName: 'Court 3' };
    server.setResponse('getMatchSuggestions', createTestSuggestions({ freeCourts: [nextCourt] }));

    await sendInvitation();

    expect(await screen.findByRole('radio', { name: /Court 3/ })).toBeChecked();
  });
});
