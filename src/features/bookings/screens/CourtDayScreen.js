import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDaySlotsQuery } from '../../../api';
import { EmptyState, IconButton, QueryState, Screen, Skeleton } from '../../../components';
import { createMoment, getDayKey } from '../../../utils';
import { openMapsApp } from '../../events';
import { BookingConfirmation } from '../components/BookingConfirmation';
import { BookingLimitSheet } from '../components/BookingLimitSheet';
import { BookingSheet } from '../components/BookingSheet';
import { ClubDateStrip } from '../components/ClubDateStrip';
import { CourtFilter } from '../components/CourtFilter';
import { SlotGrid } from '../components/SlotGrid';
import { SlotTakenSheet } from '../components/SlotTakenSheet';
import { isSameSlot } from '../slotTiles';
import { useClubDay } from '../useClubDay';
import { useClubUpdates } from '../useClubUpdates';
import { useSlotBooking } from '../useSlotBooking';

export function CourtDayScreen({ route }) {
  const { t } = useTranslation('bookings');
  const { clubId } = route.params;
  const { club, today, day, selectDay } = useClubDay(clubId);
  const slotsQuery = useGetDaySlotsQuery({ id: clubId, day });
  const [courtId, setCourtId] = useState(route.params.courtId);
  const [openBooking, setOpenBooking] = useState(null);
  const {
    selectedSlot,
    selectSlot,
    clearSelection,
    confirmBooking,
    isPending,
    refusal,
    dismissRefusal,
  } = useSlotBooking({ onBooked: setOpenBooking });
  useClubUpdates(clubId);

  // Unlike `currentData`, `data` keeps the previous day's courts on screen while a day loads.
  const { courts = [], myBookings = [], lastBookableDay, timeZone } = slotsQuery.data ?? {};
  const court = courts.length === 1 ? courts[0] : courts.find(({ id }) => id === courtId);
  // A request that timed out may still have booked the slot.
  const isSelectedSlotMine = myBookings.some((booking) => isSameSlot(booking, selectedSlot));

  function handleDayChange(nextDay) {
    clearSelection();
    selectDay(nextDay);
  }

  function handleCourtChange(nextCourtId) {
    clearSelection();
    setCourtId(nextCourtId);
  }

  function handleAlternativeSelect(slot) {
    if (court) {
      setCourtId(slot.courtId);
    }
    selectSlot(slot);
  }

  return (
    <Screen
      title={club?.name ?? t('day.title')}
      headerRight={
        club && (
          <IconButton
            icon="map-outline"
            label={t('day.openMap')}
            onPress={() => openMapsApp({ lat: club.lat, lon: club.lon, label: club.name })}
          />
        )
      }
      subheader={
        <>
          <ClubDateStrip
            firstDay={today}
            lastBookableDay={lastBookableDay}
            value={day}
            onChange={handleDayChange}
          />
          <CourtFilter courts={courts} value={court?.id} onChange={handleCourtChange} />
        </>
      }
      footer={
        selectedSlot &&
        !isSelectedSlotMine && (
          <BookingConfirmation
            slot={selectedSlot}
            daySlots={slotsQuery.data}
            canChangeCourt={!court}
            isPending={isPending}
            onSelectSlot={selectSlot}
            onConfirm={confirmBooking}
          />
        )
      }
      onRefresh={slotsQuery.refetch}
    >
      <QueryState
        query={slotsQuery}
        skeleton={<Skeleton shape="tiles" count={15} />}
        isEmpty={() => courts.length === 0}
        empty={<EmptyState title={t('courts.emptyTitle')} message={t('courts.emptyMessage')} />}
      >
        {(daySlots) => (
          <SlotGrid
            daySlots={daySlots}
            court={court}
            selectedSlot={selectedSlot}
            onSelectSlot={selectSlot}
            onOpenBooking={setOpenBooking}
            onShowNextDay={() => handleDayChange(getDayKey(createMoment(day).add(1, 'day')))}
          />
        )}
      </QueryState>
      {openBooking && <BookingSheet booking={openBooking} onClose={() => setOpenBooking(null)} />}
      {refusal?.code === 'SLOT_TAKEN' && (
        <SlotTakenSheet
          alternatives={refusal.alternatives}
          timeZone={timeZone}
          onSelectSlot={handleAlternativeSelect}
          onClose={dismissRefusal}
        />
      )}
      {refusal?.code === 'BOOKING_LIMIT_REACHED' && (
        <BookingLimitSheet bookings={refusal.bookings} onClose={dismissRefusal} />
      )}
    </Screen>
  );
}
