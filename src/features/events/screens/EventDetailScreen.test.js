import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createProblemResponse,
  createTestPlayerSummary,
  renderWithProviders,
} from '../../../../test';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { EventDetailScreen } from './EventDetailScreen';

function renderDetail(eventOverrides, responses) {
  return renderWithProviders(<EventDetailScreen />, {
    params: { eventId: 'event-open' },
    responses: { getEvent: createTestEvent(eventOverrides), ...responses },
  });
}

describe('EventDetailScreen', () => {
  it('names two friends and counts the other savers', async () => {
    const savedByFriends = ['Elena Soto', 'Tomás Rey', 'Irene Campos'].map((displayName) =>
      createTestPlayerSummary({ id: displayName, displayName }),
    );
    await renderDetail({ savedByFriends, saveCount: 14 });

    expect(await screen.findByText('Elena, Tomás and 12 others saved this')).toBeOnTheScreen();
  });

  it('shows no save count when only the player saved the event', async () => {
    await renderDetail({ isSaved: true, saveCount: 1 });

    await screen.findByText('About');

    expect(screen.queryByText(/saved this/)).toBeNull();
  });

  it('opens the profile of a friend who saved the event', async () => {
    const friend = createTestPlayerSummary({ id: 'user-elena', displayName: 'Elena Soto' });
    const { getCurrentRoute } = await renderDetail({ savedByFriends: [friend], saveCount: 1 });

    await pressButton(/Elena saved this/);
    await pressButton(/Elena Soto/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'PlayerProfile',
      params: { playerId: friend.id },
    });
  });

  it('opens the report form from the menu', async () => {
    const { getCurrentRoute } = await renderDetail();

    await pressButton('Options for Winter Clay Open');
    await pressButton('Report event');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { subjectType: 'event', subjectId: 'event-open' },
    });
  });

  it('opens an https sign-up link in the in-app browser', async () => {
    const { getCurrentRoute } = await renderDetail();

    await pressButton('Sign up');

    expect(getCurrentRoute().name).toBe('EventSignup');
  });

  it('opens an http sign-up link in the system browser', async () => {
    await renderDetail({ signupUrl: 'http://club.example/open' });

    await pressButton('Sign up');

    expect(Linking.openURL).toHaveBeenCalledWith('http://club.example/open');
  });

  it('opens the calendar link', async () => {
    const url = 'https://volea.example/calendar/token';
    await renderDetail({}, { createEventCalendarLink: { url } });

    await pressButton('Add to calendar');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
  });

  it('shares the public link', async () => {
    const { services } = await renderDetail();

    await pressButton('Share');

    expect(services.share.shareMessage.mock.lastCall[0].message).toContain(
      'https://volea.example/e/event-open',
    );
  });

  it('removes a saved event from the saved list', async () => {
    const { server } = await renderDetail({ isSaved: true }, { unsaveEvent: createTestEvent() });

    await pressButton('Saved');

    await waitFor(() => expect(server.getRequests('unsaveEvent')).toHaveLength(1));
  });

  it('shows why saving was refused', async () => {
    await renderDetail({}, { saveEvent: createProblemResponse(409, 'EVENT_CANCELLED') });

    await pressButton('Save');

    expect(await screen.findByText('This event has been cancelled')).toBeOnTheScreen();
  });

  it('offers no sign-up for a cancelled event', async () => {
    await renderDetail({ status: 'cancelled', isSaved: true });

    await screen.findByText('Club Las Encinas has cancelled this event.');

    expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull();
  });

  it('replaces a cached event once it has been removed', async () => {
    const { server, socket } = await renderDetail();
    await screen.findByText('About');

    server.setResponse('getEvent', createProblemResponse(404, 'NOT_FOUND'));
    await socket.receive('event:update', { eventId: 'event-open' });

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen();
  });
});
