import { HOUR_MS } from '../../src/utils/durations';
import { selectSlot, selectTomorrow } from '../support/bookingActions';
import { getTomorrowAt } from '../support/bookingData';
import { ALL_STATES, defineScreens, QUERY_STATES } from '../support/defineScreens';

function buildClubPath(screenPath) {
  return async ({ api }) => `/clubs/${(await api.get('/clubs')).items[0].id}/${screenPath}`;
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function selectFreeSlot({ page }) {
  await selectTomorrow(page);
  await selectSlot(page, '17:00');
}

/** Confirms a slot and answers with `problem`, which leaves the demo data unchanged. */
async function refuseBooking({ page, t }, problem) {
  await page.route('**/bookings', (route) =>
    route.fulfill({ status: 409, json: { status: 409, ...problem } }),
  );
  await selectFreeSlot({ page });
  await pressButton(page, t('bookings:confirmation.confirm'));
}

function buildCellOpener(name) {
  return async ({ page }) => {
    await selectTomorrow(page);
    await pressButton(page, name);
  };
}

const COURT_DAY = { path: buildClubPath('slots') };
const COURTS = { login: 'admin', path: buildClubPath('courts') };
const OVERVIEW = { login: 'admin', path: buildClubPath('bookings') };

defineScreens([
  {
    name: 'booking-day',
    ...COURT_DAY,
    states: QUERY_STATES,
    async prepare({ page }) {
      await page.getByRole('radio', { name: 'Court 2' }).click();
      await selectFreeSlot({ page });
    },
  },
  { name: 'booking-any-court', ...COURT_DAY, prepare: selectFreeSlot },
  {
    name: 'booking-last-court',
    path: buildClubPath(''),
    prepare: ({ page }) => pressButton(page, /^Court 5/),
  },
  { name: 'booking-sheet', ...COURT_DAY, prepare: buildCellOpener(/^10:00/) },
  {
    name: 'booking-slot-taken',
    ...COURT_DAY,
    prepare: (context) =>
      refuseBooking(context, {
        code: 'SLOT_TAKEN',
        alternatives: [
          { courtName: 'Court 2', start: getTomorrowAt('17:00') },
          { courtName: 'Court 1', start: getTomorrowAt('16:00') },
          { courtName: 'Court 3', start: getTomorrowAt('18:00') },
        ],
      }),
  },
  {
    name: 'booking-limit',
    ...COURT_DAY,
    async prepare(context) {
      const [booking] = (await context.api.get('/bookings')).items;
      const period = { start: getTomorrowAt('21:00'), end: getTomorrowAt('22:00') };
      const bookings = [booking, { ...booking, id: 'second-booking', ...period }];
      await refuseBooking(context, { code: 'BOOKING_LIMIT_REACHED', bookings });
    },
  },
  { name: 'bookings-upcoming', path: '/bookings', states: ALL_STATES },
  { name: 'bookings-past', path: '/bookings?tab=past', states: ['empty'] },
  {
    name: 'bookings-in-progress',
    path: '/bookings?tab=past',
    async prepare({ page, api, t }) {
      const [booking] = (await api.get('/bookings')).items;
      const startMs = Date.now() - (Date.now() % HOUR_MS);
      const period = { start: new Date(startMs), end: new Date(startMs + HOUR_MS) };
      const items = [{ ...booking, ...period, canCancel: false }];
      await page.route('**/bookings?tab=upcoming*', (route) =>
        route.fulfill({ json: { items, nextCursor: null } }),
      );
      await page.getByRole('tab', { name: t('bookings:list.tabs.upcoming') }).click();
    },
  },
  {
    name: 'bookings-cancel',
    path: '/bookings',
    prepare: ({ page, t }) => pressButton(page, t('bookings:cancel.action')),
  },
  { name: 'courts-list', ...COURTS, states: QUERY_STATES },
  { name: 'courts-add', login: 'admin', path: buildClubPath('courts/edit') },
  {
    name: 'courts-edit',
    ...COURTS,
    async prepare({ page, t }) {
      await pressButton(page, /^Court 2/);
      await page.getByLabel(t('courts:form.slotLength')).selectOption('90 min');
    },
  },
  {
    name: 'courts-close',
    login: 'admin',
    path: buildClubPath('courts/close'),
    async prepare({ page, t }) {
      await pressButton(page, t('courts:close.labels.lessons'));
      await page.getByRole('checkbox', { name: 'Court 2' }).click();
      await page.getByRole('switch').first().click();
    },
  },
  { name: 'courts-overview', ...OVERVIEW, states: QUERY_STATES },
  { name: 'courts-overview-tomorrow', ...OVERVIEW, prepare: ({ page }) => selectTomorrow(page) },
  {
    name: 'courts-overview-scrolled',
    ...OVERVIEW,
    async prepare({ page }) {
      await selectTomorrow(page);
      await page.getByLabel(/^Court 5, 20:00/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'courts-book-for-member', ...OVERVIEW, prepare: buildCellOpener(/^Court 1, 08:00/) },
  {
    name: 'courts-book-for-member-confirmation',
    ...OVERVIEW,
    async prepare({ page }) {
      await buildCellOpener(/^Court 1, 08:00/)({ page });
      await pressButton(page.getByRole('dialog'), /0314/);
    },
  },
  { name: 'courts-member-booking', ...OVERVIEW, prepare: buildCellOpener(/^Court 2, 10:00/) },
  { name: 'courts-closure', ...OVERVIEW, prepare: buildCellOpener(/Junior lessons/) },
]);
