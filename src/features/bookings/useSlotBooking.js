import { useState } from 'react';

import { useCreateBookingMutation } from '../../api';
import { useHaptics } from '../../components';
import { useSubmit } from '../../hooks';
import { useRequestNotificationPermission } from '../notifications';

const REFUSAL_CODES_WITH_SHEET = ['SLOT_TAKEN', 'BOOKING_LIMIT_REACHED'];

/** Holds the selected free slot and books it. `refusal` is a problem that has its own sheet. */
export function useSlotBooking({ onBooked }) {
  const [createBooking] = useCreateBookingMutation();
  const { triggerSelection, triggerSuccess } = useHaptics();
  const requestNotificationPermission = useRequestNotificationPermission();
  const [selectedSlot, setSelectedSlot] = useState(null);
  const [refusal, setRefusal] = useState(null);

  function selectSlot(slot) {
    triggerSelection();
    setRefusal(null);
    setSelectedSlot(slot);
  }

  async function bookSelectedSlot() {
    const { courtId, start } = selectedSlot;
    const booking = await createBooking({ body: { courtId, start } }).unwrap();
    triggerSuccess();
    setSelectedSlot(null);
    onBooked(booking);
    requestNotificationPermission();
  }

  function handleError(error) {
    if (!REFUSAL_CODES_WITH_SHEET.includes(error.code)) {
      return false;
    }
    setRefusal(error);
    if (error.code === 'SLOT_TAKEN') {
      setSelectedSlot(null);
    }
    return true;
  }

  const { submit, isPending } = useSubmit(bookSelectedSlot, { onError: handleError });

  return {
    selectedSlot,
    selectSlot,
    clearSelection: () => setSelectedSlot(null),
    confirmBooking: submit,
    isPending,
    refusal,
    dismissRefusal: () => setRefusal(null),
  };
}
