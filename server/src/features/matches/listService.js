import { buildPage, decodeCursor } from '../../database/paging.js';
import {
  countReceivedInvitations,
  HOME_SECTION_SIZE,
  listHomeMatchViews,
  listOpenMatchViews,
  listTabMatchViews,
} from './listQueries.js';
import { toVisibleMatches } from './service.js';

async function loadMatchPage(context, { user, cursor, limit, listRows }) {
  const rows = await listRows({
    now: context.clock.now(),
    after: decodeCursor(cursor, ['instant', 'uuid']),
    rowCount: limit + 1,
  });
  return buildPage(toVisibleMatches(context, { rows, viewerId: user.id }), {
    limit,
    getCursorValues: (match) => [match.scheduledAt, match.id],
  });
}

export function listMatches(context, { user, tab, cursor, limit }) {
  const listRows = (page) => listTabMatchViews(context.db, { userId: user.id, tab, ...page });
  return loadMatchPage(context, { user, cursor, limit, listRows });
}

export async function listOpenMatches(context, { user, cursor, limit }) {
  if (user.cityId === null) {
    return { items: [], nextCursor: null };
  }
  const listRows = (page) => listOpenMatchViews(context.db, { user, ...page });
  return loadMatchPage(context, { user, cursor, limit, listRows });
}

export async function loadHomeSections(context, { user }) {
  const now = context.clock.now();
  const homeRows = await listHomeMatchViews(context.db, { user, now });
  const listSection = (section) => {
    const rows = homeRows.filter((row) => row.section === section);
    return toVisibleMatches(context, { rows, viewerId: user.id });
  };
  const invitations = listSection('invitations');
  const invitationCount =
    invitations.length < HOME_SECTION_SIZE
      ? invitations.length
      : await countReceivedInvitations(context.db, { userId: user.id, now });
  return {
    upcomingMatches: listSection('upcomingMatches'),
    invitations,
    invitationCount,
    openMatches: listSection('openMatches'),
    resultsToValidate: listSection('resultsToValidate'),
    missingResults: listSection('missingResults').reverse(),
  };
}
