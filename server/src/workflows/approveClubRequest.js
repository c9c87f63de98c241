import { runInTransaction } from '../database/transaction.js';
import { resolveCity } from '../features/cities/service.js';
import { updateClubRequest } from '../features/clubRequests/queries.js';
import { lockPendingClubRequest } from '../features/clubRequests/service.js';
import { createClub } from '../features/clubs/service.js';
import { createProblem } from '../problems/index.js';
import { grantAdminRights } from './grantAdminRights.js';

async function resolveClubCity(context, { clubRequest, cityText }) {
  const city = await resolveCity(context, {
    city: cityText ?? clubRequest.city,
    cityId: cityText ? null : clubRequest.cityId,
    timeZone: clubRequest.requesterTimeZone,
    locale: clubRequest.requesterLocale,
  });
  if (!city) {
    throw createProblem('UNKNOWN_CITY', {
      detail: `city "${cityText ?? clubRequest.city}" is unknown; pass the nearest larger town as --city "<name>, <country>"`,
    });
  }
  return city;
}

/** Creates the club and its first admin. `cityText` replaces the city of the request. */
export function approveClubRequest(outerContext, { requestId, cityText }) {
  return runInTransaction(outerContext, async (context) => {
    const clubRequest = await lockPendingClubRequest(context, { requestId });
    const city = await resolveClubCity(context, { clubRequest, cityText });
    const { id: clubId } = await createClub(context, { name: clubRequest.clubName, city });
    await updateClubRequest(context.db, { requestId, changes: { state: 'approved', clubId } });
    return grantAdminRights(context, {
      clubId,
      userId: clubRequest.userId,
      notificationType: 'clubRequestApproved',
    });
  });
}
