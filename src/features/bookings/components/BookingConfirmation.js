import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, ChipRow, Column, IconTile, Row, Tag, Text } from '../../../components';
import { createMoment, joinDetails } from '../../../utils';
import { formatCancellationTerms, formatCourt, formatSlotPeriod } from '../bookingText';
import { listFreeSlotsAt } from '../slotTiles';
import { CourtChip } from './CourtChip';

// Below this width the icon would wrap the summary onto four lines.
const MIN_WIDTH_WITH_ICON = 360;

/** Summarizes the selected `slot`. `canChangeCourt` offers the other courts free at its time. */
export function BookingConfirmation({
  slot,
  daySlots,
  canChangeCourt,
  isPending,
  onSelectSlot,
  onConfirm,
}) {
  const { t } = useTranslation('bookings');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { timeZone, myBookings, maxFutureBookings, cancellationCutoffMinutes } = daySlots;
  const sameTimeSlots = listFreeSlotsAt(daySlots.courts, slot.start);
  const cancelUntil = createMoment(slot.start).subtract(cancellationCutoffMinutes, 'minutes');
  const canCancel = cancelUntil.isAfter(Date.now());

  return (
    <>
      {canChangeCourt && sameTimeSlots.length > 1 && (
        <ChipRow role="radiogroup" aria-label={t('confirmation.freeCourts')}>
          {sameTimeSlots.map((otherSlot) => (
            <CourtChip
              key={otherSlot.courtId}
              name={otherSlot.courtName}
              surface={otherSlot.surface}
              isSelected={otherSlot.courtId === slot.courtId}
              onPress={() => onSelectSlot(otherSlot)}
            />
          ))}
        </ChipRow>
      )}
      <Row gap="md" accessible aria-live="polite">
        {windowWidth / fontScale >= MIN_WIDTH_WITH_ICON && <IconTile icon="calendar-check" />}
        <Column gap="none" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="rowTitle">{formatSlotPeriod({ ...slot, timeZone })}</Text>
            <Tag
              tone={myBookings.length < maxFutureBookings ? 'neutral' : 'warning'}
              label={t('confirmation.usage', {
                count: myBookings.length,
                limit: maxFutureBookings,
              })}
            />
          </Row>
          <Text variant="caption" color={canCancel ? 'textMuted' : 'warning'}>
            {joinDetails(
              formatCourt(slot),
              formatCancellationTerms({ start: slot.start, cancelUntil, canCancel, timeZone }),
            )}
          </Text>
        </Column>
      </Row>
      <Button label={t('confirmation.confirm')} isPending={isPending} onPress={onConfirm} />
    </>
  );
}
