import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { formatDateTime, formatZoneLabel, joinDetails } from '../../../utils';

function formatOutcome(t, { state, cancellationReason, opponentName }) {
  if (cancellationReason) {
    return t('list.cancelledByClub', { reason: cancellationReason });
  }
  if (state === 'cancelled') {
    return t('list.cancelled');
  }
  return opponentName && t('card.viewMatchWithOpponent', { name: opponentName });
}

export function PastBookingRow({ booking, onOpenMatch }) {
  const { t } = useTranslation('bookings');
  const { start, timeZone } = booking;
  const isCancelled = booking.state === 'cancelled';
  const lines = [joinDetails(booking.clubName, booking.courtName), formatOutcome(t, booking)];
  return (
    <ListRow
      icon={isCancelled ? 'calendar-remove-outline' : 'calendar-check-outline'}
      tone={isCancelled ? 'neutral' : 'accent'}
      title={joinDetails(formatDateTime(start, { timeZone }), formatZoneLabel(start, { timeZone }))}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={booking.matchId ? () => onOpenMatch(booking) : undefined}
    />
  );
}
