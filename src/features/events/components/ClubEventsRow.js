import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api';
import { ListRow } from '../../../components';
import { formatShortDate } from '../../../utils';
import { useListClubEventsInfiniteQuery } from '../api';
import { isEventOpen } from '../eventDates';

/** The admin dashboard's link to the club's events. */
export function ClubEventsRow({ clubId }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { data } = useListClubEventsInfiniteQuery({ id: clubId, period: 'upcoming' });
  const nextEvent = getPagedItems(data).find(isEventOpen);
  const subtitle = nextEvent
    ? t('admin.next', {
        title: nextEvent.title,
        date: formatShortDate(nextEvent.startsAt, { timeZone: nextEvent.timeZone }),
      })
    : t('admin.prompt');

  return (
    <ListRow
      icon="bullhorn"
      title={t('admin.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('ClubEvents', { clubId })}
    />
  );
}
