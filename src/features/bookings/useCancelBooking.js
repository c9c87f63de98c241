import { useTranslation } from 'react-i18next';

import { useCancelBookingMutation } from '../../api';
import { showSuccessToast, useConfirmedSubmit } from '../../components';
import { joinDetails } from '../../utils';
import { formatSlotPeriod } from './bookingText';

function getConsequenceKey({ matchId, opponentName }) {
  if (!matchId) {
    return 'cancel.freesSlot';
  }
  return opponentName ? 'cancel.clearsMatchWithOpponent' : 'cancel.clearsMatch';
}

/** Cancels the player's own `booking` after a confirmation that states what it does to a match. */
export function useCancelBooking(booking, { onCancelled } = {}) {
  const { t } = useTranslation('bookings');
  const [cancelBooking] = useCancelBookingMutation();

  function buildConfirmation() {
    const summary = joinDetails(booking.courtName, formatSlotPeriod(booking));
    const consequence = t(getConsequenceKey(booking), { name: booking.opponentName });
    return {
      title: t('cancel.title'),
      message: `${summary}\n${consequence}`,
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    };
  }

  const { submit, isPending } = useConfirmedSubmit(buildConfirmation, async () => {
    await cancelBooking({ id: booking.id, body: {} }).unwrap();
    showSuccessToast(t('cancel.done'));
    onCancelled?.();
  });

  return { confirmCancellation: submit, isPending };
}
