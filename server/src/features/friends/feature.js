import { friendNotificationTypes } from './notificationTypes.js';
import { createFriendsRouter } from './routes.js';
import { deleteOldClosedFriendRequests, deleteUserFriendData } from './service.js';

export const friendsFeature = {
  createRouter: createFriendsRouter,
  tasks: { deleteOldClosedFriendRequests },
  cronItems: [{ task: 'deleteOldClosedFriendRequests', match: '31 3 * * *' }],
  notificationTypes: friendNotificationTypes,
  deleteUserData: deleteUserFriendData,
};
