import { screen, userEvent } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  CLUB_ID,
  createTestCandidate,
  createTestDashboard,
  createTestImportRow,
} from '../../../../test/fixtures/clubs';
import { fillField, pressButton } from '../../../../test/userActions';
import { ImportMembersScreen } from './ImportMembersScreen';

const ALVARO = createTestCandidate();
const NAMESAKE = createTestCandidate({ id: 'user-namesake', city: 'Getafe' });
const MATCH_ROW = createTestImportRow({ status: 'match', candidates: [ALVARO] });
const COMPETING_ROW = { ...MATCH_ROW, rowNumber: 2, name: 'Álvaro Muñoz Gil' };
const LIST_WITH_LINKS = { fileName: 'links.csv', text: 'Name,Invite link' };

function renderScreen(previewMemberImport) {
  return renderWithProviders(<ImportMembersScreen />, {
    params: { clubId: CLUB_ID },
    responses: {
      getClubDashboard: createTestDashboard(),
      previewMemberImport,
      importMembers: {
        addedCount: 1,
        invitedCount: 0,
        skippedCount: 0,
        listWithLinks: LIST_WITH_LINKS,
      },
    },
  });
}

async function previewPastedText() {
  await fillField('Or paste names', 'Álvaro Muñoz Peña');
  await pressButton('Preview pasted names');
}

async function renderPreview(rows) {
  const environment = await renderScreen({ rows, sheetName: null });
  await previewPastedText();
  await screen.findByText('Check the list');
  return environment;
}

/** Confirms the import and returns the user id that was sent for each row with candidates. */
async function submitSelections(server) {
  await pressButton(/^(Register|Continue)/);
  await screen.findByText('List imported');
  return server.getRequests('importMembers')[0].body.selections.map(({ userId }) => userId);
}

test('a suggestion is not selected until the admin confirms it', async () => {
  const { server } = await renderPreview([MATCH_ROW]);
  expect(await submitSelections(server)).toEqual([null]);
});

test('an existing member starts out selected', async () => {
  const candidates = [createTestCandidate({ membership: 'member' })];
  const { server } = await renderPreview([createTestImportRow({ status: 'member', candidates })]);
  expect(await submitSelections(server)).toEqual([ALVARO.id]);
});

test('Confirm all skips a player who is suggested for two rows', async () => {
  const uncontestedRow = { ...MATCH_ROW, rowNumber: 3, candidates: [NAMESAKE] };
  const { server } = await renderPreview([MATCH_ROW, COMPETING_ROW, uncontestedRow]);
  await userEvent.press(screen.getByText('Confirm all'));
  expect(await submitSelections(server)).toEqual([null, null, NAMESAKE.id]);
});

test('selecting a player for one row deselects them in the other', async () => {
  const { server } = await renderPreview([MATCH_ROW, COMPETING_ROW]);
  await userEvent.press(screen.getByRole('checkbox', { name: /Peña/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Gil/ }));
  expect(await submitSelections(server)).toEqual([null, ALVARO.id]);
});

test('the admin chooses among several matching players', async () => {
  const { server } = await renderPreview([
    createTestImportRow({ status: 'ambiguous', candidates: [ALVARO, NAMESAKE] }),
  ]);
  await pressButton(/Choose from 2 players/);
  await userEvent.press(await screen.findByRole('radio', { name: /Getafe/ }));
  expect(await submitSelections(server)).toEqual([NAMESAKE.id]);
});

test('an unreadable row shows its number and cause', async () => {
  await renderPreview([
    createTestImportRow({ rowNumber: 14, name: '', status: 'unreadable', cause: 'missingName' }),
  ]);
  expect(screen.getByText('Row 14')).toBeOnTheScreen();
  expect(screen.getByText('The name is empty')).toBeOnTheScreen();
});

test('a long section shows its remaining rows on request', async () => {
  await renderPreview(
    [1, 2, 3, 4, 5, 6].map((rowNumber) =>
      createTestImportRow({ rowNumber, name: `Person ${rowNumber}` }),
    ),
  );
  expect(screen.queryByText('Person 6')).toBeNull();
  await pressButton('Show all 6');
  expect(screen.getByText('Person 6')).toBeOnTheScreen();
});

test('the last step shares the list with invite links', async () => {
  const { server, services } = await renderPreview([createTestImportRow()]);
  await submitSelections(server);
  await pressButton('Get my list with links');
  expect(services.share.shareTextFile).toHaveBeenCalledWith({
    ...LIST_WITH_LINKS,
    mimeType: 'text/csv',
  });
});

test('a refused list shows the cause and keeps the pasted text', async () => {
  await renderScreen(createProblemResponse(422, 'MEMBER_LIST_UNCLOSED_QUOTE', { rowNumber: 7 }));
  await previewPastedText();
  await screen.findByText(/Row 7 has a stray quotation mark/);
  expect(screen.getByLabelText('Or paste names')).toHaveDisplayValue('Álvaro Muñoz Peña');
});

test('a picked file is uploaded as multipart form data', async () => {
  const { server, services } = await renderScreen({ rows: [], sheetName: null });
  services.documentPicker.pickSpreadsheet.mockResolvedValue({
    name: 'a.csv',
    size: 12,
    formDataPart: { uri: 'file:///cache/a.csv', name: 'a.csv', type: 'text/csv' },
  });
  await pressButton('Choose a file');
  await screen.findByText('a.csv');
  expect(server.getRequests('previewMemberImport')[0].body.getAll('file')).toHaveLength(1);
});

test('a file over 2 MB is refused without an upload', async () => {
  const { server, services } = await renderScreen();
  services.documentPicker.pickSpreadsheet.mockResolvedValue({ name: 'a.csv', size: 3_000_000 });
  await pressButton('Choose a file');
  await screen.findByText(/over 2 MB/);
  expect(server.getRequests('previewMemberImport')).toEqual([]);
});
