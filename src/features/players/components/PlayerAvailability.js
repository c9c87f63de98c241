import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader } from '../../../components';
import { getFirstName } from '../../../utils';
import { AvailabilityList } from '../../profile';

export function PlayerAvailability({ player, isCurrentUser }) {
  const { t } = useTranslation('players');
  return (
    <>
      {!isCurrentUser && player.sharedBlocks.length > 0 && (
        <>
          <SectionHeader title={t('sharedTimes')} />
          <AvailabilityList blocks={player.sharedBlocks} tone="accent" />
        </>
      )}
      <SectionHeader title={t('availability', { name: getFirstName(player) })} />
      {player.availability.length > 0 ? (
        <AvailabilityList blocks={player.availability} />
      ) : (
        <EmptyState
          isCompact
          icon="clock-outline"
          title={t('noAvailabilityTitle')}
          message={!isCurrentUser && t('noAvailabilityMessage')}
        />
      )}
    </>
  );
}
