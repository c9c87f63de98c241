import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { EmptyState, ListGroup, QueryState, SectionHeader, Skeleton } from '../../../components';
import { useListBookingsInfiniteQuery } from '../api';
import { BookingRow } from './BookingRow';
import { BookingSheet } from './BookingSheet';

const MAX_ROW_COUNT = 3;

export function MyBookingsSection() {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const bookingsQuery = useListBookingsInfiniteQuery({ tab: 'upcoming' });
  const [openBookingId, setOpenBookingId] = useState(null);
  const bookings = getPagedItems(bookingsQuery.data).slice(0, MAX_ROW_COUNT);
  const openBooking = bookings.find((booking) => booking.id === openBookingId);

  return (
    <>
      <SectionHeader
        title={t('list.title')}
        actionLabel={t('common:actions.seeAll')}
        onAction={() => navigation.navigate('MyBookings')}
      />
      <QueryState
        isSection
        query={bookingsQuery}
        skeleton={<Skeleton shape="cards" count={1} height={82} />}
        isEmpty={() => bookings.length === 0}
        empty={
          <EmptyState
            isCompact
            icon="calendar-check-outline"
            title={t('list.empty.upcoming.title')}
            message={t('list.empty.upcoming.message')}
          />
        }
      >
        {() => (
          <ListGroup>
            {bookings.map((booking) => (
              <BookingRow
                key={booking.id}
                booking={booking}
                onPress={() => setOpenBookingId(booking.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {openBooking && <BookingSheet booking={openBooking} onClose={() => setOpenBookingId(null)} />}
    </>
  );
}
