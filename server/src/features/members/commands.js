import { parseIdArgument } from '../../operator/parseIdArgument.js';
import { printLine, printTable } from '../../operator/printTable.js';
import { grantAdminRights } from '../../workflows/grantAdminRights.js';
import { searchPlayersByName } from '../players/nameSearch.js';
import { revokeAdminRights } from './adminRights.js';

// No player has this id, so the search hides nobody as blocked.
const OPERATOR_VIEWER_ID = '00000000-0000-0000-0000-000000000000';
const MAX_LISTED_PLAYERS = 100;

export function registerAdminRightsCommands(program, context) {
  function addRightsCommand(name, description) {
    return program
      .command(name)
      .description(description)
      .argument('<clubId>', 'from list-clubs', parseIdArgument)
      .argument('<userId>', 'from find-players', parseIdArgument);
  }

  addRightsCommand('grant-admin', 'make a player a member and an admin of a club').action(
    async (clubId, userId) => {
      const { club, user } = await grantAdminRights(context, { clubId, userId });
      printLine(context, `${user.displayName} is an admin of ${club.name}.`);
    },
  );

  addRightsCommand('revoke-admin', 'make an admin a plain member').action(
    async (clubId, userId) => {
      const club = await revokeAdminRights(context, { clubId, userId });
      printLine(context, `Revoked the rights. The player is still a member of ${club.name}.`);
    },
  );

  program
    .command('find-players')
    .description(`list the ids of up to ${MAX_LISTED_PLAYERS} players with a name`)
    .argument('<name...>', 'words of the name, in any order')
    .action(async (words) => {
      const { items } = await searchPlayersByName(context.db, {
        viewerId: OPERATOR_VIEWER_ID,
        name: words.join(' '),
        limit: MAX_LISTED_PLAYERS,
      });
      const rows = items.map(({ id, displayName, city, level }) => ({
        id,
        name: displayName,
        city,
        level,
      }));
      printTable(context, rows);
    });
}
