import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPagedItems } from '../../../api';
import { Button, EmptyState, ListGroup, QueryState, SearchField } from '../../../components';
import { useListMembersInfiniteQuery } from '../../members';
import { MemberRow } from './MemberRow';

export function MemberSearch({ clubId, onSelectMember }) {
  const { t } = useTranslation('courts');
  const [name, setName] = useState('');
  const membersQuery = useListMembersInfiniteQuery({ clubId, name });

  return (
    <>
      <SearchField label={t('bookFor.search')} onSearch={setName} />
      <QueryState
        isSection
        query={membersQuery}
        isEmpty={(data) => getPagedItems(data).length === 0}
        empty={
          <EmptyState
            isCompact
            icon="account-search-outline"
            title={t('bookFor.noMembersTitle')}
            message={t('bookFor.noMembersMessage')}
          />
        }
      >
        {(data) => (
          <ListGroup>
            {getPagedItems(data).map((member) => (
              <MemberRow key={member.id} member={member} onPress={() => onSelectMember(member)} />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {membersQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('common:actions.showMore')}
          isPending={membersQuery.isFetchingNextPage}
          onPress={() => membersQuery.fetchNextPage()}
        />
      )}
    </>
  );
}
