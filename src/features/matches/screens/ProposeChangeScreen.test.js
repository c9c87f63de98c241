import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import {
  createTestMatch,
  createTestSuggestions,
  SUGGESTED_TIMES,
} from '../../../../test/fixtures/matches';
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

test('warns that a court booked with the match is released', async () => {
  await renderScreen({ booking: { isMadeWithMatch: true } });

  expect(await screen.findByText(/It is released/)).toBeOnTheScreen();
});
