import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBookingMutation } from '../../../api';
import {
  Banner,
  Button,
  ListGroup,
  Sheet,
  showSuccessToast,
  TextLink,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { getFirstName } from '../../../utils';
import { BookingRow } from '../../bookings';
import { MemberRow } from './MemberRow';
import { MemberSearch } from './MemberSearch';
import { SlotSummaryRow } from './SlotSummaryRow';

function isLimitError(error) {
  return error?.code === 'BOOKING_LIMIT_REACHED';
}

function MemberConfirmation({ member, court, slot, onBooked }) {
  const { t } = useTranslation('courts');
  const { triggerSuccess } = useHaptics();
  const [createBooking, { error }] = useCreateBookingMutation();
  const name = getFirstName(member);

  async function bookSlot() {
    const body = { courtId: court.id, start: slot.start, memberId: member.id };
    await createBooking({ body }).unwrap();
    triggerSuccess();
    showSuccessToast(t('bookFor.done', { name }));
    onBooked();
  }

  const { submit, isPending } = useSubmit(bookSlot, { onError: isLimitError });

  if (!isLimitError(error)) {
    return (
      <Button label={t('bookings:confirmation.confirm')} isPending={isPending} onPress={submit} />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        title={t('bookFor.limitTitle', { name, limit: error.limit })}
        message={t('bookFor.limitMessage')}
      />
      <ListGroup>
        {error.bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </>
  );
}

export function BookForMemberSheet({ clubId, court, slot, timeZone, onClose }) {
  const { t } = useTranslation('courts');
  const [member, setMember] = useState(null);

  return (
    <Sheet isOpen isTall title={t('bookFor.title')} onClose={onClose}>
      <ListGroup>
        <SlotSummaryRow court={court} period={slot} timeZone={timeZone} />
        {member && (
          <MemberRow
            member={member}
            action={<TextLink label={t('bookFor.change')} onPress={() => setMember(null)} />}
          />
        )}
      </ListGroup>
      {member ? (
        <MemberConfirmation member={member} court={court} slot={slot} onBooked={onClose} />
      ) : (
        <MemberSearch clubId={clubId} onSelectMember={setMember} />
      )}
    </Sheet>
  );
}
