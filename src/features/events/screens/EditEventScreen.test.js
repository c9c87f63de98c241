import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { createTestClub } from '../../../../test/fixtures/clubs';
import { createTestEvent } from '../../../../test/fixtures/events';
import { pressButton } from '../../../../test/userActions';
import { EditEventScreen } from './EditEventScreen';

function renderForm() {
  const getEvent = createTestEvent({ endsAt: '2030-01-13T12:00:00.000Z', saveCount: 14 });
  return renderWithProviders(<EditEventScreen />, {
    params: { clubId: 'club-encinas', eventId: 'event-open' },
    responses: { getClub: createTestClub(), getEvent },
  });
}

describe('EditEventScreen', () => {
  it('says how many players the edit notifies', async () => {
    await renderForm();

    expect(await screen.findByText("We'll tell the 14 players who saved it.")).toBeOnTheScreen();
  });

  it('moves the end with the start', async () => {
    await renderForm();

    await pressButton('Start: date');
    const picker = await screen.findByTestId('date-time-picker');
    fireEvent(picker, 'change', new Date('2030-01-20T08:00:00Z'));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(screen.getByRole('button', { name: 'End (optional): date' })).toHaveTextContent(
      /20 Jan/,
    );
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
