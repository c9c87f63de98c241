import { createRankingRouter } from './routes.js';
import { getPlayerRank } from './service.js';

async function loadHomeSections(context, { user }) {
  return { rank: await getPlayerRank(context, { player: user, viewer: user }) };
}

export const rankingFeature = { createRouter: createRankingRouter, loadHomeSections };
