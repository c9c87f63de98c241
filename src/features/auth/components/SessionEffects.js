import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMeQuery, useUpdateSettingsMutation } from '../../../api';
import { useCurrentUser, useIsOffline } from '../../../hooks';
import { useServices } from '../../../services';

const OFFLINE_POLLING_INTERVAL_MS = 5_000;

/** Keeps the stored user, the server's copy of the language and the crash reporter up to date. */
export function SessionEffects() {
  const { crashReporter } = useServices();
  const { language } = useTranslation().i18n;
  const { id: userId, locale } = useCurrentUser();
  const isOffline = useIsOffline();
  const [updateSettings] = useUpdateSettingsMutation();

  // While offline, the first response to this query ends the offline state.
  useGetMeQuery(undefined, {
    pollingInterval: isOffline ? OFFLINE_POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  // The server writes notifications in the account's locale.
  useEffect(() => {
    if (locale !== language && !isOffline) {
      updateSettings({ body: { locale: language } });
    }
  }, [isOffline, language, locale, updateSettings]);

  useEffect(() => {
    crashReporter.setUserId(userId);
    return () => {
      crashReporter.setUserId(null);
    };
  }, [crashReporter, userId]);

  return null;
}
