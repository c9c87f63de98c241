import { useTranslation } from 'react-i18next';

import { Button, Card, Column, CourtCover, Icon, Row, Tag, Text } from '../../../components';
import { createStyles } from '../../../theme';
import {
  formatDate,
  formatRelativeTime,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
  joinDetails,
} from '../../../utils';
import { formatCancellationTerms } from '../bookingText';
import { useCancelBooking } from '../useCancelBooking';

function getMatchLabelKey({ matchId, opponentName }) {
  if (!matchId) {
    return 'card.findOpponent';
  }
  return opponentName ? 'card.viewMatchWithOpponent' : 'card.viewMatch';
}

/** An upcoming booking of the player. `onOpenMatch(booking)` opens its match or organizes one. */
export function BookingCard({ booking, onOpenMatch, onCancelled }) {
  const styles = useStyles();
  const { t } = useTranslation('bookings');
  const { confirmCancellation, isPending } = useCancelBooking(booking, { onCancelled });
  const { start, end, timeZone } = booking;
  const hasStarted = Date.parse(start) <= Date.now();
  const hasMatchAction = Boolean(booking.matchId) || !hasStarted;

  return (
    <Card hasPadding={false}>
      <CourtCover surface={booking.surface} hasBall style={styles.cover}>
        <Row>
          <Tag
            tone="cover"
            label={joinDetails(
              formatDate(start, { timeZone }),
              hasStarted ? t('card.inProgress') : formatRelativeTime(start),
            )}
          />
        </Row>
        <Text variant="display" color="onCover">
          {formatTimeRange(start, end, { timeZone })}
        </Text>
        <Text color="onCover">
          {joinDetails(booking.clubName, booking.courtName, formatZoneLabel(start, { timeZone }))}
        </Text>
      </CourtCover>
      <Column gap="xs" style={styles.body}>
        <Row style={styles.terms}>
          <Icon name="clock-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" isFlexible>
            {hasStarted
              ? t('card.endsAt', { time: formatTime(end, { timeZone }) })
              : formatCancellationTerms(booking)}
          </Text>
          {booking.canCancel && (
            <Button
              variant="dangerText"
              size="medium"
              label={t('cancel.action')}
              isPending={isPending}
              onPress={confirmCancellation}
              style={styles.cancelButton}
            />
          )}
        </Row>
        {hasMatchAction && (
          <Button
            variant={booking.matchId ? 'secondary' : 'primary'}
            size="medium"
            icon="tennis"
            label={t(getMatchLabelKey(booking), { name: booking.opponentName })}
            onPress={() => onOpenMatch(booking)}
            style={styles.matchButton}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  cover: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { paddingHorizontal: spacing.card, paddingVertical: spacing.xs },
  terms: { minHeight: sizes.touchTarget },
  matchButton: { marginBottom: spacing.card - spacing.xs },
  cancelButton: { marginRight: -spacing.card },
}));
