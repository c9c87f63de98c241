import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { formatTime } from '../../../utils';

export function ClashWarning({ clash }) {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message={t('clash.message', { time: formatTime(clash.scheduledAt) })}
      actionLabel={t('clash.view')}
      onAction={() => navigation.push('MatchDetail', { matchId: clash.matchId })}
    />
  );
}
