import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestDashboard } from '../../../../test/fixtures/clubs';
import { pressAndConfirm, pressButton } from '../../../../test/userActions';
import { ClubQrScreen } from './ClubQrScreen';

function renderScreen() {
  return renderWithProviders(<ClubQrScreen />, {
    params: { clubId: CLUB_ID },
    responses: { getClubDashboard: createTestDashboard() },
  });
}

test('shares the club link', async () => {
  const { services } = await renderScreen();
  await pressButton('Share link');
  expect(services.share.shareMessage.mock.lastCall[0].message).toContain(
    'https://volea.test/c/K7M4Q9XW2T',
  );
});

test('shows the new code after replacing it', async () => {
  const { server } = await renderScreen();
  await screen.findByText('K7M4Q-9XW2T');
  server.setResponse('getClubDashboard', createTestDashboard({ joinCode: 'N3WC0DE123' }));
  await pressAndConfirm('Replace code');
  expect(await screen.findByText('N3WC0-DE123')).toBeOnTheScreen();
});
