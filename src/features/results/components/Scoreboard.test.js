import { screen, within } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test';
import { LUCIA, MARCOS } from '../../../../test/fixtures/matches';
import { createValidatedMatch } from '../../../../test/fixtures/results';
import { Scoreboard } from './Scoreboard';

test("shows the tiebreak loser's points beside their games", async () => {
  await renderWithProviders(<Scoreboard match={createValidatedMatch()} />);

  const loserRow = screen.getByLabelText('Marcos Vidal lost 4–6, 6–7 (5–7)');
  expect(within(loserRow).getByText('5')).toBeVisible();
});

test('puts the signed-in player first when the opponent created the match', async () => {
  const match = createValidatedMatch({ creator: MARCOS, opponent: LUCIA, winnerId: MARCOS.id });
  await renderWithProviders(<Scoreboard match={match} />);

  const [firstRow] = screen.getAllByLabelText(/won|lost/);
  expect(firstRow).toHaveAccessibleName('Lucía Ferrer lost 4–6, 6–7 (5–7)');
});

test("shows each player's points with hasPoints", async () => {
  await renderWithProviders(<Scoreboard match={createValidatedMatch()} hasPoints />);

  expect(screen.getByText('Lucía +10')).toBeVisible();
  expect(screen.getByText('Marcos +3')).toBeVisible();
});
