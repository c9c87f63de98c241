import { screen } from '@testing-library/react-native';
import { createPage, renderWithProviders } from '../../../../test';
import { createTestFriend } from '../../../../test/fixtures/social';
import { fillField, pressButton } from '../../../../test/userActions';
import { FriendsScreen } from './FriendsScreen';

const MARCOS_REQUESTS = [{ params: { userId: 'user-marcos' } }];

const createMarcosPage = (friendship) => createPage([createTestFriend({ friendship })]);

function renderFriends(responses) {
  return renderWithProviders(<FriendsScreen />, {
    responses: {
      listFriends: createPage([]),
      listFriendRequests: createPage([]),
      listFriendSuggestions: { items: [] },
      addFriend: { friendship: 'sent' },
      ...responses,
    },
  });
}

test('with no friends, leads to the player search', async () => {
  await renderFriends();

  expect(await screen.findByRole('button', { name: 'Find players near you' })).toBeOnTheScreen();
});

test.each([
  [
    "Accept Marcos Vidal's request",
    'acceptFriendRequest',
    'received',
    'You and Marcos are now friends',
  ],
  ["Decline Marcos Vidal's request", 'removeFriend', 'received', 'Request declined'],
  ['Cancel your request to Marcos Vidal', 'removeFriend', 'sent', 'Request cancelled'],
])('"%s" calls %s', async (buttonName, operationId, friendship, expectedToast) => {
  const { server } = await renderFriends({ listFriendRequests: createMarcosPage(friendship) });

  await pressButton(buttonName);

  await screen.findByText(expectedToast);
  expect(server.getRequests(operationId)).toMatchObject(MARCOS_REQUESTS);
});

test('unfriends only after confirmation', async () => {
  const { server } = await renderFriends({ listFriends: createMarcosPage('accepted') });

  await pressButton('Unfriend Marcos Vidal');
  expect(server.getRequests('removeFriend')).toEqual([]);
  await pressButton('Unfriend');

  await screen.findByText('Marcos is no longer your friend');
  expect(server.getRequests('removeFriend')).toMatchObject(MARCOS_REQUESTS);
});

test('sends a request to a recent opponent', async () => {
  await renderFriends({
    listFriendSuggestions: { items: [createTestFriend({ friendship: 'none' })] },
  });

  await pressButton('Add Marcos Vidal as a friend');

  expect(await screen.findByText('Friend request sent to Marcos')).toBeOnTheScreen();
});

test('a name search lists a friend once, beside the other players', async () => {
  const marta = createTestFriend({
    id: 'user-marta',
    displayName: 'Marta Gil',
    friendship: 'none',
  });
  await renderFriends({
    listFriends: createMarcosPage('accepted'),
    listFriendCandidates: createPage([createTestFriend(), marta]),
  });

  await fillField('Search players by name', 'mar');

  await screen.findByRole('heading', { name: 'Other players' });
  expect(screen.getAllByText(/^Mar/).map((text) => text.props.children)).toEqual([
    'Marcos Vidal',
    'Marta Gil',
  ]);
});

test('shows a request that arrives over the socket', async () => {
  const { server, socket } = await renderFriends();
  await screen.findByText('Tennis is better with friends');

  server.setResponse('listFriendRequests', createMarcosPage('received'));
  await socket.receive('friend:update', {});

  expect(await screen.findByText('Wants to be friends')).toBeOnTheScreen();
});
