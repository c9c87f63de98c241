import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { cleanLine, requireText } from '../../utils/text.js';
import { assertClubAdmin } from '../clubs/service.js';
import { findClosurePeriodError, listClosurePeriods } from './closurePeriods.js';
import {
  deleteUpcomingPeriods,
  findClosure,
  insertClosure,
  listUpcomingClosures,
} from './closureQueries.js';
import { listFutureBookingPeriods, lockCourts } from './queries.js';
import { publishCourtUpdate } from './service.js';
import { doPeriodsOverlap } from './slots.js';

const MAX_UPCOMING_CLOSURES = 200;

function listValidPeriods(closure, { now, timeZone }) {
  const error = findClosurePeriodError(closure, { now, timeZone });
  if (error) throw createProblem('INVALID_CLOSURE_PERIOD', error);
  return listClosurePeriods(closure, timeZone);
}

async function listAffectedBookingIds(db, { clubId, courtIds, periods, now }) {
  const bookings = await listFutureBookingPeriods(db, { clubId, courtIds, now });
  return bookings
    .filter((booking) => periods.some((period) => doPeriodsOverlap(period, booking)))
    .map((booking) => booking.id);
}

async function assertBelowClosureLimit(db, { clubId, now }) {
  const closures = await listUpcomingClosures(db, { clubId, now });
  if (closures.length >= MAX_UPCOMING_CLOSURES) {
    throw createProblem('CLOSURE_LIMIT_REACHED', {
      detail: `a club can have at most ${MAX_UPCOMING_CLOSURES} upcoming closures`,
      limit: MAX_UPCOMING_CLOSURES,
    });
  }
}

export async function listClosures(context, { clubId, userId }) {
  await assertClubAdmin(context, { clubId, userId });
  return listUpcomingClosures(context.db, { clubId, now: context.clock.now() });
}

export async function previewClosure(context, { clubId, userId, closure }) {
  const now = context.clock.now();
  const { timeZone } = await assertClubAdmin(context, { clubId, userId });
  const periods = listValidPeriods(closure, { now, timeZone });
  const { courtIds } = closure;
  const bookingIds = await listAffectedBookingIds(context.db, { clubId, courtIds, periods, now });
  return { affectedBookingCount: bookingIds.length };
}

/** Stores the closure and returns it with the ids of the future bookings that it overlaps. */
export function createClosure(context, { clubId, userId, closure }) {
  return runInTransaction(context, async (context) => {
    const { db } = context;
    const now = context.clock.now();
    const { courtIds, repeatUntil = null } = closure;
    const { timeZone } = await assertClubAdmin(context, { clubId, userId });
    const label = requireText(cleanLine(closure.label), 'label');
    const periods = listValidPeriods(closure, { now, timeZone });
    await assertBelowClosureLimit(db, { clubId, now });

    // Lock the courts so that no booking commits between the overlap check and the closure.
    const courts = await lockCourts(db, { clubId, courtIds });
    if (courts.length < courtIds.length) {
      throw createProblem('NOT_FOUND', { detail: `courtIds must all belong to club ${clubId}` });
    }
    publishCourtUpdate(context, { clubId });
    return {
      closure: await insertClosure(db, { clubId, courtIds, label, repeatUntil, periods, now }),
      affectedBookingIds: await listAffectedBookingIds(db, { clubId, courtIds, periods, now }),
    };
  });
}

export async function deleteClosure(context, { closureId, periodId, userId }) {
  const closure = await findClosure(context.db, { closureId });
  if (!closure) throw createProblem('NOT_FOUND', { detail: `closure ${closureId} does not exist` });
  await assertClubAdmin(context, { clubId: closure.clubId, userId });
  await deleteUpcomingPeriods(context.db, { closureId, periodId, now: context.clock.now() });
  publishCourtUpdate(context, { clubId: closure.clubId });
}
