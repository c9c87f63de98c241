import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { requestPermissionOnce } from './notificationThunks';

/** Returns a function to call when the player has a reason to expect a notification. */
export function useRequestNotificationPermission() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(requestPermissionOnce()), [dispatch]);
}
