import { screen } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestMember } from '../../../../test/fixtures/clubs';
import { fillField, pressAndConfirm, pressButton } from '../../../../test/userActions';
import { MemberDetailScreen } from './MemberDetailScreen';

function renderScreen(responses) {
  return renderWithProviders(<MemberDetailScreen />, {
    params: { clubId: CLUB_ID, userId: 'user-alvaro' },
    responses: { getMember: createTestMember(), ...responses },
  });
}

test('shows who added the member', async () => {
  await renderScreen();
  expect(await screen.findByText('Added by Carmen Ruiz')).toBeOnTheScreen();
});

test('the removal confirmation states the consequences', async () => {
  await renderScreen();
  await pressButton('Remove from club');
  expect(await screen.findByText(/upcoming bookings will be cancelled/)).toBeOnTheScreen();
});

test('removes the member after confirmation', async () => {
  const { server } = await renderScreen();
  await pressAndConfirm('Remove from club');
  await screen.findByText('Álvaro Muñoz is no longer a member');
  expect(server.getRequests('removeMember')[0].params.userId).toBe('user-alvaro');
});

test('offers no removal for an admin', async () => {
  await renderScreen({ getMember: createTestMember({ isAdmin: true }) });
  await screen.findByText('Admin');
  expect(screen.queryByRole('button', { name: 'Remove from club' })).toBeNull();
});

test('names the holder of a member number that is taken', async () => {
  await renderScreen({
    updateMember: createProblemResponse(409, 'MEMBER_NUMBER_TAKEN', { personName: 'Eva Paz' }),
  });
  await pressButton(/Member number/);
  await fillField('Member number', '7');
  await pressButton('Save');
  expect(await screen.findByText('Eva Paz already has this number.')).toBeOnTheScreen();
});
