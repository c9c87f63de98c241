import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useCancelBookingMutation } from '../../../api';
import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  Sheet,
  showSuccessToast,
  TextField,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { createTextSchema } from '../../../utils';
import { SlotSummaryRow } from './SlotSummaryRow';

const REASON_MAX_LENGTH = 300;

const cancellationSchema = yup.object({
  reason: createTextSchema({ maxLength: REASON_MAX_LENGTH, isRequired: true }),
});

function CancellationForm({ booking, onCancelled }) {
  const { t } = useTranslation('courts');
  const [cancelBooking] = useCancelBookingMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: yupResolver(cancellationSchema),
  });
  const { submit, isPending } = useSubmit(async (body) => {
    await cancelBooking({ id: booking.id, body }).unwrap();
    showSuccessToast(t('bookings:cancel.done'));
    onCancelled();
  });

  return (
    <>
      <TextField
        control={control}
        name="reason"
        label={t('memberBooking.reason')}
        hint={t('memberBooking.reasonHint')}
        maxLength={REASON_MAX_LENGTH}
        returnKeyType="done"
      />
      <Button
        variant="danger"
        label={t('bookings:cancel.action')}
        isPending={isPending}
        onPress={handleSubmit(submit)}
      />
    </>
  );
}

/** Shows an admin who holds `booking`, and cancels it with a reason until it ends. */
export function MemberBookingSheet({ court, booking, timeZone, onClose }) {
  const { t } = useTranslation('courts');
  const member = { id: booking.userId, displayName: booking.memberName };
  return (
    <Sheet isOpen title={t('memberBooking.title')} onClose={onClose}>
      <ListGroup>
        <ListRow leading={<Avatar player={member} />} title={member.displayName} />
        <SlotSummaryRow court={court} period={booking} timeZone={timeZone} />
      </ListGroup>
      {Date.parse(booking.end) > Date.now() && (
        <CancellationForm booking={booking} onCancelled={onClose} />
      )}
    </Sheet>
  );
}
