import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems, useAddMembersMutation } from '../../../api';
import {
  ActionTile,
  Button,
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SearchField,
  SectionLabel,
  showSuccessToast,
  useDiscardGuard,
  useHaptics,
} from '../../../components';
import { useSubmit } from '../../../hooks';
import { useListMemberCandidatesInfiniteQuery } from '../api';
import { CandidateRow } from '../components/CandidateRow';

const MIN_SEARCH_LENGTH = 2;

const OTHER_METHODS = [
  { routeName: 'ClubQr', icon: 'qrcode', labelKey: 'qr.title' },
  { routeName: 'InviteMember', icon: 'account-arrow-right', labelKey: 'invite.title' },
  { routeName: 'ImportMembers', icon: 'file-table-outline', labelKey: 'import.title' },
];

export function RegisterMembersScreen({ route, navigation }) {
  const { clubId } = route.params;
  const { t } = useTranslation('members');
  const { triggerSelection, triggerSuccess } = useHaptics();
  const [name, setName] = useState('');
  const [selectedPlayers, setSelectedPlayers] = useState([]);
  const isSearching = name.length >= MIN_SEARCH_LENGTH;
  const candidatesQuery = useListMemberCandidatesInfiniteQuery(
    { clubId, name },
    { skip: !isSearching },
  );
  const candidateCount = getPagedItems(candidatesQuery.currentData).length;
  const [addMembers] = useAddMembersMutation();
  useDiscardGuard(selectedPlayers.length > 0);

  const { submit, isPending } = useSubmit(async () => {
    const userIds = selectedPlayers.map((player) => player.id);
    const { addedCount } = await addMembers({ id: clubId, body: { userIds } }).unwrap();
    triggerSuccess();
    showSuccessToast(t('register.added', { count: addedCount }));
    setSelectedPlayers([]);
  });

  function isSelected(player) {
    return selectedPlayers.some(({ id }) => id === player.id);
  }

  function togglePlayer(player) {
    triggerSelection();
    const otherPlayers = selectedPlayers.filter(({ id }) => id !== player.id);
    setSelectedPlayers(isSelected(player) ? otherPlayers : [player, ...otherPlayers]);
  }

  function renderCandidate({ item }) {
    return <CandidateRow player={item} isSelected={isSelected(item)} onToggle={togglePlayer} />;
  }

  const searchPrompt = (
    <EmptyState title={t('register.promptTitle')} message={t('register.promptMessage')} />
  );

  return (
    <Screen
      title={t('register.title')}
      isScrollable={false}
      footer={
        selectedPlayers.length > 0 && (
          <>
            <ChipRow>
              {selectedPlayers.map((player) => (
                <Chip
                  key={player.id}
                  icon="close"
                  label={player.displayName}
                  aria-label={t('register.deselect', { name: player.displayName })}
                  onPress={() => togglePlayer(player)}
                />
              ))}
            </ChipRow>
            <Button
              label={t('register.add', { count: selectedPlayers.length })}
              isPending={isPending}
              onPress={submit}
            />
          </>
        )
      }
    >
      <PagedList
        query={candidatesQuery}
        isGrouped
        // A refresh control that came with the first search would remount the search field.
        refreshControl={undefined}
        renderItem={renderCandidate}
        header={
          <>
            <Row align="stretch">
              {OTHER_METHODS.map(({ routeName, icon, labelKey }) => (
                <ActionTile
                  key={routeName}
                  icon={icon}
                  label={t(labelKey)}
                  onPress={() => navigation.navigate(routeName, { clubId })}
                />
              ))}
            </Row>
            <SearchField label={t('register.search')} onSearch={setName} maxLength={120} />
            {candidateCount > 0 && (
              <SectionLabel
                title={
                  candidatesQuery.hasNextPage
                    ? t('register.nearestFirst')
                    : t('register.resultCount', { count: candidateCount })
                }
              />
            )}
          </>
        }
        skeleton={isSearching ? undefined : searchPrompt}
        empty={
          <EmptyState
            title={t('register.emptyTitle')}
            message={t('register.emptyMessage')}
            action={{
              label: t('register.inviteInstead'),
              onPress: () => navigation.navigate('InviteMember', { clubId, name }),
            }}
          />
        }
      />
    </Screen>
  );
}
