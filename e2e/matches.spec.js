import { expectVisibleText, openTab, pressButton } from './support/appActions';
import { createClubWithCourt } from './support/bookingData';
import { expect, test } from './support/fixtures';
import {
  createAcceptedMatch,
  getMatchTime,
  listMatches,
  sendInvitation,
} from './support/matchData';
import { grantNotificationPermission, waitForNotification } from './support/standInActions';

let ana;
let bruno;

test.beforeEach(async ({ createPlayer }) => {
  ana = await createPlayer({ displayName: 'Ana Soler' });
  bruno = await createPlayer({ displayName: 'Bruno Gil' });
});

test('sends an invitation in two taps from a search result', async ({ openApp }) => {
  const page = await openApp(ana, '/find');
  const [{ nextSharedTime }] = (await ana.api.get('/players')).items;

  await pressButton(page, /^Challenge/);
  await pressButton(page, 'Send invitation');

  await expectVisibleText(page, 'Waiting for an answer');
  expect(await listMatches(bruno, 'invitations')).toMatchObject([
    { state: 'invited', creatorId: ana.id, scheduledAt: nextSharedTime, place: null },
  ]);
});

test("a challenge from a profile reaches the opponent's screen and notifies them", async ({
  openApp,
}) => {
  const opponentPage = await openApp(bruno, '/matches?tab=invitations');
  await expectVisibleText(opponentPage, 'No invitations right now');
  await grantNotificationPermission(opponentPage);
  const page = await openApp(ana, `/players/${bruno.id}`);

  await pressButton(page, 'Challenge');
  await pressButton(page, 'Send invitation');

  await expect(opponentPage.getByRole('button', { name: /Challenges you/ })).toBeVisible();
  expect((await waitForNotification(opponentPage)).title).toBe('Ana Soler challenges you');
});

test("accepting on Home updates the creator's screen with no refresh", async ({ openApp }) => {
  const match = await sendInvitation(ana, { opponentId: bruno.id });
  const creatorPage = await openApp(ana, `/m/${match.id}`);
  await expectVisibleText(creatorPage, 'Waiting for an answer');

  await pressButton(await openApp(bruno, '/home'), 'Accept');

  await expectVisibleText(creatorPage, 'Accepted');
});

test('accepts in one tap from the notification', async ({ openApp }) => {
  const page = await openApp(bruno, '/matches');
  await expectVisibleText(page, 'The court is all yours');
  await grantNotificationPermission(page);
  await sendInvitation(ana, { opponentId: bruno.id });
  const notification = await waitForNotification(page);

  await page.evaluate(
    (id) => window.notificationCenter.pressNotification(id, 'accept'),
    notification.id,
  );

  await expectVisibleText(page, 'Accepted');
});

test('a retry after a lost response creates one match', async ({ openApp }) => {
  const page = await openApp(ana, `/schedule?opponentId=${bruno.id}`);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/matches', dropResponse, { times: 1 });
  const lostRequest = page.waitForEvent('requestfailed');

  await pressButton(page, 'Send invitation');
  await lostRequest;
  await pressButton(page, 'Send invitation');

  await expectVisibleText(page, 'Waiting for an answer');
  expect(await listMatches(bruno, 'invitations')).toHaveLength(1);
});

test('accepting a counter-proposal moves and accepts the match', async ({ openApp }) => {
  const match = await sendInvitation(ana, { opponentId: bruno.id });
  const { times } = await bruno.api.get(`/match-suggestions?opponentId=${ana.id}`);
  const creatorPage = await openApp(ana, '/home');
  const opponentPage = await openApp(bruno, `/m/${match.id}`);

  await pressButton(opponentPage, 'Propose another time or place');
  await opponentPage.getByRole('radio').last().click();
  await opponentPage.getByRole('textbox', { name: 'Where' }).fill('Casa de Campo');
  await pressButton(opponentPage, 'Send proposal');
  await pressButton(creatorPage, 'Accept change');

  await expectVisibleText(opponentPage, 'Accepted');
  expect(await listMatches(ana, 'upcoming')).toMatchObject([
    { id: match.id, scheduledAt: times.at(-1), place: 'Casa de Campo' },
  ]);
});

