import ical from 'ical-generator';
import { addMilliseconds, MINUTE_MS } from '../../utils/dates.js';
import { generateToken, hashSecret } from '../auth/secrets.js';
import {
  deleteCalendarLinksByUid,
  deleteCalendarLinksExpiredAt,
  findCalendarLink,
  insertCalendarLink,
} from './queries.js';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * Returns a short-lived URL that serves one calendar entry. The phone's browser opens it, and has
 * no session token to send.
 */
export async function createCalendarUrl(
  context,
  { uid, title, description, location, start, end },
) {
  const token = generateToken();
  await insertCalendarLink(context.db, {
    tokenHash: hashSecret(token),
    entry: { uid, title, description, location, start, end },
    expiresAt: addMilliseconds(context.clock.now(), LINK_LIFETIME_MS),
  });
  return `${context.config.publicUrl}/calendar/${token}`;
}

/** Returns the iCalendar text for `token`, or null when the token is unknown or has expired. */
export async function renderCalendarFile({ db, clock }, { token }) {
  const now = clock.now();
  const link = await findCalendarLink(db, { tokenHash: hashSecret(token), now });
  if (!link) {
    return null;
  }
  const { uid, title, description, location, start, end } = link.entry;
  return ical({
    prodId: { company: 'Volea', product: 'Volea' },
    events: [{ id: uid, summary: title, description, location, start, end, stamp: now }],
  }).toString();
}

export function deleteExpiredCalendarLinks({ db, clock }) {
  return deleteCalendarLinksExpiredAt(db, { now: clock.now() });
}

export function revokeCalendarUrls({ db }, { uid }) {
  return deleteCalendarLinksByUid(db, { uid });
}
