import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components';

const TONES_BY_STATUS = { running: 'success', ended: 'neutral', cancelled: 'error' };

export function EventStatusTag({ status }) {
  const { t } = useTranslation('events');
  return status === 'upcoming' ? null : (
    <Tag label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />
  );
}