test('a nearby player accepts an open match from Find', async ({ openApp }) => {
  const creatorPage = await openApp(ana, '/home');
  await pressButton(creatorPage, 'Organize a match');
  await creatorPage.getByRole('radio', { name: 'Anyone at my level' }).click();
  await pressButton(creatorPage, 'Send to players nearby');
  await expectVisibleText(creatorPage, 'No opponent yet');
  const page = await openApp(bruno, '/home');
  await expectVisibleText(page, 'Open match');

  await openTab(page, 'Find');
  await pressButton(page, /1 open match/);
  await pressButton(page, 'Accept');

  await expectVisibleText(page, 'Accepted');
  await expectVisibleText(creatorPage, 'Bruno Gil');
});

test('a recorded match is played once the opponent confirms it', async ({ openApp }) => {
  const page = await openApp(ana, '/matches?tab=past');
  await pressButton(page, 'Record a match we played');
  await page.getByRole('radio', { name: 'Bruno Gil' }).click();
  await pressButton(page, 'Send for confirmation');
  await expectVisibleText(page, 'Waiting for an answer');

  await pressButton(await openApp(bruno, '/home'), 'Yes, we played');

  await expect(page.getByRole('button', { name: 'Enter result' })).toBeVisible();
});

test('Send books a free court for a club member', async ({
  createPlayer,
  runOperator,
  openApp,
}) => {
  await createClubWithCourt({ createPlayer, runOperator }, { members: [ana] });
  const page = await openApp(ana, `/players/${bruno.id}`);

  await pressButton(page, 'Challenge');
  await pressButton(page, 'Send invitation');

  await expectVisibleText(page, 'Court booked');
  const [match] = await listMatches(bruno, 'invitations');
  expect((await ana.api.get('/bookings')).items).toMatchObject([{ matchId: match.id }]);
});

test("a member's invitation has the time of the Challenge button when no court is free then", async ({
  createPlayer,
  runOperator,
  openApp,
}) => {
  const { club, court } = await createClubWithCourt(
    { createPlayer, runOperator },
    { members: [ana] },
  );
  const [{ nextSharedTime }] = (await ana.api.get('/players')).items;
  await club.admin.api.post('/bookings', { courtId: court.id, start: nextSharedTime });
  const page = await openApp(ana, '/find');

  await pressButton(page, /^Challenge.*Bruno Gil/);
  await pressButton(page, 'Send invitation');

  await expectVisibleText(page, 'Waiting for an answer');
  expect(await listMatches(bruno, 'invitations')).toMatchObject([{ scheduledAt: nextSharedTime }]);
});

test('the creator books another court after accepting a new time', async ({
  createPlayer,
  runOperator,
  openApp,
}) => {
  const { court } = await createClubWithCourt({ createPlayer, runOperator }, { members: [ana] });
  const match = await sendInvitation(ana, { opponentId: bruno.id, courtId: court.id });
  const scheduledAt = getMatchTime(4);
  await bruno.api.post(`/matches/${match.id}/proposals`, { scheduledAt });
  const page = await openApp(ana, `/m/${match.id}`);

  await pressButton(page, 'Accept change');
  await pressButton(page, /Book a court/);
  await pressButton(page, 'Yes, book it');

  await expectVisibleText(page, 'Court booked');
  expect((await ana.api.get(`/matches/${match.id}`)).booking.start).toBe(scheduledAt);
});

test('either player can cancel an upcoming match', async ({ openApp }) => {
  const match = await createAcceptedMatch(ana, bruno);
  const page = await openApp(bruno, `/m/${match.id}`);

  await pressButton(page, 'Cancel match');
  await pressButton(page, 'Yes, cancel it');

  await expectVisibleText(page, 'Cancelled');
  expect(await listMatches(ana, 'upcoming')).toEqual([]);
});
