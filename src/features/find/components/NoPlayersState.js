import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { EmptyState, getQueryStatus } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { formatDistance } from '../../../utils';
import { useListPlayersInfiniteQuery } from '../../players';
import { listRadiusOptions } from '../../profile';
import { useInviteFriendAction } from '../useInviteFriendAction';
import { PlayerListSkeleton } from './PlayerList';

// semi_pro is adjacent to both other levels.
const ALL_LEVELS = { level: 'semi_pro', includeAdjacentLevels: true };

/** Offers to widen the search. With nobody of any level in range, it leads with an invitation. */
export function NoPlayersState({ filters }) {
  const { t } = useTranslation('find');
  const { radiusKm } = useCurrentUser();
  const anyPlayerQuery = useListPlayersInfiniteQuery({ ...ALL_LEVELS, km: radiusKm });
  const wideningActions = useWideningActions(filters);
  const inviteAction = useInviteFriendAction();
  const status = getQueryStatus(anyPlayerQuery);

  if (status === 'loading') {
    return <PlayerListSkeleton />;
  }

  const isRangeEmpty = status === 'ready' && getPagedItems(anyPlayerQuery.currentData).length === 0;
  const [action, ...secondaryActions] = isRangeEmpty
    ? [inviteAction, ...wideningActions]
    : [...wideningActions, inviteAction];
  return (
    <EmptyState
      title={t('empty.title')}
      message={isRangeEmpty && t('empty.nobodyInRange', { distance: formatDistance(radiusKm) })}
      action={action}
      secondaryActions={secondaryActions}
    />
  );
}

function useWideningActions({ values, setValues, setDistance, isUpdatingRadius }) {
  const { t } = useTranslation('find');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const widerRadius = listRadiusOptions(user.radiusKm).find(
    ({ value }) => value > values.km && value >= user.radiusKm,
  );
  const actions = [];

  if (values.overlap && user.availability.length === 0) {
    actions.push({
      label: t('empty.addAvailability'),
      onPress: () => navigation.navigate('EditProfile', { step: 'availability' }),
    });
  }
  if (widerRadius) {
    actions.push({
      label: t('empty.widenDistance', { distance: widerRadius.label }),
      isPending: isUpdatingRadius,
      onPress: () => setDistance(widerRadius.value),
    });
  }
  if (!values.includeAdjacentLevels) {
    actions.push({
      label: t('filters.includeAdjacentLevels'),
      onPress: () => setValues({ includeAdjacentLevels: true }),
    });
  }
  if (values.overlap) {
    actions.push({ label: t('empty.anyTime'), onPress: () => setValues({ overlap: false }) });
  }
  return actions;
}
