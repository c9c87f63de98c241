import Clipboard from '@react-native-clipboard/clipboard';
import { screen, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import { createTestLinkInvitation, createTestMatch } from '../../../../test/fixtures/matches';
import { pressButton } from '../../../../test/userActions';
import { InviteLinkScreen } from './InviteLinkScreen';

function renderScreen(matchFields) {
  return renderWithProviders(<InviteLinkScreen />, {
    params: { matchId: 'match-1' },
    responses: { getMatch: createTestLinkInvitation(matchFields) },
  });
}

test('shows the typeable code and its expiry', async () => {
  await renderScreen();

  expect(await screen.findByText('K7M4Q-9XW2T')).toBeOnTheScreen();
  expect(screen.getByText(/The link works until Mon 14 Jan/)).toBeOnTheScreen();
});

test('describes the link of a recorded match as a confirmation', async () => {
  await renderScreen({ scheduledAt: '2020-01-11T09:00:00Z' });

  expect(await screen.findByText(/opens it to confirm the match/)).toBeOnTheScreen();
});

test('copies the link', async () => {
  await renderScreen();

  await pressButton('Copy');

  expect(Clipboard.setString).toHaveBeenCalledWith('https://volea.test/i/K7M4Q9XW2T');
});

test('opens the match when a friend accepts', async () => {
  const { server, socket, getCurrentRoute } = await renderScreen();
  await screen.findByText('Waiting for your friend');
  server.setResponse('getMatch', createTestMatch());

  await socket.receive('match:update', { matchId: 'match-1' });

  await waitFor(() => expect(getCurrentRoute().name).toBe('MatchDetail'));
});
