import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { publishEvent } from '../../realtime/publishEvent.js';
import { getClubRoom } from '../../realtime/rooms.js';
import { cleanLine, requireText } from '../../utils/text.js';
import { assertClubAdmin, assertClubMember } from '../clubs/service.js';
import {
  findCourt,
  insertCourt,
  listClubCourts,
  listFutureBookingPeriods,
  lockCourts,
  updateCourtRow,
} from './queries.js';
import { isOnSlotGrid, listSlotTimes } from './slots.js';

const MAX_COURTS_PER_CLUB = 100;

function validateCourtFields({ name, surface, active = true, openFrom, openTo, slotMinutes }) {
  if (listSlotTimes({ openFrom, openTo, slotMinutes }).length === 0) {
    throw createProblem('INVALID_OPENING_HOURS', {
      detail: `openTo must be at least ${slotMinutes} minutes after openFrom ${openFrom}, received ${openTo}`,
    });
  }
  const cleanName = requireText(cleanLine(name), 'name');
  return { name: cleanName, surface, active, openFrom, openTo, slotMinutes };
}

export function publishCourtUpdate(context, { clubId }) {
  publishEvent(context, { room: getClubRoom(clubId), event: 'court:update', payload: { clubId } });
}

/** Returns the club of the court when `userId` is one of its admins, and throws otherwise. */
export async function assertCourtAdmin(context, { courtId, userId }) {
  const court = await findCourt(context.db, { courtId });
  if (!court) throw createProblem('NOT_FOUND', { detail: `court ${courtId} does not exist` });
  return assertClubAdmin(context, { clubId: court.clubId, userId });
}

export async function listCourts(context, { clubId, userId }) {
  await assertClubMember(context, { clubId, userId });
  return listClubCourts(context.db, { clubId });
}

export async function createCourt(context, { clubId, userId, fields }) {
  await assertClubAdmin(context, { clubId, userId });
  const validFields = validateCourtFields(fields);
  const courts = await listClubCourts(context.db, { clubId });
  if (courts.length >= MAX_COURTS_PER_CLUB) {
    throw createProblem('COURT_LIMIT_REACHED', {
      detail: `a club can have at most ${MAX_COURTS_PER_CLUB} courts`,
      limit: MAX_COURTS_PER_CLUB,
    });
  }
  const createdAt = context.clock.now();
  const court = await insertCourt(context.db, { ...validFields, clubId, createdAt });
  publishCourtUpdate(context, { clubId });
  return court;
}

export function updateCourt(context, { courtId, userId, fields }) {
  return runInTransaction(context, async (context) => {
    const { id: clubId } = await assertCourtAdmin(context, { courtId, userId });
    const [court] = await lockCourts(context.db, { clubId, courtIds: [courtId] });
    const validFields = validateCourtFields({ ...court, ...fields });
    publishCourtUpdate(context, { clubId });
    return updateCourtRow(context.db, { ...validFields, id: courtId });
  });
}

/** Counts the future bookings that lose their slot when `court` changes to `settings`. */
async function countAffectedBookings(context, { court, settings, timeZone }) {
  const bookings = await listFutureBookingPeriods(context.db, {
    clubId: court.clubId,
    courtIds: [court.id],
    now: context.clock.now(),
  });
  if (court.active && !settings.active) return bookings.length;
  return bookings.filter(
    (booking) =>
      isOnSlotGrid(court, booking, timeZone) && !isOnSlotGrid(settings, booking, timeZone),
  ).length;
}

export async function previewCourt(context, { clubId, userId, courtId, settings }) {
  const { timeZone } = await assertClubAdmin(context, { clubId, userId });
  const courts = await listClubCourts(context.db, { clubId });
  const court = courts.find(({ id }) => id === courtId);
  const affectedBookingCount = court
    ? await countAffectedBookings(context, { court, settings, timeZone })
    : 0;
  return { slots: listSlotTimes(settings), affectedBookingCount };
}
