import { useTranslation } from 'react-i18next';
import { Card, Column, CourtCover, DateTile, Row, Tag, Text } from '../../../components';
import { createStyles } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils';
import { formatShortSchedule } from '../eventDates';
import { EVENT_KINDS } from '../eventKinds';
import { EventStatusTag } from './EventStatusTag';

// Players are located at their city's centre, so a shorter distance only means "in this city".
const MIN_DISPLAYED_DISTANCE_KM = 1;

/** @param {{ event: import('../../../api/apiTypes').EventSummary, onPress?: () => void }} props */
export function EventCard({ event, onPress }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const hasDistance = event.distanceKm >= MIN_DISPLAYED_DISTANCE_KM;

  return (
    <Card hasPadding={false} onPress={onPress}>
      <CourtCover
        surface={EVENT_KINDS[event.kind].surface}
        hasBall
        ballStyle={styles.ball}
        style={styles.cover}
      >
        <Row align="flex-start">
          <DateTile date={event.startsAt} timeZone={event.timeZone} />
          <Row gap="xs" justify="flex-end" isWrapping isFlexible>
            <EventStatusTag status={event.status} />
            {event.isSaved && event.status === 'upcoming' && (
              <Tag label={t('detail.saved')} icon="bookmark" tone="cover" />
            )}
            <Tag label={t(`kind.${event.kind}`)} tone="cover" />
          </Row>
        </Row>
      </CourtCover>
      <Row style={styles.body}>
        <Column gap="none" isFlexible>
          <Text
            variant="rowTitle"
            numberOfLines={2}
            style={event.status === 'cancelled' && styles.cancelledTitle}
          >
            {event.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(formatShortSchedule(event), event.clubName)}
          </Text>
        </Column>
        <Tag
          icon="map-marker"
          label={hasDistance ? formatDistance(event.distanceKm) : event.city}
          style={styles.distance}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { borderRadius: 0, padding: spacing.card, justifyContent: 'flex-start' },
  ball: { top: 54, right: 48 },
  body: { padding: spacing.card },
  cancelledTitle: { textDecorationLine: 'line-through' },
  distance: { alignSelf: 'center', maxWidth: '40%' },
}));
