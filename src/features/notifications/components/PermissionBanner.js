import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components';
import { useServices } from '../../../services';
import { selectHasRequestedPermission } from '../notificationsSlice';
import { useRequestNotificationPermission } from '../useRequestNotificationPermission';

/** Shown while the system does not let the app display notifications. */
export function PermissionBanner() {
  const { t } = useTranslation('notifications');
  const { localNotifications } = useServices();
  const hasRequestedPermission = useSelector(selectHasRequestedPermission);
  const requestPermission = useRequestNotificationPermission();
  const [isGranted, setIsGranted] = useState(true);

  const refreshPermission = useCallback(async () => {
    setIsGranted((await localNotifications.getPermission()) === 'granted');
  }, [localNotifications]);

  useEffect(() => {
    refreshPermission();
    // The player may come back from the system settings.
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [refreshPermission]);

  async function enableNotifications() {
    await (hasRequestedPermission ? localNotifications.openSettings() : requestPermission());
    await refreshPermission();
  }

  if (isGranted) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('permission.title')}
      message={t('permission.message')}
      actionLabel={t(hasRequestedPermission ? 'permission.openSettings' : 'permission.turnOn')}
      onAction={enableNotifications}
    />
  );
}
