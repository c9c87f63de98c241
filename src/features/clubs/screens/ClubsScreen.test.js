import { screen } from '@testing-library/react-native';

import { createPage, createProblemResponse, renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestClub, createTestClubRequest } from '../../../../test/fixtures/clubs';
import { pressButton } from '../../../../test/userActions';
import { ClubsScreen } from './ClubsScreen';

function renderScreen(responses) {
  const emptyPage = createPage([]);
  return renderWithProviders(<ClubsScreen />, {
    responses: {
      listClubs: emptyPage,
      listClubRequests: emptyPage,
      listMyJoinRequests: emptyPage,
      ...responses,
    },
  });
}

test.each([
  ['Enter a club code', 'EnterCode'],
  ['Request club access', 'RequestClubAccess'],
])('the empty state offers "%s"', async (label, routeName) => {
  const { getCurrentRoute } = await renderScreen();
  await pressButton(label);
  expect(getCurrentRoute().name).toBe(routeName);
});

test('opens the dashboard of a club that the user administers', async () => {
  const { getCurrentRoute } = await renderScreen({
    listClubs: createPage([createTestClub({ isAdmin: true })]),
  });
  await pressButton('Club admin');
  expect(getCurrentRoute()).toMatchObject({ name: 'ClubAdmin', params: { clubId: CLUB_ID } });
});

test('shows a plain member no admin button', async () => {
  await renderScreen({ listClubs: createPage([createTestClub()]) });
  await screen.findByText('Club Las Encinas');
  expect(screen.queryByRole('button', { name: 'Club admin' })).toBeNull();
});

test('shows a pending club request', async () => {
  await renderScreen({ listClubRequests: createPage([createTestClubRequest()]) });
  expect(await screen.findByText('We’re reviewing your request')).toBeOnTheScreen();
});

test('loads the clubs on Retry after an error', async () => {
  const { server } = await renderScreen({
    listClubs: createProblemResponse(500, 'INTERNAL_ERROR'),
  });
  await screen.findByRole('button', { name: 'Retry' });
  server.setResponse('listClubs', createPage([createTestClub()]));
  await pressButton('Retry');
  expect(await screen.findByText('Club Las Encinas')).toBeOnTheScreen();
});
