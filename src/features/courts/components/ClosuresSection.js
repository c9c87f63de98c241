import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClubQuery, useListClosuresQuery } from '../../../api';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { joinDetails } from '../../../utils';
import { formatClosureCourts, formatClosurePeriod } from '../closureText';
import { ClosureSheet } from './ClosureSheet';

export function ClosuresSection({ clubId, courts }) {
  const { t } = useTranslation('courts');
  const navigation = useNavigation();
  const timeZone = useGetClubQuery({ id: clubId }).data?.timeZone;
  const closuresQuery = useListClosuresQuery({ id: clubId });
  const [openClosure, setOpenClosure] = useState(null);

  return (
    <>
      <SectionHeader
        title={t('closures.title')}
        actionLabel={t('close.title')}
        onAction={() => navigation.navigate('CloseCourts', { clubId })}
      />
      <QueryState
        isSection
        query={closuresQuery}
        skeleton={<Skeleton shape="rows" count={2} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            isCompact
            icon="calendar-lock-outline"
            title={t('closures.emptyTitle')}
            message={t('closures.emptyMessage')}
          />
        }
      >
        {({ items: closures }) => (
          <ListGroup>
            {closures.map((closure) => (
              <ListRow
                key={closure.id}
                icon={closure.repeatUntil ? 'calendar-sync-outline' : 'calendar-lock-outline'}
                tone="warning"
                title={joinDetails(closure.label, closure.repeatUntil && t('closures.weekly'))}
                subtitle={`${formatClosurePeriod(closure, timeZone)}\n${formatClosureCourts(closure, courts)}`}
                onPress={() => setOpenClosure(closure)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {openClosure && (
        <ClosureSheet
          closure={openClosure}
          courts={courts}
          timeZone={timeZone}
          onClose={() => setOpenClosure(null)}
        />
      )}
    </>
  );
}
