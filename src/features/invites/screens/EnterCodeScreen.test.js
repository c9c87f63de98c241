import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProblemResponse, renderWithProviders } from '../../../../test';
import { EnterCodeScreen } from './EnterCodeScreen';

const CODE = 'K7M4Q9XW2T';

function renderScreen(resolveInviteCode) {
  return renderWithProviders(<EnterCodeScreen />, { responses: { resolveInviteCode } });
}

function submitText(text) {
  return userEvent.type(screen.getByLabelText('Invite code'), text, { submitEditing: true });
}

test.each([
  ['match', 'MatchInvite'],
  ['club', 'ClubInvite'],
])('opens a %s code in %s', async (kind, name) => {
  const { getCurrentRoute } = await renderScreen({ kind, code: CODE });

  await submitText('k7m4q-9xw2t');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name, params: { code: CODE } }));
});

test('looks up the code of a pasted link', async () => {
  Clipboard.getString.mockResolvedValueOnce(`https://volea.test/i/${CODE}`);
  const { server, getCurrentRoute } = await renderScreen({ kind: 'match', code: CODE });

  await userEvent.press(screen.getByRole('button', { name: 'Paste' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('MatchInvite'));
  expect(server.getRequests('resolveInviteCode')[0].params.code).toBe(CODE);
});

test('explains the format of a code that is too short', async () => {
  await renderScreen();

  await submitText('K7M4Q');

  expect(await screen.findByText(/A code has 10 letters and digits/)).toBeOnTheScreen();
});

test('keeps the typed text when the code is unknown', async () => {
  await renderScreen(createProblemResponse(404, 'INVITE_NOT_FOUND'));

  await submitText(CODE);

  await screen.findByText(/No invitation has this code/);
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(CODE);
});
