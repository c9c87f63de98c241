import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  EmptyState,
  IconTile,
  ProgressBar,
  QueryState,
  Row,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../hooks';

function PrizeStatus({
  prize: { title, pointsRequired, unlockedAt, claimInstructions, isRetired },
}) {
  const { t } = useTranslation('trophies');
  const { points } = useCurrentUser();

  if (isRetired) {
    return (
      <Text variant="captionStrong" color="textMuted">
        {t('prizes.retired')}
      </Text>
    );
  }
  if (unlockedAt) {
    return (
      <>
        <Divider />
        <Column gap="xs">
          <Text variant="label" color="accent">
            {t('prizes.howToClaim')}
          </Text>
          <Text selectable>{claimInstructions}</Text>
        </Column>
      </>
    );
  }
  return (
    <Column gap="xs">
      <ProgressBar fraction={points / pointsRequired} label={title} />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textMuted">
          {t('prizes.progress', { points, pointsRequired })}
        </Text>
        <Text variant="captionStrong">
          {t('prizes.remaining', { count: Math.max(pointsRequired - points, 0) })}
        </Text>
      </Row>
    </Column>
  );
}

function PrizeCard({ prize }) {
  const isClaimable = prize.claimInstructions !== null;
  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={prize.unlockedAt ? 'gift-open' : 'lock-outline'}
          tone={isClaimable ? 'accent' : 'neutral'}
        />
        <Column gap="none" isFlexible>
          <Text variant="rowTitle">{prize.title}</Text>
          <Text variant="caption" color="textMuted">
            {prize.description}
          </Text>
        </Column>
      </Row>
      <PrizeStatus prize={prize} />
    </Card>
  );
}

export function PrizesSection({ prizesQuery }) {
  const { t } = useTranslation('trophies');

  return (
    <>
      <SectionHeader title={t('prizes.title')} />
      <QueryState
        query={prizesQuery}
        skeleton={<Skeleton shape="cards" count={2} height={110} />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="gift-outline"
            title={t('prizes.emptyTitle')}
            message={t('prizes.emptyMessage')}
            isCompact
          />
        }
        isSection
      >
        {({ items }) => items.map((prize) => <PrizeCard key={prize.id} prize={prize} />)}
      </QueryState>
    </>
  );
}
