import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestClub } from '../../../../test/fixtures/clubs';
import { pressAndConfirm, pressButton } from '../../../../test/userActions';
import { ClubDetailScreen } from './ClubDetailScreen';

function renderScreen(club = createTestClub()) {
  return renderWithProviders(<ClubDetailScreen />, {
    params: { clubId: CLUB_ID },
    responses: { getClub: club },
  });
}

test('leaves the club after confirmation', async () => {
  const { server } = await renderScreen();
  await pressAndConfirm('Leave club');
  await screen.findByText('You left Club Las Encinas');
  expect(server.getRequests('removeMember')[0].params).toEqual({
    id: CLUB_ID,
    userId: 'user-lucia',
  });
});

test('sends nothing when the confirmation is cancelled', async () => {
  const { server } = await renderScreen();
  await pressButton('Leave club');
  await pressButton('Cancel');
  expect(server.getRequests('removeMember')).toEqual([]);
});

test('tells an admin why there is no Leave button', async () => {
  await renderScreen(createTestClub({ isAdmin: true }));
  await screen.findByText(/Admins stay in the club/);
  expect(screen.queryByRole('button', { name: 'Leave club' })).toBeNull();
});
