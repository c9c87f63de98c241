import { screen, userEvent } from '@testing-library/react-native';
import { createPage, renderWithProviders } from '../../../../test';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { ClubEventsScreen } from './ClubEventsScreen';

const EVENTS_BY_PERIOD = {
  upcoming: createTestEvent({ saveCount: 14 }),
  past: createTestEvent({ title: 'Autumn Cup', status: 'ended' }),
};

function renderList() {
  return renderWithProviders(<ClubEventsScreen />, {
    params: { clubId: 'club-encinas' },
    responses: { listClubEvents: ({ query }) => createPage([EVENTS_BY_PERIOD[query.period]]) },
  });
}

describe('ClubEventsScreen', () => {
  it('shows how many players saved each event', async () => {
    await renderList();

    expect(await screen.findByText(/Saved by 14 players/)).toBeOnTheScreen();
  });

  it('offers only Duplicate for a past event', async () => {
    await renderList();

    await userEvent.press(screen.getByRole('tab', { name: 'Past' }));
    await pressButton('Options for Autumn Cup');

    expect(await screen.findByText('Duplicate')).toBeOnTheScreen();
    expect(screen.queryByText('Edit')).toBeNull();
  });

  it('sends no cancellation when the confirmation is declined', async () => {
    const { server } = await renderList();

    await pressButton(/^Options/);
    await userEvent.press(await screen.findByText('Cancel event'));
    await pressButton('Keep it');

    expect(server.getRequests('cancelEvent')).toEqual([]);
  });
});
