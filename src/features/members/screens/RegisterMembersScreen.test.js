import { screen, userEvent } from '@testing-library/react-native';

import { createPage, renderWithProviders } from '../../../../test';
import { CLUB_ID, createTestCandidate } from '../../../../test/fixtures/clubs';
import { fillField, pressButton } from '../../../../test/userActions';
import { RegisterMembersScreen } from './RegisterMembersScreen';

const CANDIDATES_BY_QUERY = {
  munoz: [createTestCandidate()],
  soto: [createTestCandidate({ id: 'user-elena', displayName: 'Elena Soto' })],
  rey: [createTestCandidate({ id: 'user-tomas', displayName: 'Tomás Rey', membership: 'left' })],
};

function renderScreen() {
  return renderWithProviders(<RegisterMembersScreen />, {
    params: { clubId: CLUB_ID },
    responses: {
      listMemberCandidates: ({ query }) => createPage(CANDIDATES_BY_QUERY[query.name] ?? []),
      addMembers: ({ body }) => ({ addedCount: body.userIds.length }),
    },
  });
}

async function selectPlayer(query, name) {
  await fillField('Search players by name', query);
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

test('adds the players selected in two searches with one request', async () => {
  const { server } = await renderScreen();
  await selectPlayer('munoz', /Álvaro Muñoz/);
  await selectPlayer('soto', /Elena Soto/);
  await pressButton('Add 2 members');
  await screen.findByText('2 members added');
  expect(server.getRequests('addMembers')).toMatchObject([
    { body: { userIds: ['user-elena', 'user-alvaro'] } },
  ]);
});

test('keeps the selection when adding fails offline', async () => {
  const { server } = await renderScreen();
  await selectPlayer('munoz', /Álvaro Muñoz/);
  server.setOffline(true);
  await pressButton('Add 1 member');
  await screen.findByText("You're offline");
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a player who left the club cannot be selected', async () => {
  await renderScreen();
  await fillField('Search players by name', 'rey');
  await screen.findByText('Left the club');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a search with no results offers an invitation for that name', async () => {
  const { getCurrentRoute } = await renderScreen();
  await fillField('Search players by name', 'Gloria Arce');
  await pressButton('Send an invitation');
  expect(getCurrentRoute()).toMatchObject({
    name: 'InviteMember',
    params: { name: 'Gloria Arce' },
  });
});
