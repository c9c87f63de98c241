import { useTranslation } from 'react-i18next';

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

export function SlotPreview({ previewQuery, ...cardProps }) {
  const { t } = useTranslation('courts');
  return (
    <QueryState
      isSection
      query={previewQuery}
      skeleton={<Skeleton shape="cards" count={1} />}
      isEmpty={({ slots }) => slots.length === 0}
      empty={<Banner tone="error" message={t('preview.noSlots')} />}
    >
      {({ slots }) => <SlotTimesCard slots={slots} {...cardProps} />}
    </QueryState>
  );
}
