import { createFeedRouter } from './routes.js';
import { deleteOldFeedEntries, loadHomeSections } from './service.js';

export const feedFeature = {
  createRouter: createFeedRouter,
  tasks: { deleteOldFeedEntries },
  cronItems: [{ task: 'deleteOldFeedEntries', match: '37 3 * * 1' }],
  loadHomeSections,
};
