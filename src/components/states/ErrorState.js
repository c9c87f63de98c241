import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api';
import { useIsOffline } from '../../hooks';
import { CourtIllustration } from '../court/CourtIllustration';
import { EmptyState } from './EmptyState';
import { isAccessLost } from './getQueryStatus';

export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  const navigation = useNavigation();
  const retryAction = { label: t('actions.retry'), icon: 'refresh', onPress: () => onRetry() };
  const backAction = { label: t('actions.goBack'), onPress: () => navigation.goBack() };
  const shouldLeaveScreen = isAccessLost(error) && !isCompact && navigation.canGoBack();

  return (
    <EmptyState
      isCompact={isCompact}
      illustration={<CourtIllustration isBallOut />}
      icon={isOffline ? 'wifi-off' : 'alert-circle-outline'}
      tone="neutral"
      title={isOffline ? t('offline.title') : t('errorState.title')}
      message={isOffline ? t('offline.message') : getErrorMessage(error)}
      action={shouldLeaveScreen ? backAction : retryAction}
    />
  );
}
