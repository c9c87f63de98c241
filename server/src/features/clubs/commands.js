import { printTable } from '../../operator/printTable.js';
import { listClubsWithAdmins } from './queries.js';

function toTableRow({ id, name, city, memberCount, admins }) {
  const adminLabels = admins.map((admin) => `${admin.displayName} (${admin.id})`);
  return { id, name, city, members: memberCount, admins: adminLabels.join(', ') || 'NO ADMIN' };
}

export function registerClubCommands(program, context) {
  program
    .command('list-clubs')
    .description('list clubs with their member counts and admins')
    .option('--without-admin', 'list only the clubs that have no admin')
    .action(async ({ withoutAdmin }) => {
      const clubs = await listClubsWithAdmins(context.db);
      const listedClubs = withoutAdmin ? clubs.filter((club) => club.admins.length === 0) : clubs;
      printTable(context, listedClubs.map(toTableRow));
    });
}
