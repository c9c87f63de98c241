import { runInTransaction } from '../../src/database/transaction.js';
import { addMilliseconds, DAY_MS } from '../../src/utils/dates.js';
import { seedBookings } from './bookings.js';
import { seedClubs } from './clubs.js';
import { seedComments } from './comments.js';
import { seedEvents } from './events.js';
import { seedMatches } from './matches.js';
import { seedPlayers } from './players.js';
import { seedResults } from './results.js';
import { seedSocialGraph } from './socialGraph.js';

const UNREAD_PERIOD_MS = 2 * DAY_MS;

// The history's notifications were delivered when it happened, and the older ones have been read.
async function backdateNotifications({ db, clock }) {
  await db('notifications').update({ deliveredAt: db.ref('createdAt') });
  await db('notifications')
    .where('createdAt', '<', addMilliseconds(clock.now(), -UNREAD_PERIOD_MS))
    .update({ readAt: db.ref('createdAt') });
}

// Each step receives what the earlier steps returned.
const SEED_STEPS = [
  seedPlayers,
  seedSocialGraph,
  seedClubs,
  seedBookings,
  seedEvents,
  seedResults,
  seedMatches,
  seedComments,
  backdateNotifications,
];

/** Fills a database that has no users, in one transaction. */
export function seedDemoDataOnce(context) {
  return runInTransaction(context, async (context) => {
    if (await context.db('users').first('id')) {
      return;
    }
    context.logger.info('Seeding demo data');
    const demo = {};
    for (const runStep of SEED_STEPS) {
      Object.assign(demo, await runStep(context, demo));
    }
  });
}
