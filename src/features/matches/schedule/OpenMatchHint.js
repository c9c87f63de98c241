import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDistance } from '../../../utils';

export function OpenMatchHint() {
  const { t } = useTranslation('matches');
  const { level, radiusKm } = useCurrentUser();
  return (
    <Text variant="caption" color="textMuted">
      {t('schedule.openHint', {
        level: t(`common:level.${level}`),
        distance: formatDistance(radiusKm),
      })}
    </Text>
  );
}
