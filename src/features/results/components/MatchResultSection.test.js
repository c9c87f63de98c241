import { screen } from '@testing-library/react-native';
import { createTestPlayerSummary, renderWithProviders } from '../../../../test';
import { createTestMatch, LUCIA, MARCOS } from '../../../../test/fixtures/matches';
import {
  createDisputedMatch,
  createPendingMatch,
  createPlayedMatch,
  createValidatedMatch,
  getFutureInstant,
  STRAIGHT_SETS,
  TIEBREAK_SETS,
} from '../../../../test/fixtures/results';
import { pressButtons } from '../../../../test/userActions';
import { MatchResultSection } from './MatchResultSection';

const ELENA = createTestPlayerSummary({ id: 'user-elena', displayName: 'Elena Soto' });

function renderSection(match) {
  return renderWithProviders(<MatchResultSection match={match} />, {
    responses: {
      submitResult: createPendingMatch(),
      reportNotPlayed: createTestMatch({ state: 'cancelled' }),
    },
  });
}

test.each([
  ['played', createPlayedMatch(), 'How did it go?'],
  [
    'reported as not played',
    createPlayedMatch({ notPlayedBy: MARCOS.id, autoCancelsAt: getFutureInstant(70) }),
    'With no result, the match is cancelled in 70 h.',
  ],
  [
    'pending for the opponent',
    createPendingMatch({ submittedBy: LUCIA.id, allowedActions: ['editResult'] }),
    'Waiting for Marcos to confirm',
  ],
  [
    'pending between other players',
    createPendingMatch({ creator: ELENA, allowedActions: [] }),
    'Not confirmed yet',
  ],
  [
    'disputed between other players',
    createDisputedMatch({ creator: ELENA, allowedActions: [] }),
    'The score is being checked',
  ],
  [
    'validated by the timeout',
    createValidatedMatch({ validationSource: 'timeout' }),
    'Counted automatically',
  ],
  [
    'settled by the operator',
    createValidatedMatch({ validationSource: 'operator' }),
    'Settled by the Volea team',
  ],
  [
    'cancelled as not played',
    createTestMatch({ state: 'cancelled', notPlayedBy: MARCOS.id }),
    'No result',
  ],
])('describes a match that is %s', async (_description, match, expectedText) => {
  await renderSection(match);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('shows both scores and the reason of a dispute', async () => {
  await renderSection(createDisputedMatch());

  expect(screen.getByLabelText('6–4, 6–3')).toBeVisible();
  expect(screen.getByLabelText('6–4, 7–6 (7–5)')).toBeVisible();
  expect(screen.getByText('“There was a tiebreak”')).toBeVisible();
});

test.each([
  ['Use this one', TIEBREAK_SETS],
  ['Send mine', STRAIGHT_SETS],
])('resubmits a disputed score with one tap on "%s"', async (buttonName, expectedSets) => {
  const { server } = await renderSection(createDisputedMatch());

  await pressButtons(buttonName);

  await screen.findByText('Result sent to Marcos');
  expect(server.getRequests('submitResult')[0].body.sets).toEqual(expectedSets);
});

test('cancels the match when the player agrees with a not-played dispute', async () => {
  await renderSection(
    createDisputedMatch({
      correctedSets: null,
      notPlayedBy: MARCOS.id,
      allowedActions: ['submitResult', 'reportNotPlayed'],
    }),
  );

  await pressButtons('Agree', 'Cancel the match');

  expect(await screen.findByText('Match cancelled')).toBeOnTheScreen();
});

test('offers no action on a dispute that requires the operator', async () => {
  await renderSection(createDisputedMatch({ requiresOperator: true, allowedActions: [] }));

  expect(screen.getByText(/The Volea team will look at both versions/)).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});
