import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import {
  createTestMatch,
  createTestSuggestions,
  SUGGESTED_TIMES,
} from '../../../../test/fixtures/matches';
import { fillField, pressButton } from '../../../../test/userActions';
import { ProposeChangeScreen } from './ProposeChangeScreen';

function renderScreen(matchFields) {
  return renderWithProviders(<ProposeChangeScreen />, {
    params: { matchId: 'match-1' },
    responses: {
      getMatch: createTestMatch(matchFields),
      getMatchSuggestions: createTestSuggestions(),
    },
  });
}

test('disables Send while the time and place are unchanged', async () => {
  await renderScreen();

  await screen.findByText('Nothing changes until Marcos accepts.');
  expect(screen.getByRole('button', { name: 'Send proposal' })).toBeDisabled();
});

test('proposes a suggested time with the current place', async () => {
  const { server } = await renderScreen();

  await userEvent.press((await screen.findAllByRole('radio'))[1]);
  await userEvent.press(screen.getByRole('button', { name: 'Send proposal' }));

  await screen.findByText('Proposal sent');
  expect(server.getRequests('createProposal')[0].body).toEqual({
    scheduledAt: SUGGESTED_TIMES[1],
    place: 'Parque Norte',
  });
});

test('keeps a typed place when the match is updated', async () => {
  const [scheduledAt] = SUGGESTED_TIMES;
  const { server, socket } = await renderScreen({ scheduledAt });
  await fillField('Where', 'Casa de Campo');
  server.setResponse('getMatch', createTestMatch({ scheduledAt, place: null }));
  await socket.receive('match:update', { matchId: 'match-1' });
  await screen.findByText('Place to be agreed');

  await pressButton('Send proposal');

  await screen.findByText('Proposal sent');
  expect(server.getRequests('createProposal')[0].body.place).toBe('Casa de Campo');
});

test('warns that a court booked with the match is released', async () => {
  await renderScreen({ booking: { isMadeWithMatch: true } });

  expect(await screen.findByText(/The court is then released/)).toBeOnTheScreen();
});
