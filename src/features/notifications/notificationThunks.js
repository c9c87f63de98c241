import i18next from 'i18next';
import { getErrorMessage, getPagedItems } from '../../api';
import { showErrorToast } from '../../components';
import { setPendingLink } from '../../store/pendingLinkSlice';
import { selectCurrentUser } from '../../store/sessionSlice';
import { HOUR_MS } from '../../utils/durations';
import { notificationsApi } from './api';
import {
  markNotificationDisplayed,
  markNotificationPressed,
  markPermissionRequested,
  selectHasRequestedPermission,
  selectIsDisplayed,
  selectIsPressed,
} from './notificationsSlice';

// Keeps a sign-in after a long absence from displaying the whole unread inbox.
const MAX_MISSED_AGE_MS = 72 * HOUR_MS;

const { listNotifications, markNotificationsRead, runNotificationAction } =
  notificationsApi.endpoints;

/** Every delivery path ends here, so each id is displayed once. */
export function displayNotification({ id, title, body, link, actions }) {
  return async (dispatch, getState, { services: { localNotifications } }) => {
    if (selectIsDisplayed(getState(), id)) {
      return;
    }
    dispatch(markNotificationDisplayed(id));
    if ((await localNotifications.getPermission()) !== 'granted') {
      return;
    }
    await localNotifications.display({
      id,
      title,
      body,
      channelName: i18next.t('notifications:channelName'),
      data: { link, actions: JSON.stringify(actions) },
      actions: actions.map((action) => ({ id: action.id, title: action.title })),
    });
  };
}

/** Displays what arrived while the app had no socket, oldest first. */
export function displayMissedNotifications() {
  return async (dispatch, getState) => {
    if (!selectCurrentUser(getState())?.hasProfile) {
      return;
    }
    const { data, isSuccess } = await dispatch(
      listNotifications.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (!isSuccess) {
      return;
    }
    const missedNotifications = getPagedItems(data).filter(
      ({ shouldAlert, createdAt }) =>
        shouldAlert && Date.now() - Date.parse(createdAt) < MAX_MISSED_AGE_MS,
    );
    for (const notification of missedNotifications.reverse()) {
      await dispatch(displayNotification(notification));
    }
  };
}

/** Runs the pressed action, if any, and opens the notification's subject. */
export function handleNotificationPress({ id, actionId, data }) {
  return async (dispatch, getState) => {
    // The press that launches the app is reported both as an event and as the initial press.
    if (selectIsPressed(getState(), id) || !selectCurrentUser(getState())) {
      return;
    }
    dispatch(markNotificationPressed(id));
    dispatch(setPendingLink(data.link));
    if (actionId) {
      const action = JSON.parse(data.actions).find((candidate) => candidate.id === actionId);
      const { error } = await dispatch(runNotificationAction.initiate(action, { track: false }));
      if (error) {
        showErrorToast(getErrorMessage(error));
      }
    }
    await dispatch(markNotificationsRead.initiate({ body: { ids: [id] } }, { track: false }));
  };
}

/** Shows the system prompt the first time only. Android cannot tell whether it was shown before. */
export function requestPermissionOnce() {
  return async (dispatch, getState, { services: { localNotifications } }) => {
    if (!selectHasRequestedPermission(getState())) {
      dispatch(markPermissionRequested());
      await localNotifications.requestPermission();
    }
  };
}
