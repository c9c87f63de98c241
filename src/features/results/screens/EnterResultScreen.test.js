import { screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { createProblemResponse, renderWithProviders } from '../../../../test';
import { LUCIA, MARCOS } from '../../../../test/fixtures/matches';
import {
  createPendingMatch,
  createPlayedMatch,
  STRAIGHT_SETS,
} from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { EnterResultScreen } from './EnterResultScreen';

function renderScreen(responses) {
  return renderWithProviders(<EnterResultScreen />, {
    params: { matchId: 'match-1' },
    responses: { getMatch: createPlayedMatch(), submitResult: createPendingMatch(), ...responses },
  });
}

test('submits a straight-sets score in four taps and Submit', async () => {
  const { server, getCurrentRoute } = await renderScreen();

  await pressButtons(...'6463', 'Submit result');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
  expect(server.getRequests('submitResult')[0].body).toEqual({ sets: STRAIGHT_SETS });
});

test("sends the player's games as side b when the opponent created the match", async () => {
  const { server } = await renderScreen({
    getMatch: createPlayedMatch({ creator: MARCOS, opponent: LUCIA }),
  });

  await pressButtons(...'647675', 'Submit result');

  await screen.findByText('Result sent to Marcos');
  expect(server.getRequests('submitResult')[0].body.sets).toEqual([
    { a: 4, b: 6 },
    { a: 6, b: 7, tbA: 5, tbB: 7 },
  ]);
});

test('shows tiebreak points only for a 7–6 set', async () => {
  await renderScreen();

  await pressButtons(...'75');
  expect(screen.queryByText(/^Set \d tiebreak/)).toBeNull();

  await pressButtons(...'76');
  expect(screen.getByText('Set 2 tiebreak')).toBeVisible();
});

test('disables Submit while a set is half entered', async () => {
  await renderScreen();

  await pressButtons(...'646');

  expect(screen.getByRole('button', { name: 'Submit result' })).toBeDisabled();
});

test('explains a refused set and keeps the input', async () => {
  await renderScreen({
    submitResult: createProblemResponse(422, 'INVALID_SCORE', {
      setIndex: 0,
      reason: 'invalidGames',
    }),
  });

  await pressButtons(...'6562', 'Submit result');

  expect(await screen.findByText(/Set 1 can't end 6–5/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Your games in set 1: 6' })).toBeSelected();
  expect(screen.getByRole('button', { name: "Marcos's games in set 2: 2" })).toBeVisible();
});

test('keeps the input when the device is offline', async () => {
  const { server } = await renderScreen();
  await pressButtons(...'6463');
  server.setOffline(true);

  await pressButtons('Submit result');

  await screen.findAllByText(/You're offline/);
  expect(screen.getByRole('button', { name: "Marcos's games in set 2: 3" })).toBeVisible();
});

test("shows the opponent's score when they submitted first", async () => {
  const { server } = await renderScreen({
    submitResult: createProblemResponse(409, 'INVALID_MATCH_STATE'),
  });
  await pressButtons(...'6463');
  server.setResponse('getMatch', createPendingMatch());

  await pressButtons('Submit result');

  expect(await screen.findByText('Marcos entered this result')).toBeVisible();
});

test("edits the player's own pending score", async () => {
  const match = createPendingMatch({ submittedBy: LUCIA.id, allowedActions: ['editResult'] });
  const { server } = await renderScreen({ getMatch: match, editResult: match });

  await pressButtons("Marcos's games in set 2: 3", '1', 'Submit result');

  await screen.findByText('Result sent to Marcos');
  expect(server.getRequests('editResult')[0].body.sets).toEqual([
    { a: 6, b: 4 },
    { a: 6, b: 1 },
  ]);
});

test('asks before discarding an entered score', async () => {
  await renderScreen();

  await pressButtons(...'64', 'Back');

  expect(await screen.findByText(i18next.t('common:discard.title'))).toBeVisible();
});

test('reports a match as not played after a confirmation', async () => {
  const { server } = await renderScreen({ reportNotPlayed: createPlayedMatch() });

  await pressButtons("We didn't play or finish", "Yes, there's no result");

  await screen.findByText('We told Marcos');
  expect(server.getRequests('reportNotPlayed')).toHaveLength(1);
});
