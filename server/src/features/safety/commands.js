import { parseIdArgument } from '../../operator/parseIdArgument.js';
import { printLine, printTable } from '../../operator/printTable.js';
import {
  clearProfileText,
  removeReportedComment,
  removeReportedEvent,
  restoreAccount,
  suspendAccount,
} from '../../workflows/moderateContent.js';
import { listReports } from './reportQueries.js';
import { dismissReport } from './service.js';

// Each takes one id, which `run` receives as the parameter `idName`.
const MODERATION_COMMANDS = [
  {
    name: 'dismiss-report',
    description: 'close a report with no action',
    idName: 'reportId',
    run: dismissReport,
    message: 'Dismissed report',
  },
  {
    name: 'remove-comment',
    description: 'delete a comment and close its reports',
    idName: 'commentId',
    run: removeReportedComment,
    message: 'Removed comment',
  },
  {
    name: 'remove-event',
    description: 'delete an event and close its reports',
    idName: 'eventId',
    run: removeReportedEvent,
    message: 'Removed event',
  },
  {
    name: 'clear-profile',
    description:
      "reset a player's name, delete their description and close their profile's reports",
    idName: 'userId',
    run: clearProfileText,
    message: 'Cleared the name and description of',
  },
  {
    name: 'suspend-account',
    description: 'sign a player out, hide them, and cancel their future matches and bookings',
    idName: 'userId',
    run: suspendAccount,
    message: 'Suspended account',
  },
  {
    name: 'restore-account',
    description: 'end a suspension',
    idName: 'userId',
    run: restoreAccount,
    message: 'Restored account',
  },
];

export function registerSafetyCommands(program, context) {
  program
    .command('list-reports')
    .description('list open reports, oldest first, with the content as it was reported')
    .action(async () => printTable(context, await listReports(context.db)));

  for (const { name, description, idName, run, message } of MODERATION_COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument(`<${idName}>`, 'a UUID, as list-reports prints it', parseIdArgument)
      .action(async (id) => {
        await run(context, { [idName]: id });
        printLine(context, `${message} ${id}.`);
      });
  }
}
