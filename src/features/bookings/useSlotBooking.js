import { useState } from 'react';

import { useCreateBookingMutation } from '../../api';
import { useHaptics } from '../../components';
import { useSubmit } from '../../hooks';
import { useRequestNotificationPermission } from '../notifications';

const REFUSAL_CODES_WITH_SHEET = ['SLOT_TAKEN', 'BOOKING_LIMIT_REACHED'];
const UNAVAILABLE_SLOT_CODES = [
  'SLOT_TAKEN',
  'SLOT_STARTED',
  'INVALID_SLOT',
  'COURT_CLOSED',
  'COURT_DISABLED',
];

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
    if (UNAVAILABLE_SLOT_CODES.includes(error.code)) {
      setSelectedSlot(null);
    }
    const hasSheet = REFUSAL_CODES_WITH_SHEET.includes(error.code);
    if (hasSheet) {
      setRefusal(error);
    }
    return hasSheet;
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
