import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage, renderWithProviders } from '../../../../test';
import {
  CLUB_ID,
  createTestDashboard,
  createTestInvitation,
  createTestJoinRequest,
  createTestMember,
} from '../../../../test/fixtures/clubs';
import { fillField, pressAndConfirm, pressButton } from '../../../../test/userActions';
import { MembersScreen } from './MembersScreen';

const MATCHED_REQUEST = createTestJoinRequest({ matchingInvitations: [createTestInvitation()] });

function renderScreen(segment, responses) {
  return renderWithProviders(<MembersScreen />, {
    params: { clubId: CLUB_ID, segment },
    responses: {
      getClubDashboard: createTestDashboard({ joinRequestCount: 2, expiredInvitationCount: 3 }),
      listMembers: ({ query }) => createPage(query.name ? [] : [createTestMember()]),
      listClubInvitations: createPage([createTestInvitation()]),
      listJoinRequests: createPage([MATCHED_REQUEST]),
      ...responses,
    },
  });
}

async function approveRequest(server) {
  await pressButton('Approve Inés Torre');
  await screen.findByText('Inés Torre is now a member');
  return server.getRequests('decideJoinRequest')[0].body;
}

test('a segment, labelled with its count, shows its list', async () => {
  await renderScreen();
  await userEvent.press(await screen.findByRole('tab', { name: 'Invited 12' }));
  expect(await screen.findByText('Inés de la Torre')).toBeOnTheScreen();
});

test('a search with no results names the search text', async () => {
  await renderScreen();
  await fillField('Search name or number', 'zzz');
  expect(await screen.findByText(/matches “zzz”/)).toBeOnTheScreen();
});

test('shares the export as a CSV file', async () => {
  const csvFile = { fileName: 'members.csv', text: 'Name' };
  const { services } = await renderScreen('members', { exportMembers: csvFile });
  await pressButton('Export as CSV');
  await waitFor(() =>
    expect(services.share.shareTextFile).toHaveBeenCalledWith({ ...csvFile, mimeType: 'text/csv' }),
  );
});

test('renews all expired invitations', async () => {
  await renderScreen('invited', { renewExpiredClubInvitations: { renewedCount: 3 } });
  await pressButton('Renew all expired');
  expect(await screen.findByText('3 invitations renewed')).toBeOnTheScreen();
});

test('approving a request settles its matching invitation', async () => {
  const { server } = await renderScreen('requests');
  expect(await approveRequest(server)).toEqual({
    decision: 'approve',
    invitationId: 'invitation-1',
  });
});

test('approving a request settles an invitation that matched after the list loaded', async () => {
  const { server, socket } = await renderScreen('requests', {
    listJoinRequests: createPage([createTestJoinRequest()]),
  });
  await screen.findByText('Inés Torre');
  server.setResponse('listJoinRequests', createPage([MATCHED_REQUEST]));
  await socket.receive('club:update', { clubId: CLUB_ID });
  await screen.findByRole('checkbox');
  expect(await approveRequest(server)).toMatchObject({ invitationId: 'invitation-1' });
});

test('approving a request leaves an invitation that the admin deselected', async () => {
  const { server } = await renderScreen('requests');
  await userEvent.press(await screen.findByRole('checkbox'));
  expect(await approveRequest(server)).toEqual({ decision: 'approve', invitationId: null });
});

test('Approve all covers the requests up to the newest one shown', async () => {
  const olderRequest = createTestJoinRequest({
    id: 'older',
    createdAt: '2026-03-01T10:00:00.000Z',
  });
  const { server } = await renderScreen('requests', {
    listJoinRequests: createPage([MATCHED_REQUEST, olderRequest]),
    decideAllJoinRequests: { decidedCount: 2 },
  });
  await pressAndConfirm('Approve all');
  await screen.findByText('2 requests approved');
  expect(server.getRequests('decideAllJoinRequests')[0].body).toEqual({
    decision: 'approve',
    createdUntil: MATCHED_REQUEST.createdAt,
  });
});
