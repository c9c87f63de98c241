import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';
import { createEvent, failMap, failSignupPage, serveSignupPage } from '../support/eventData';

const EVENTS_PATH = '/find?segment=events';
const NO_CITY_LOGIN = 'events-no-city';
const DEMO_SIGNUP_URLS = 'https://example.com/**';

function locateEvent(isMatch) {
  return async ({ api }) => `/e/${(await api.get('/events')).items.find(isMatch).id}`;
}

function locateClubScreen(suffix) {
  return async ({ api }) => `/clubs/${(await api.get('/clubs')).items[0].id}${suffix}`;
}

const getTournamentPath = locateEvent((event) => event.kind === 'tournament');

function clickButton({ page, t }, key) {
  return page.getByRole('button', { name: t(key), exact: true }).click();
}

function openMenu({ page, t }) {
  return page
    .getByRole('button', { name: t('events:menu.open', { title: 'Clay Court Open' }) })
    .click();
}

async function selectMapPin(context) {
  await clickButton(context, 'events:map.showMap');
  await context.page.getByRole('button', { name: 'Academia Norte' }).click();
}

async function openFailingMap(context) {
  await failMap(context.page);
  await clickButton(context, 'events:map.showMap');
}

function prepareSignup(routeSignupPage) {
  return async (context) => {
    await routeSignupPage(context.page, DEMO_SIGNUP_URLS);
    await clickButton(context, 'events:detail.signUp');
  };
}

async function searchWithoutResults(context) {
  await clickButton(context, 'events:filters.search');
  await context.page.getByRole('searchbox').fill('padel');
  await context.page.getByText(context.t('events:empty.clearFilters')).waitFor();
}

async function submitInvalidLink(context) {
  await context.page
    .getByLabel(context.t('events:form.title'), { exact: true })
    .fill('Night doubles');
  await context.page.getByLabel(context.t('events:form.signupUrl')).fill('ftp://club.example');
  await clickButton(context, 'events:form.post');
}

async function openCancellation(context) {
  await openMenu(context);
  await clickButton(context, 'events:menu.cancel');
}

function scrollToOtherEvents({ page }) {
  return page.getByText('Footwork in the park').scrollIntoViewIfNeeded();
}

async function openPublicPage({ page, api, apiUrl }) {
  await page.goto(`${apiUrl}${await getTournamentPath({ api })}`);
}

async function openEditedLocation(context) {
  const { page, t } = context;
  await openMenu(context);
  await clickButton(context, 'events:menu.edit');
  await page.getByRole('radio', { name: t('events:form.elsewhere') }).click();
  await page.getByTestId('map').click({ position: { x: 100, y: 80 } });
}

async function confirmEditedLocation(context) {
  await openEditedLocation(context);
  await clickButton(context, 'events:form.pinConfirm');
  await context.page.getByLabel(context.t('events:form.address')).click();
}

function openPastEvents({ page, t }) {
  return page.getByRole('tab', { name: t('events:admin.past.label') }).click();
}

async function getPastEventPath({ api }) {
  const pastEventsPath = await locateClubScreen('/events?period=past')({ api });
  return `/e/${(await api.get(pastEventsPath)).items[0].id}`;
}

function showSavedEvents({ page, t }) {
  return page.getByRole('checkbox', { name: t('events:filters.saved') }).click();
}

async function showSavedTournaments(context) {
  const { page, t } = context;
  await page.getByRole('radio', { name: t('events:filters.kind.tournament') }).click();
  await showSavedEvents(context);
}

function openAreaSheet({ page }) {
  return page.getByRole('button', { name: /^Madrid/ }).click();
}

async function startTrip({ page }) {
  await openAreaSheet({ page });
  await page.getByRole('searchbox').fill('talavera de la');
  await page.getByRole('button', { name: /^Talavera de la Reina/ }).click();
}

function openSavers({ page }) {
  return page.getByRole('button', { name: /Elena/ }).click();
}

async function getPathWithoutCity({ createPlayer }) {
  await createPlayer({ login: NO_CITY_LOGIN, city: 'Nowhere At All' });
  return EVENTS_PATH;
}

async function openEmptyPastEvents(context) {
  await context.page.route(/period=past/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openPastEvents(context);
}

async function getLongTitlePath({ api, account }) {
  const [club] = (await api.get('/clubs')).items;
  const title =
    'XXVII Torneo Internacional de Veteranos y Dobles Mixtos Ciudad de Madrid, Memorial Fernández-Villaverde de Santamaría';
  const event = await createEvent({ ...club, admin: account }, { title });
  // Once cancelled, the event stays out of the players' other screenshots.
  await api.post(`/events/${event.id}/cancel`);
  return `/e/${event.id}`;
}

const eventList = { path: EVENTS_PATH };
const adminList = { login: 'admin', path: locateClubScreen('/events') };
const adminForm = { login: 'admin', path: locateClubScreen('/events/new') };

defineScreens([
  { name: 'events', ...eventList, states: ALL_STATES },
  { name: 'events-no-city', login: NO_CITY_LOGIN, path: getPathWithoutCity },
  { name: 'events-search', ...eventList, prepare: searchWithoutResults },
  { name: 'events-saved', ...eventList, prepare: showSavedEvents },
  { name: 'events-saved-none', ...eventList, prepare: showSavedTournaments },
  { name: 'events-area', ...eventList, prepare: openAreaSheet },
  { name: 'events-trip', ...eventList, prepare: startTrip },
  {
    name: 'events-map',
    ...eventList,
    prepare: (context) => clickButton(context, 'events:map.showMap'),
  },
  { name: 'events-map-pin', ...eventList, prepare: selectMapPin },
  { name: 'events-map-failed', ...eventList, prepare: openFailingMap },
  { name: 'events-of-club', path: locateClubScreen('/events/upcoming') },
  { name: 'event-detail', path: getTournamentPath, states: QUERY_STATES },
  { name: 'event-detail-end', path: getTournamentPath, prepare: scrollToOtherEvents },
  { name: 'event-savers', path: getTournamentPath, prepare: openSavers },
  { name: 'event-ended', path: getPastEventPath },
  { name: 'event-cancelled', path: locateEvent((event) => event.status === 'cancelled') },
  { name: 'event-not-found', path: '/e/00000000-0000-4000-8000-000000000000' },
  { name: 'event-public-page', prepare: openPublicPage },
  { name: 'event-signup', path: getTournamentPath, prepare: prepareSignup(serveSignupPage) },
  { name: 'event-signup-failed', path: getTournamentPath, prepare: prepareSignup(failSignupPage) },
  { name: 'event-admin', ...adminList, states: QUERY_STATES },
  { name: 'event-admin-past', ...adminList, prepare: openPastEvents },
  { name: 'event-admin-none', ...adminList, prepare: openEmptyPastEvents },
  { name: 'event-admin-menu', ...adminList, prepare: openMenu },
  { name: 'event-admin-cancel', ...adminList, prepare: openCancellation },
  { name: 'event-form', ...adminForm, states: ['loading', 'error'] },
  { name: 'event-form-invalid', ...adminForm, prepare: submitInvalidLink },
  { name: 'event-form-pin', ...adminList, prepare: openEditedLocation },
  { name: 'event-form-edit', ...adminList, prepare: confirmEditedLocation },
  { name: 'event-club-location', login: 'admin', path: locateClubScreen('/location') },
  { name: 'event-long-title', login: 'admin', path: getLongTitlePath },
]);
