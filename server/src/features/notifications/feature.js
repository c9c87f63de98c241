import { createNotificationsRouter } from './routes.js';
import {
  deleteOldNotifications,
  deleteUserNotifications,
  deliverNotifications,
  getUnreadCounts,
} from './service.js';

export const notificationsFeature = {
  createRouter: createNotificationsRouter,
  tasks: { deliverNotifications, deleteOldNotifications },
  cronItems: [{ task: 'deleteOldNotifications', match: '23 3 * * *' }],
  deleteUserData: deleteUserNotifications,
  async loadHomeSections(context, { user }) {
    const { total } = await getUnreadCounts(context, { userId: user.id });
    return { unreadNotificationCount: total };
  },
};
