import { screen } from '@testing-library/react-native';
import { createProblemResponse, renderWithProviders } from '../../../../test';
import {
  createPendingMatch,
  createValidatedMatch,
  TIEBREAK_SETS,
} from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { ValidateResultScreen } from './ValidateResultScreen';

function renderScreen(responses) {
  const match = createPendingMatch({ resultVersion: 2 });
  return renderWithProviders(<ValidateResultScreen />, {
    params: { matchId: match.id },
    responses: { getMatch: match, validateResult: match, ...responses },
  });
}

test('shows the time until the result counts by itself', async () => {
  await renderScreen();

  expect(await screen.findByText('With no answer, it counts by itself in 41 h.')).toBeVisible();
});

test('confirms the resultVersion on screen', async () => {
  const { server } = await renderScreen();

  await pressButtons('Confirm · +10');

  await screen.findByText('Result confirmed. +10 points');
  expect(server.getRequests('validateResult')[0].body).toEqual({
    decision: 'confirm',
    resultVersion: 2,
  });
});

test('shows the outcome after the confirmation', async () => {
  const { server } = await renderScreen();
  await screen.findByText('You won');
  server.setResponse('getMatch', createValidatedMatch());

  await pressButtons('Confirm · +10');

  expect(await screen.findByText('Confirmed. Your points are in.')).toBeVisible();
});

test('shows the new score after RESULT_CHANGED', async () => {
  const { server } = await renderScreen({
    validateResult: createProblemResponse(409, 'RESULT_CHANGED'),
  });
  await screen.findByText('You won');
  server.setResponse('getMatch', createPendingMatch({ sets: TIEBREAK_SETS, resultVersion: 3 }));

  await pressButtons('Confirm · +10');

  expect(await screen.findByText(/The score has just changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Lucía Ferrer won 6–4, 7–6 (7–5)')).toBeVisible();
});
