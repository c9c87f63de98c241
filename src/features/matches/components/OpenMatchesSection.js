import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { AvatarStack, ListGroup, ListRow } from '../../../components';
import { formatDateTime } from '../../../utils';
import { useListOpenMatchesInfiniteQuery } from '../api';

const MAX_AVATAR_COUNT = 3;

function listDistinctCreators(matches) {
  return [...new Map(matches.map(({ creator }) => [creator.id, creator])).values()];
}

/** One row that leads to the open matches near the user. Renders nothing when there are none. */
export function OpenMatchesSection() {
  const { t } = useTranslation('matches');
  const navigation = useNavigation();
  const { data, hasNextPage } = useListOpenMatchesInfiniteQuery();
  const matches = getPagedItems(data);
  if (matches.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        leading={<AvatarStack players={listDistinctCreators(matches).slice(0, MAX_AVATAR_COUNT)} />}
        title={t(hasNextPage ? 'open.countAbove' : 'open.count', { count: matches.length })}
        subtitle={t('open.next', {
          when: formatDateTime(matches[0].scheduledAt, { isInline: true }),
        })}
        onPress={() => navigation.navigate('OpenMatches')}
      />
    </ListGroup>
  );
}
