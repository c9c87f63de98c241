import { screen, userEvent } from '@testing-library/react-native';
import i18next from 'i18next';
import { renderWithProviders } from '../../../../test';
import {
  createDisputedMatch,
  createPendingMatch,
  TIEBREAK_SETS,
} from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { DisputeResultScreen } from './DisputeResultScreen';

function renderScreen() {
  return renderWithProviders(<DisputeResultScreen />, {
    params: { matchId: 'match-1' },
    responses: { getMatch: createPendingMatch(), validateResult: createDisputedMatch() },
  });
}

async function sendDispute(reason) {
  await userEvent.paste(screen.getByLabelText('What happened?'), reason);
  await pressButtons('Send dispute');
  await screen.findByText('We told Marcos that you disagree');
}

test('sends the reason and the corrected score', async () => {
  const { server } = await renderScreen();
  await pressButtons(...'647675');

  await sendDispute('Tiebreak');

  expect(server.getRequests('validateResult')[0].body).toEqual({
    decision: 'dispute',
    resultVersion: 1,
    reason: 'Tiebreak',
    sets: TIEBREAK_SETS,
  });
});

test('sends no score for a match that was not played', async () => {
  const { server } = await renderScreen();
  await userEvent.press(await screen.findByRole('tab', { name: "We didn't play" }));

  await sendDispute('Rain');

  expect(server.getRequests('validateResult')[0].body).not.toHaveProperty('sets');
});

test('requires a reason', async () => {
  const { server } = await renderScreen();

  await pressButtons(...'6462', 'Send dispute');

  expect(await screen.findByText(i18next.t('common:validation.required'))).toBeVisible();
  expect(server.getRequests('validateResult')).toEqual([]);
});

test('refuses a corrected score that equals the submitted one', async () => {
  await renderScreen();

  await pressButtons(...'6463');

  expect(screen.getByText(/That's the score Marcos entered/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send dispute' })).toBeDisabled();
});
