import { updateInvitationNumbers } from '../features/clubInvites/invitationQueries.js';
import { createInvitations, extendInvitations } from '../features/clubInvites/invitations.js';
import { buildClubInviteUrl } from '../features/clubs/inviteUrl.js';
import { runAsClubAdmin } from '../features/clubs/service.js';
import { planImport } from '../features/memberImports/importPlan.js';
import { buildListWithLinks } from '../features/memberImports/listWithLinks.js';
import { readMemberList } from '../features/memberImports/readMemberList.js';
import { classifyMemberList } from '../features/memberImports/service.js';
import { updateListedIdentities } from '../features/members/queries.js';
import { registerMembers } from './addMembers.js';

/** The list fills in what a membership lacks, and replaces nothing. */
function toMembershipEntry({ player, listedName, memberNumber }) {
  return {
    userId: player.id,
    listedName: player.listedName ?? listedName,
    memberNumber: player.memberNumber ?? memberNumber,
  };
}

/** Adds missing numbers, and renews the invitations because the returned list has their links. */
async function refreshInvitations(context, { clubId, invitedRows }) {
  const entries = invitedRows
    .filter((row) => row.memberNumber && !row.invitation.memberNumber)
    .map(({ invitation, memberNumber }) => ({ ...invitation, memberNumber }));
  await updateInvitationNumbers(context.db, { entries });
  const invitationIds = invitedRows.map((row) => row.invitation.id);
  await extendInvitations(context, { clubId, invitationIds });
}

export function importMembers(outerContext, { clubId, adminId, source, selections, locale }) {
  return runAsClubAdmin(outerContext, { clubId, adminId }, async (context, club) => {
    const list = await readMemberList(source);
    const rows = await classifyMemberList(context, { club, adminId, list });
    const { playerRows, memberRows, invitedRows, newRows } = planImport({ rows, selections });

    const entries = playerRows.map(toMembershipEntry);
    const addedUserIds = await registerMembers(context, { club, entries, adminId });
    await updateListedIdentities(context.db, {
      clubId,
      entries: memberRows.map(toMembershipEntry),
    });
    await refreshInvitations(context, { clubId, invitedRows });
    const invitations = await createInvitations(context, { clubId, adminId, people: newRows });

    const newlyInvitedRows = newRows.map((row, index) => ({
      ...row,
      invitation: invitations[index],
    }));
    const linksByRowNumber = new Map(
      [...invitedRows, ...newlyInvitedRows].map(({ rowNumber, invitation }) => [
        rowNumber,
        buildClubInviteUrl(context, invitation.code),
      ]),
    );
    return {
      addedCount: addedUserIds.length,
      invitedCount: invitations.length,
      skippedCount: rows.length - addedUserIds.length - invitations.length,
      listWithLinks: buildListWithLinks({ club, list, linksByRowNumber, locale }),
    };
  });
}
