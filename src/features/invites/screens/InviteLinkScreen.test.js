import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import { createTestLinkInvitation, createTestMatch } from '../../../../test/fixtures/matches';
import { InviteLinkScreen } from './InviteLinkScreen';

function renderScreen() {
  return renderWithProviders(<InviteLinkScreen />, {
    params: { matchId: 'match-1' },
    responses: { getMatch: createTestLinkInvitation() },
  });
}

test('shows the typeable code and its expiry', async () => {
  await renderScreen();

  expect(await screen.findByText('K7M4Q-9XW2T')).toBeOnTheScreen();
  expect(screen.getByText(/The link works until Mon 14 Jan/)).toBeOnTheScreen();
});

test('copies the link', async () => {
  await renderScreen();

  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(Clipboard.setString).toHaveBeenCalledWith('https://volea.test/i/K7M4Q9XW2T');
});

test('opens the match when a friend accepts', async () => {
  const { server, socket, getCurrentRoute } = await renderScreen();
  await screen.findByText('Waiting for your friend');
  server.setResponse('getMatch', createTestMatch());

  await socket.receive('match:update', { matchId: 'match-1' });

  await waitFor(() => expect(getCurrentRoute().name).toBe('MatchDetail'));
});
