import { useTranslation } from 'react-i18next';
import { getPagedItems, useUnblockPlayerMutation } from '../../../api';
import {
  ConfirmedButton,
  EmptyState,
  PagedList,
  PlayerRow,
  Screen,
  showSuccessToast,
  Text,
} from '../../../components';
import { formatShortDate, getFirstName } from '../../../utils';
import { useListBlockedPlayersInfiniteQuery } from '../api';

function BlockedPlayerRow({ player }) {
  const { t } = useTranslation('safety');
  const [unblockPlayer] = useUnblockPlayerMutation();
  const name = getFirstName(player);

  async function submitUnblock() {
    await unblockPlayer({ userId: player.id }).unwrap();
    showSuccessToast(t('unblock.success', { name }));
  }

  return (
    <PlayerRow
      player={player}
      subtitle={t('blocked.since', { date: formatShortDate(player.blockedAt, { isInline: true }) })}
      action={
        <ConfirmedButton
          key={player.id}
          label={t('unblock.label')}
          aria-label={t('unblock.namedLabel', { name: player.displayName })}
          variant="secondary"
          size="medium"
          confirmation={{
            title: t('unblock.title', { name }),
            message: t('unblock.message'),
            isDestructive: false,
          }}
          onConfirm={submitUnblock}
        />
      }
    />
  );
}

const renderPlayer = ({ item }) => <BlockedPlayerRow player={item} />;

export function BlockedPlayersScreen() {
  const { t } = useTranslation('safety');
  const playersQuery = useListBlockedPlayersInfiniteQuery();
  const hasPlayers = getPagedItems(playersQuery.data).length > 0;

  return (
    <Screen title={t('blocked.title')} isScrollable={false}>
      <PagedList
        query={playersQuery}
        renderItem={renderPlayer}
        isGrouped
        header={hasPlayers && <Text color="textMuted">{t('blocked.explanation')}</Text>}
        empty={<EmptyState title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />}
      />
    </Screen>
  );
}
