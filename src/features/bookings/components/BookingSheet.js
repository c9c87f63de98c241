import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components';
import { useOpenBookingMatch } from '../useOpenBookingMatch';
import { BookingCard } from './BookingCard';

export function BookingSheet({ booking, onClose }) {
  const { t } = useTranslation('bookings');
  const openBookingMatch = useOpenBookingMatch();

  function handleOpenMatch() {
    onClose();
    openBookingMatch(booking);
  }

  return (
    <Sheet isOpen title={t('card.sheetTitle')} onClose={onClose}>
      <BookingCard booking={booking} onOpenMatch={handleOpenMatch} onCancelled={onClose} />
    </Sheet>
  );
}
