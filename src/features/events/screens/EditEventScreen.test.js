import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { createTestClub } from '../../../../test/fixtures/clubs';
import { createTestEvent } from '../../../../test/fixtures/events';
import { EditEventScreen } from './EditEventScreen';

function renderForm() {
  return renderWithProviders(<EditEventScreen />, {
    params: { clubId: 'club-encinas', eventId: 'event-open' },
    responses: { getClub: createTestClub(), getEvent: createTestEvent({ saveCount: 14 }) },
  });
}

describe('EditEventScreen', () => {
  it('says how many players the edit notifies', async () => {
    await renderForm();

    expect(await screen.findByText("We'll tell the 14 players who saved it.")).toBeOnTheScreen();
  });

  it('applies a refetched event to the unedited fields only', async () => {
    const { server, socket } = await renderForm();
    await userEvent.paste(await screen.findByLabelText('Title'), 'Spring Ladder');

    server.setResponse('getEvent', createTestEvent({ description: 'Now with doubles.' }));
    await socket.receive('event:update', { eventId: 'event-open' });

    expect(await screen.findByDisplayValue('Now with doubles.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring Ladder');
  });
});
