import { useTranslation } from 'react-i18next';
import { useGetEventQuery } from '../../../api';
import {
  Column,
  CoverScreen,
  EmptyState,
  IconButton,
  OfflineBanner,
  Row,
  Screen,
  Tag,
  Text,
} from '../../../components';
import { useOpenTab } from '../../../hooks';
import { useServices } from '../../../services';
import { joinDetails } from '../../../utils';
import { EventActions } from '../components/EventActions';
import { EventDetails } from '../components/EventDetails';
import { EventMenuButton } from '../components/EventMenuButton';
import { PendingScreen } from '../components/PendingScreen';
import { formatCountdown, formatEventStart, isEventOpen } from '../eventDates';
import { EVENT_KINDS } from '../eventKinds';

const MAX_SHORT_TITLE_LENGTH = 36;

/** A long title fills the cover, so it gets smaller type and no ball behind it. */
function hasLongTitle({ title }) {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}

function EventHeading({ event }) {
  const { t } = useTranslation('events');
  const { kind, status, title } = event;
  const timing = status === 'upcoming' ? formatCountdown(event) : t(`status.${status}`);
  return (
    <Column gap="xs" align="flex-start">
      <Tag
        tone="cover"
        icon={EVENT_KINDS[kind].icon}
        label={joinDetails(t(`kind.${kind}`), timing)}
      />
      <Text variant={hasLongTitle(event) ? 'headline' : 'display'} color="onCover" role="heading">
        {title}
      </Text>
    </Column>
  );
}

export function EventDetailScreen({ route }) {
  const { t } = useTranslation('events');
  const { share } = useServices();
  const openTab = useOpenTab();
  const eventQuery = useGetEventQuery({ id: route.params.eventId });
  const event = eventQuery.currentData;

  // A truncated link has a malformed id, which the server answers with 400.
  if ([400, 404].includes(eventQuery.error?.status)) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{
            label: t('empty.showAll'),
            onPress: () => openTab('Find', { segment: 'events' }),
          }}
        />
      </Screen>
    );
  }
  if (!event) {
    return <PendingScreen title={t('detail.title')} query={eventQuery} />;
  }

  function shareEvent() {
    const summary = joinDetails(event.title, formatEventStart(event), event.clubName);
    return share.shareMessage({ title: event.title, message: `${summary}\n${event.shareUrl}` });
  }

  return (
    <CoverScreen
      title={event.title}
      surface={EVENT_KINDS[event.kind].surface}
      hasBall={!hasLongTitle(event)}
      coverContent={<EventHeading event={event} />}
      headerRight={
        <Row>
          <IconButton icon="share-variant" label={t('common:actions.share')} onPress={shareEvent} />
          <EventMenuButton event={event} canManage={event.canManage} />
        </Row>
      }
      footer={(isEventOpen(event) || event.isSaved) && <EventActions event={event} />}
      onRefresh={eventQuery.refetch}
    >
      <OfflineBanner query={eventQuery} />
      <EventDetails event={event} />
    </CoverScreen>
  );
}
