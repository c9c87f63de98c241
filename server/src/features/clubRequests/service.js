import { buildPage, decodeCursor } from '../../database/paging.js';
import { runInTransaction } from '../../database/transaction.js';
import { createProblem } from '../../problems/index.js';
import { cleanLine, cleanMultilineText, requireText } from '../../utils/text.js';
import { resolveCity } from '../cities/service.js';
import { notifyClubChange } from '../clubs/clubNotification.js';
import {
  insertClubRequest,
  listUserClubRequestPage,
  lockClubRequest,
  updateClubRequest,
} from './queries.js';

const EMAIL_PATTERN = /[^\s@]@[^\s@]+\.[^\s@]{2,}/;
const PHONE_PATTERN = /(\d[\s().\-/]*){7,}/;

function toClubRequest(row) {
  return {
    id: row.id,
    clubName: row.clubName,
    city: row.city,
    cityId: row.cityId?.toString() ?? null,
    role: row.role,
    contactDetails: row.contactDetails,
    message: row.message,
    state: row.state,
    rejectionReason: row.rejectionReason,
    clubId: row.clubId,
    createdAt: row.createdAt,
  };
}

export async function createClubRequest(context, params) {
  const { user, clubName, city, cityId, role, contactDetails, message = '' } = params;
  if (!EMAIL_PATTERN.test(contactDetails) && !PHONE_PATTERN.test(contactDetails)) {
    throw createProblem('INVALID_CONTACT_DETAILS');
  }
  const cityText = requireText(cleanLine(city), 'city');
  const { timeZone, locale } = user;
  const resolvedCity = await resolveCity(context, { city: cityText, cityId, timeZone, locale });
  const row = await insertClubRequest(context.db, {
    userId: user.id,
    clubName: requireText(cleanLine(clubName), 'clubName'),
    city: resolvedCity?.name ?? cityText,
    cityId: resolvedCity?.id ?? null,
    role: requireText(cleanLine(role), 'role'),
    contactDetails: cleanLine(contactDetails),
    message: cleanMultilineText(message),
    createdAt: context.clock.now(),
  });
  if (!row) {
    throw createProblem('CLUB_REQUEST_PENDING');
  }
  return toClubRequest(row);
}

export async function listUserClubRequests(context, { userId, cursor, limit }) {
  const after = decodeCursor(cursor, ['integer']);
  return buildPage(await listUserClubRequestPage(context.db, { userId, after, limit }), {
    limit,
    getCursorValues: (row) => [row.sequenceNumber],
    mapRow: toClubRequest,
  });
}

/** Locks the request, so that concurrent decisions apply only once. */
export async function lockPendingClubRequest(context, { requestId }) {
  const clubRequest = await lockClubRequest(context.db, { requestId });
  if (!clubRequest) {
    throw createProblem('NOT_FOUND', { detail: `club request ${requestId} does not exist` });
  }
  if (clubRequest.state !== 'pending') {
    throw createProblem('CLUB_REQUEST_DECIDED', {
      detail: `club request ${requestId} is already ${clubRequest.state}`,
    });
  }
  return clubRequest;
}

export function rejectClubRequest(outerContext, { requestId, reason = '' }) {
  return runInTransaction(outerContext, async (context) => {
    const clubRequest = await lockPendingClubRequest(context, { requestId });
    const changes = { state: 'rejected', rejectionReason: cleanLine(reason) || null };
    await updateClubRequest(context.db, { requestId, changes });
    await notifyClubChange(context, {
      userIds: [clubRequest.userId],
      type: 'clubRequestRejected',
      club: { id: null, name: clubRequest.clubName },
    });
    return clubRequest;
  });
}
