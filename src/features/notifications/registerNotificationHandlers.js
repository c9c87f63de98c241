import { addListener } from '@reduxjs/toolkit';
import { runBackgroundTasks } from '../../store/runBackgroundTasks';
import { endSession } from '../../store/sessionSlice';
import { handleNotificationPress } from './notificationThunks';

/** Registers the handlers that also run with no React tree. Each waits for the stored session. */
export function registerNotificationHandlers({ services, store, persistor, rehydration }) {
  const { backgroundFetch, localNotifications } = services;

  async function handlePress(press) {
    await rehydration;
    await store.dispatch(handleNotificationPress(press));
  }

  async function runHeadlessTask() {
    await rehydration;
    await store.dispatch(runBackgroundTasks());
    // The system may end the process as soon as the task resolves.
    await persistor.flush();
  }

  localNotifications.onPress(handlePress);
  localNotifications.onBackgroundPress(handlePress);
  backgroundFetch.registerHeadlessTask(runHeadlessTask);
  store.dispatch(
    addListener({ actionCreator: endSession, effect: () => localNotifications.cancelAll() }),
  );
}
