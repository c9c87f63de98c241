import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePreviewCourtQuery } from '../../../api';
import { Banner, Card, QueryState, Row, Skeleton, Tag, Text } from '../../../components';

function SlotTimesCard({ slots, openTo, isCourtActive }) {
  const { t } = useTranslation('courts');
  const lastEnd = slots.at(-1).end;
  return (
    <Card>
      <Text variant="rowTitle">{t('preview.slotCount', { count: slots.length })}</Text>
      <Row gap="xs" isWrapping>
        {slots.map(({ start }) => (
          <Tag key={start} tone={isCourtActive ? 'accent' : 'neutral'} label={start} />
        ))}
      </Row>
      {lastEnd !== openTo && (
        <Text variant="caption" color="textMuted">
          {t('preview.endsEarly', { time: lastEnd })}
        </Text>
      )}
    </Card>
  );
}

/** Shows the slots that the court form's values give, and the bookings that they affect. */
export function SlotPreview({ control, clubId, courtId }) {
  const { t } = useTranslation('courts');
  const { openFrom, openTo, slotMinutes, active } = useWatch({ control });
  const previewQuery = usePreviewCourtQuery({
    id: clubId,
    courtId,
    openFrom,
    openTo,
    slotMinutes,
    active,
  });

  return (
    <QueryState isSection query={previewQuery} skeleton={<Skeleton shape="cards" count={1} />}>
      {({ slots, affectedBookingCount }) => (
        <>
          {affectedBookingCount > 0 && (
            <Banner
              tone="warning"
              title={t('preview.affectedTitle', { count: affectedBookingCount })}
              message={t('preview.affectedMessage', { count: affectedBookingCount })}
            />
          )}
          {slots.length > 0 ? (
            <SlotTimesCard slots={slots} openTo={openTo} isCourtActive={active} />
          ) : (
            <Banner tone="error" message={t('preview.noSlots')} />
          )}
        </>
      )}
    </QueryState>
  );
}
