import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useUpdatePushTokenMutation } from '../../../api';
import { useSocket } from '../../../hooks';
import { useServices } from '../../../services';
import { runBackgroundTasks } from '../../../store/runBackgroundTasks';
import { displayNotification, handleNotificationPress } from '../notificationThunks';

export function NotificationEffects() {
  const { backgroundFetch, localNotifications, pushGateway } = useServices();
  const dispatch = useDispatch();
  const socket = useSocket();
  const [updatePushToken] = useUpdatePushTokenMutation();

  useEffect(
    () => pushGateway.onMessage((notification) => dispatch(displayNotification(notification))),
    [dispatch, pushGateway],
  );

  useEffect(() => {
    async function registerForPush() {
      const pushToken = await pushGateway.register(socket);
      if (pushToken) {
        updatePushToken({ body: { pushToken } });
      }
    }
    if (socket) {
      registerForPush();
    }
  }, [pushGateway, socket, updatePushToken]);

  useEffect(() => {
    backgroundFetch.start(() => dispatch(runBackgroundTasks()));
  }, [backgroundFetch, dispatch]);

  useEffect(() => {
    async function handleLaunchPress() {
      const press = await localNotifications.getInitialPress();
      if (press) {
        dispatch(handleNotificationPress(press));
      }
    }
    handleLaunchPress();
  }, [dispatch, localNotifications]);

  return null;
}
