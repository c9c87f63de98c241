import { parseIdArgument } from '../../operator/parseIdArgument.js';
import { printLine, printTable } from '../../operator/printTable.js';
import { toUtcDate } from '../../utils/dates.js';
import { cleanLine } from '../../utils/text.js';
import { approveClubRequest } from '../../workflows/approveClubRequest.js';
import { listClubRequestsByState } from './queries.js';
import { rejectClubRequest } from './service.js';

function toTableRow(clubRequest) {
  return {
    id: clubRequest.id,
    sent: toUtcDate(clubRequest.createdAt),
    state: clubRequest.state,
    club: clubRequest.clubName,
    city: `${clubRequest.city} (${clubRequest.countryCode ?? 'UNKNOWN'})`,
    requester: clubRequest.requesterName,
    role: clubRequest.role,
    contact: clubRequest.contactDetails,
  };
}

export function registerClubRequestCommands(program, context) {
  program
    .command('list-club-requests')
    .description('list pending requests for club access, oldest first')
    .option('--all', 'include approved and rejected requests')
    .action(async ({ all }) => {
      const states = all ? ['pending', 'approved', 'rejected'] : ['pending'];
      const clubRequests = await listClubRequestsByState(context.db, { states });
      printTable(context, clubRequests.map(toTableRow));
      // A message of up to 2,000 characters does not fit a table cell.
      for (const { clubName, message } of clubRequests.filter((row) => row.message)) {
        printLine(context, `\nMessage from ${clubName}:\n  ${cleanLine(message)}`);
      }
    });

  program
    .command('approve-club-request')
    .description('create the club and make the requester its admin')
    .argument('<id>', 'the request id, from list-club-requests', parseIdArgument)
    .option('--city <city>', '"name" or "name, country"; required when the city is UNKNOWN')
    .action(async (requestId, { city }) => {
      const { club, user } = await approveClubRequest(context, { requestId, cityText: city });
      const location = `${club.city}, ${club.timeZone}`;
      printLine(context, `Created club ${club.id}: ${club.name} (${location}).`);
      printLine(context, `Its admin is ${user.displayName}.`);
    });

  program
    .command('reject-club-request')
    .description('reject a request; the requester can ask again')
    .argument('<id>', 'the request id, from list-club-requests', parseIdArgument)
    .option('--reason <text>', 'the reason that the requester sees')
    .action(async (requestId, { reason }) => {
      const { clubName } = await rejectClubRequest(context, { requestId, reason });
      printLine(context, `Rejected the request for ${clubName}.`);
    });
}
