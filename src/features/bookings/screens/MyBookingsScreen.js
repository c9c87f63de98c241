import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, Segments, Skeleton } from '../../../components';
import { useOpenTab } from '../../../hooks';
import { useListBookingsInfiniteQuery } from '../api';
import { BookingCard } from '../components/BookingCard';
import { PastBookingRow } from '../components/PastBookingRow';
import { useOpenBookingMatch } from '../useOpenBookingMatch';

const TABS = ['upcoming', 'past'];

export function MyBookingsScreen({ route, navigation }) {
  const { t } = useTranslation('bookings');
  const openTab = useOpenTab();
  const openBookingMatch = useOpenBookingMatch();
  const tab = route.params?.tab === 'past' ? 'past' : 'upcoming';
  const bookingsQuery = useListBookingsInfiniteQuery({ tab });
  const BookingItem = tab === 'past' ? PastBookingRow : BookingCard;

  return (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      subheader={
        <Segments
          label={t('list.title')}
          options={TABS.map((value) => ({ value, label: t(`list.tabs.${value}`) }))}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      }
    >
      <PagedList
        key={tab}
        query={bookingsQuery}
        isGrouped={tab === 'past'}
        skeleton={<Skeleton shape={tab === 'past' ? 'rows' : 'covers'} />}
        renderItem={({ item }) => <BookingItem booking={item} onOpenMatch={openBookingMatch} />}
        empty={
          <EmptyState
            title={t(`list.empty.${tab}.title`)}
            message={t(`list.empty.${tab}.message`)}
            action={{ label: t('list.empty.action'), onPress: () => openTab('Clubs') }}
          />
        }
      />
    </Screen>
  );
}
