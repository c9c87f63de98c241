import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestClub } from '../../../../test/fixtures/clubs';
import { fillField, pressButton } from '../../../../test/userActions';
import { ClubSettingsScreen } from './ClubSettingsScreen';

function renderScreen() {
  return renderWithProviders(<ClubSettingsScreen />, {
    params: { clubId: CLUB_ID },
    responses: { getClub: createTestClub({ isAdmin: true }) },
  });
}

test('saves the name and address', async () => {
  const { server } = await renderScreen();
  await fillField('Address', 'Calle Nueva 1');
  await pressButton('Save');
  await screen.findByText('Club updated');
  expect(server.getRequests('updateClub')[0].body).toEqual({
    name: 'Club Las Encinas',
    address: 'Calle Nueva 1',
  });
});

test('requires a name', async () => {
  await renderScreen();
  await fillField('Club name', ' ');
  await pressButton('Save');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});
