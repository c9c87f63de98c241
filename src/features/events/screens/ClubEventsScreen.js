import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  Segments,
  Skeleton,
} from '../../../components';
import { useListClubEventsInfiniteQuery } from '../api';
import { EventMenuButton } from '../components/EventMenuButton';
import { EventRow } from '../components/EventRow';
import { formatEventStart } from '../eventDates';

const PERIODS = ['upcoming', 'past'];

export function ClubEventsScreen({ route, navigation }) {
  const { t } = useTranslation('events');
  const { clubId } = route.params;
  const [period, setPeriod] = useState('upcoming');
  const eventsQuery = useListClubEventsInfiniteQuery({ id: clubId, period });

  function renderEvent({ item: event }) {
    return (
      <EventRow
        event={event}
        subtitle={`${formatEventStart(event)}\n${t('admin.saveCount', { count: event.saveCount })}`}
        hasChevron={false}
        action={<EventMenuButton key={event.id} event={event} canManage variant="plain" />}
      />
    );
  }

  return (
    <Screen
      title={t('admin.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="map-marker-outline"
          label={t('clubLocation.title')}
          onPress={() => navigation.navigate('ClubLocation', { clubId })}
        />
      }
      subheader={
        <Segments
          label={t('admin.title')}
          options={PERIODS.map((value) => ({ value, label: t(`admin.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
      footer={
        <Button
          label={t('admin.post')}
          icon="plus"
          onPress={() => navigation.push('PostEvent', { clubId })}
        />
      }
    >
      <PagedList
        query={eventsQuery}
        isGrouped
        renderItem={renderEvent}
        skeleton={<Skeleton shape="rows" />}
        empty={
          <EmptyState
            title={t(`admin.${period}.emptyTitle`)}
            message={t(`admin.${period}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
