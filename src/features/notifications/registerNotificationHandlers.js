import { addListener } from '@reduxjs/toolkit';
import { endSession } from '../../store/sessionSlice';
import { displayMissedNotifications, handleNotificationPress } from './notificationThunks';

/** Registers the handlers that also run with no React tree. Each waits for the stored session. */
export function registerNotificationHandlers({ services, store, persistor, rehydration }) {
  const { backgroundFetch, localNotifications } = services;

  async function handlePress(press) {
    await rehydration;
    await store.dispatch(handleNotificationPress(press));
  }

  async function fetchInbox() {
    await rehydration;
    await store.dispatch(displayMissedNotifications());
    // The system may end the process as soon as the task resolves.
    await persistor.flush();
  }

  localNotifications.onPress(handlePress);
  localNotifications.onBackgroundPress(handlePress);
  backgroundFetch.registerHeadlessTask(fetchInbox);
  store.dispatch(
    addListener({ actionCreator: endSession, effect: () => localNotifications.cancelAll() }),
  );
}
