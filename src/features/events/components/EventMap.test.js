import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { EventMap } from './EventMap';

const GROUP_PIN = { name: '2 events near Club Las Encinas' };

const getEventMap = {
  events: [createTestEvent(), createTestEvent({ id: 'event-clinic', title: 'Serve and return' })],
  hasMoreEvents: false,
  clubs: [
    {
      id: 'club-prado',
      name: 'Tenis El Prado',
      address: '',
      city: 'Getafe',
      lat: 40.3,
      lon: -3.73,
    },
  ],
};

function renderMap(services) {
  return renderWithProviders(<EventMap search={{}} />, { responses: { getEventMap }, services });
}

describe('EventMap', () => {
  it('lists the events of a pressed group pin', async () => {
    await renderMap();

    await userEvent.press(await screen.findByRole('button', GROUP_PIN));

    expect(screen.getByText('Winter Clay Open')).toBeOnTheScreen();
    expect(screen.getByText('Serve and return')).toBeOnTheScreen();
  });

  it("opens a club's events from the card of its pin", async () => {
    const { getCurrentRoute } = await renderMap();

    await pressButton('Tenis El Prado');
    await userEvent.press(screen.getByText('Getafe'));

    expect(getCurrentRoute()).toMatchObject({
      name: 'UpcomingClubEvents',
      params: { clubId: 'club-prado' },
    });
  });

  it('omits the row of a club whose events are on the card', async () => {
    const [event] = getEventMap.events;
    const club = { ...getEventMap.clubs[0], id: event.clubId, lat: event.lat, lon: event.lon };
    await renderWithProviders(<EventMap search={{}} />, {
      responses: { getEventMap: { ...getEventMap, clubs: [club] } },
    });

    await userEvent.press(await screen.findByRole('button', GROUP_PIN));

    expect(screen.queryByText(club.name)).toBeNull();
  });

  it('merges pins when the map zooms out', async () => {
    await renderMap();

    fireEvent(await screen.findByTestId('map-view'), 'radiusChange', 200);

    expect(screen.queryByRole('button', { name: 'Tenis El Prado' })).toBeNull();
  });

  it('splits a pressed group whose locations differ', async () => {
    await renderMap();
    fireEvent(await screen.findByTestId('map-view'), 'radiusChange', 200);

    await userEvent.press(screen.getByRole('button', GROUP_PIN));

    expect(screen.getByRole('button', { name: 'Tenis El Prado' })).toBeOnTheScreen();
  });

  it('mounts no map without a token', async () => {
    await renderMap({ isMapAvailable: false });

    await screen.findByText("The map isn't available");

    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it('mounts the map again on Retry after a load error', async () => {
    await renderMap();
    await screen.findByRole('button', GROUP_PIN);
    fireEvent(screen.getByTestId('map-view'), 'loadError');

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByRole('button', GROUP_PIN)).toBeOnTheScreen();
  });
});
