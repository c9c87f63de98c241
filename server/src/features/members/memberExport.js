import { DateTime } from 'luxon';
import { listAllInvitations } from '../clubInvites/invitationQueries.js';
import { isInvitationExpired } from '../clubInvites/invitations.js';
import { buildClubInviteUrl } from '../clubs/inviteUrl.js';
import { assertClubAdmin } from '../clubs/service.js';
import { buildCsvFile, CSV_LABELS } from './csvFile.js';
import { listAllMembers } from './queries.js';

const COLUMNS = ['name', 'memberNumber', 'displayName', 'status', 'date', 'inviteLink'];

function formatClubDate(instant, club) {
  return DateTime.fromJSDate(instant, { zone: club.timeZone }).toISODate();
}

export async function exportMembers(context, { clubId, adminId, locale }) {
  const club = await assertClubAdmin(context, { clubId, userId: adminId });
  const labels = CSV_LABELS[locale];
  const members = await listAllMembers(context.db, { clubId });
  const invitations = await listAllInvitations(context.db, { clubId });

  const memberRecords = members.map((member) => ({
    name: member.listedName ?? member.displayName,
    memberNumber: member.memberNumber,
    displayName: member.displayName,
    status: member.isAdmin ? labels.admin : labels.member,
    date: formatClubDate(member.addedAt, club),
  }));
  const invitationRecords = invitations.map((invitation) => ({
    name: invitation.listedName,
    memberNumber: invitation.memberNumber,
    status: isInvitationExpired(context, invitation) ? labels.expired : labels.invited,
    date: formatClubDate(invitation.createdAt, club),
    inviteLink: buildClubInviteUrl(context, invitation.code),
  }));

  const rows = [labels, ...memberRecords, ...invitationRecords].map((record) =>
    COLUMNS.map((column) => record[column]),
  );
  return buildCsvFile({ club, nameSuffix: labels.exportFile, rows, locale });
}
