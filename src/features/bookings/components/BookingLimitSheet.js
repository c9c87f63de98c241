import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, Sheet, Text } from '../../../components';
import { formatSlotPeriod } from '../bookingText';
import { useCancelBooking } from '../useCancelBooking';
import { BookingRow } from './BookingRow';

function CancelBookingButton({ booking, onCancelled }) {
  const { t } = useTranslation('bookings');
  const { confirmCancellation, isPending } = useCancelBooking(booking, { onCancelled });
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('limit.cancelBooking', { period: formatSlotPeriod(booking) })}
      isPending={isPending}
      onPress={confirmCancellation}
    />
  );
}

/** Lists the bookings that fill the limit, and closes when the player cancels one. */
export function BookingLimitSheet({ bookings, onClose }) {
  const { t } = useTranslation('bookings');
  return (
    <Sheet isOpen title={t('limit.title', { limit: bookings.length })} onClose={onClose}>
      <Text color="textMuted">{t('limit.message')}</Text>
      <ListGroup>
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            action={
              booking.canCancel && <CancelBookingButton booking={booking} onCancelled={onClose} />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
