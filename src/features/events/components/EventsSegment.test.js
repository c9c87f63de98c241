import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createPage, createTestUser, renderWithProviders } from '../../../../test';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { EventsLocationButton } from './EventsLocationButton';
import { EventsSegment } from './EventsSegment';

const SEVILLE = {
  id: '2510911',
  name: 'Seville',
  region: 'Andalusia',
  countryCode: 'ES',
  country: 'Spain',
  lat: 37.38,
  lon: -5.97,
  timeZone: 'Europe/Madrid',
  isExactMatch: true,
};

function renderSegment({ responses, ...options } = {}) {
  return renderWithProviders(
    <View>
      <EventsLocationButton />
      <EventsSegment />
    </View>,
    { responses: { listEvents: createPage([createTestEvent()]), ...responses }, ...options },
  );
}

function renderEmptySegment({ distanceKm, ...options }) {
  const location = { city: 'Toledo', lat: 39.86, lon: -4.02, distanceKm };
  const responses = {
    listEvents: createPage([]),
    getNearestEvent: { location },
    updateSettings: createTestUser(),
  };
  return renderSegment({ responses, ...options });
}

function expectLastSearch(server, expectedQuery) {
  return waitFor(() =>
    expect(server.getRequests('listEvents').at(-1).query).toMatchObject(expectedQuery),
  );
}

describe('EventsSegment', () => {
  it('opens the detail of a pressed card', async () => {
    const { getCurrentRoute } = await renderSegment();

    await userEvent.press(await screen.findByText('Winter Clay Open'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'EventDetail',
      params: { eventId: 'event-open' },
    });
  });

  it('marks a cancelled event', async () => {
    const listEvents = createPage([createTestEvent({ status: 'cancelled' })]);
    await renderSegment({ responses: { listEvents } });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('requests the selected kind', async () => {
    const { server } = await renderSegment();

    await userEvent.press(screen.getByRole('radio', { name: 'Clinics' }));

    await expectLastSearch(server, { kind: 'clinic' });
  });

  it('requests the selected dates', async () => {
    const { server } = await renderSegment();

    await userEvent.press(screen.getByRole('button', { name: 'Dates' }));
    await userEvent.press(await screen.findByText('This weekend'));

    await expectLastSearch(server, { dates: 'weekend' });
  });

  it('requests the selected distance', async () => {
    const { server } = await renderSegment();

    await userEvent.press(screen.getByRole('button', { name: /^Distance/ }));
    await userEvent.press(await screen.findByText(/^10\skm/));

    await expectLastSearch(server, { km: 10 });
  });

  it('requests only saved events when Saved is checked', async () => {
    const { server } = await renderSegment();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Saved' }));

    await expectLastSearch(server, { saved: true });
  });

  it('requests the typed text', async () => {
    const { server } = await renderSegment();

    await userEvent.press(screen.getByRole('button', { name: 'Search' }));
    await userEvent.paste(screen.getByLabelText('Event or club name'), 'clay');

    await expectLastSearch(server, { query: 'clay' });
  });

  it('searches around the city of a trip', async () => {
    const { server } = await renderSegment({ responses: { listCities: createPage([SEVILLE]) } });

    await userEvent.press(screen.getByRole('button', { name: /^Madrid/ }));
    await userEvent.paste(await screen.findByRole('searchbox'), 'sevilla');
    await userEvent.press(await screen.findByText('Seville'));

    await expectLastSearch(server, { lat: 37.38, lon: -5.97 });
  });

  it("widens the profile's radius to the nearest event in one press", async () => {
    const { server } = await renderEmptySegment({ distanceKm: 66.2 });

    await screen.findByText(/The nearest one is 67\skm away, in Toledo/);
    await userEvent.press(screen.getByRole('button', { name: 'Widen to 70 km' }));

    await waitFor(() =>
      expect(server.getRequests('updateSettings')[0].body).toEqual({ radiusKm: 70 }),
    );
  });

  it('offers no empty-state action until the nearest event has loaded', async () => {
    const responses = { listEvents: createPage([]), getNearestEvent: () => new Promise(() => {}) };
    const { server } = await renderSegment({ responses });

    await waitFor(() => expect(server.getRequests('getNearestEvent')).toHaveLength(1));

    expect(screen.queryByRole('button', { name: 'Try another city' })).toBeNull();
  });

  it('widens a trip without changing the profile', async () => {
    const state = { eventArea: { tripCity: SEVILLE, km: null } };
    const { server } = await renderEmptySegment({ distanceKm: 66.2, state });

    await pressButton('Widen to 70 km');

    await expectLastSearch(server, { km: 70 });
    expect(server.getRequests('updateSettings')).toEqual([]);
  });

  it('switches to the city of a nearest event that is beyond 200 km', async () => {
    const { server } = await renderEmptySegment({ distanceKm: 320 });

    await pressButton('See events in Toledo');

    await expectLastSearch(server, { lat: 39.86 });
  });

  it('shows the city prompt for a profile without coordinates', async () => {
    const user = createTestUser({ lat: null, lon: null });
    await renderWithProviders(<EventsSegment />, { user });

    expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  });
});
