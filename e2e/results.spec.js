import { expect, test } from './support/fixtures';
import {
  createPendingMatch,
  createPlayedMatch,
  createMatchPlayers,
  createValidatedMatch,
  CREATOR_WIN,
  OPPONENT_WIN,
  pressDigits,
} from './support/resultData';

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('a submitted score is pending and the opponent is asked to validate it', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPlayedMatch({ creator, opponent });
  const opponentPage = await openApp(opponent, '/home');
  const page = await openApp(creator, '/home');

  await clickButton(page, 'Enter result');
  await pressDigits(page, '645763');
  await clickButton(page, 'Submit result');

  await expect(opponentPage.getByRole('button', { name: 'Confirm · +3' })).toBeVisible();
  await expect(opponentPage.getByLabel('Ana Soler won 6–4, 5–7, 6–3')).toBeVisible();
  expect((await creator.api.get(`/matches/${match.id}`)).state).toBe('pending_validation');
});

test('6–5, 6–2 is refused as an invalid set, with the input kept', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPlayedMatch({ creator, opponent });
  const page = await openApp(creator, `/m/${match.id}/result`);

  await pressDigits(page, '6562');
  await clickButton(page, 'Submit result');

  await expect(page.getByText("Set 1 can't end 6–5.")).toBeVisible();
  await expect(page.getByRole('button', { name: "Bruno's games in set 2: 2" })).toBeVisible();
  expect((await creator.api.get(`/matches/${match.id}`)).state).toBe('played');
});

test('the reason for a refused tiebreak shows above the keypad of a small phone', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPlayedMatch({ creator, opponent });
  const viewport = { width: 320, height: 600 };
  const page = await openApp(creator, `/m/${match.id}/result`, { viewport });

  await pressDigits(page, '767662');
  await clickButton(page, 'Submit result');

  await expect(page.getByText("A tiebreak can't end 7–6.")).toBeInViewport({ ratio: 1 });
});

test('a 22–20 tiebreak is entered on the keypad and accepted', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPlayedMatch({ creator, opponent });
  const page = await openApp(opponent, `/m/${match.id}`);

  await clickButton(page, 'Enter result');
  await pressDigits(page, '76222062');
  await clickButton(page, 'Submit result');

  await expect(page.getByLabel('Bruno Gil won 7–6 (22–20), 6–2')).toBeVisible();
});

test('a confirmation from Home gives both players points, a grid row and a trophy', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  await createPendingMatch({ creator, opponent });
  const winnerPage = await openApp(creator, '/results');
  await expect(winnerPage.getByText('No results yet')).toBeVisible();
  const loserPage = await openApp(opponent, '/home');

  await clickButton(loserPage, 'Confirm · +3');

  for (const page of [winnerPage, loserPage]) {
    await expect(page.getByRole('button', { name: 'New trophy: First match' })).toBeVisible();
  }
  await loserPage.goto('/results');
  await expect(
    winnerPage.getByRole('button', { name: 'Won 6–4, 6–3 against Bruno Gil · 10 points' }),
  ).toBeVisible();
  await expect(
    loserPage.getByRole('button', { name: 'Lost 4–6, 3–6 against Ana Soler · 3 points' }),
  ).toBeVisible();
});

test('a disputed score is corrected, resubmitted and confirmed', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPendingMatch({ creator, opponent });
  const creatorPage = await openApp(creator, `/m/${match.id}`);
  const opponentPage = await openApp(opponent, '/home');

  await clickButton(opponentPage, 'Dispute');
  await pressDigits(opponentPage, '6463');
  await opponentPage.getByLabel('What happened?').fill('The names are swapped');
  await clickButton(opponentPage, 'Send dispute');
  await expect(creatorPage.getByText('The names are swapped')).toBeVisible();
  await clickButton(creatorPage, 'Use this one');
  await clickButton(opponentPage, 'Confirm · +10');

  await expect(creatorPage.getByText('Bruno +10').filter({ visible: true })).toBeVisible();
});

test('a match is cancelled when both players say that it was not played', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  const match = await createPlayedMatch({ creator, opponent });
  await creator.api.post(`/matches/${match.id}/not-played`);
  const page = await openApp(opponent, `/m/${match.id}`);

  await clickButton(page, "We didn't play or finish");
  await clickButton(page, 'Cancel the match');

  await expect(page.getByText("This match doesn't count, so nobody gets points.")).toBeVisible();
});

test('Stats shows the record against an opponent of three matches', async ({
  createPlayer,
  openApp,
}) => {
  const players = await createMatchPlayers(createPlayer);
  for (const sets of [CREATOR_WIN, OPPONENT_WIN, CREATOR_WIN]) {
    await createValidatedMatch({ ...players, sets });
  }

  const page = await openApp(players.creator, '/stats');

  await expect(page.getByRole('button', { name: /Bruno Gil 3 matches/ })).toContainText('2–1');
});

test('a trophy earned while the app was closed gets confetti once', async ({
  createPlayer,
  openApp,
}) => {
  const { creator, opponent } = await createMatchPlayers(createPlayer);
  await createValidatedMatch({ creator, opponent });

  const page = await openApp(creator, '/home', { reducedMotion: 'no-preference' });
  await expect(page.getByTestId('confetti')).toBeVisible();
  await clickButton(page, 'Dismiss trophy');

  const secondDevicePage = await openApp(creator, '/trophies');
  await expect(secondDevicePage.getByLabel(/^First match: Earned/)).toBeVisible();
  await expect(secondDevicePage.getByText('New trophy')).toHaveCount(0, { timeout: 1000 });
});

test('a prize that the operator adds is unlocked for a player with the points', async ({
  createPlayer,
  openApp,
  runOperator,
}) => {
  const players = await createMatchPlayers(createPlayer);
  await createValidatedMatch(players);

  await runOperator(
    'add-prize',
    '--title=Overgrips',
    '--points=10',
    '--description=A pack of three',
    '--claim=Ask at the desk',
  );

  const page = await openApp(players.creator, '/trophies');
  await expect(page.getByText('Ask at the desk')).toBeVisible();
});

test("the pinned ranking row jumps to the player's row beyond the loaded pages", async ({
  createPlayer,
  openApp,
  database,
}) => {
  await database.query(
    `INSERT INTO users (status, display_name, search_name, level, points, last_active_on, created_at)
     SELECT 'active', 'Player ' || points, 'player', 'amateur', points, now(), now()
     FROM generate_series(3, 302) AS points`,
  );
  const player = await createPlayer({ displayName: 'Ana Soler' });
  const page = await openApp(player, '/find?segment=ranking');
  await page.getByRole('radio', { name: 'Everyone' }).click();

  await clickButton(page, 'You · 3 points behind #300');

  await expect(page.getByRole('button', { name: 'Rank 300, Player 3,' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Rank 301, Ana Soler.*0 wins/ })).toBeInViewport();
});
