import { screen } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestDashboard } from '../../../../test/fixtures/clubs';
import { pressButton } from '../../../../test/userActions';
import { ClubAdminScreen } from './ClubAdminScreen';

function renderScreen(getClubDashboard = createTestDashboard()) {
  return renderWithProviders(<ClubAdminScreen />, {
    params: { clubId: CLUB_ID },
    responses: { getClubDashboard },
  });
}

test('the Members row opens the requests when some are waiting', async () => {
  const { getCurrentRoute } = await renderScreen(createTestDashboard({ joinRequestCount: 3 }));
  await pressButton(/3 requests/);
  expect(getCurrentRoute()).toMatchObject({ name: 'Members', params: { segment: 'requests' } });
});

test('a club:update event refreshes the counts', async () => {
  const { server, socket } = await renderScreen();
  await screen.findByText('148');
  server.setResponse('getClubDashboard', createTestDashboard({ memberCount: 149 }));
  await socket.receive('club:update', { clubId: CLUB_ID });
  expect(await screen.findByText('149')).toBeOnTheScreen();
});

test('tells a plain member that the dashboard is for admins', async () => {
  await renderScreen(createProblemResponse(403, 'NOT_CLUB_ADMIN'));
  expect(await screen.findByText('Only this club’s admins can do this.')).toBeOnTheScreen();
});
