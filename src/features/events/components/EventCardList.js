import { useNavigation } from '@react-navigation/native';
import { PagedList, SectionLabel, Skeleton } from '../../../components';
import { insertDateHeadings } from '../eventDates';
import { EventCard } from './EventCard';

function getRowType(row) {
  return row.heading ? 'heading' : 'event';
}

/** A PagedList of event cards under date headings. */
export function EventCardList(listProps) {
  const navigation = useNavigation();

  function renderRow({ item }) {
    return item.heading ? (
      <SectionLabel title={item.heading} />
    ) : (
      <EventCard
        event={item}
        onPress={() => navigation.push('EventDetail', { eventId: item.id })}
      />
    );
  }

  return (
    <PagedList
      buildRows={insertDateHeadings}
      getItemType={getRowType}
      renderItem={renderRow}
      skeleton={<Skeleton shape="covers" />}
      {...listProps}
    />
  );
}
