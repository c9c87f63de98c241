import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { formatDate, joinDetails } from '../../../utils';

export function MatchCaption({ match }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
      {joinDetails(formatDate(match.scheduledAt), match.place, t(`format.${match.format}`))}
    </Text>
  );
}
