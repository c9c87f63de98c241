import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMatchOpponentsQuery } from '../../../api';
import {
  EmptyState,
  ListGroup,
  PlayerRow,
  QueryState,
  SearchField,
  Sheet,
} from '../../../components';

export function OpponentSearchSheet({ onSelect, ...sheetProps }) {
  const { t } = useTranslation('matches');
  return (
    <Sheet title={t('search.title')} isTall {...sheetProps}>
      <OpponentSearch onSelect={onSelect} />
    </Sheet>
  );
}

function OpponentSearch({ onSelect }) {
  const { t } = useTranslation('matches');
  const [name, setName] = useState('');
  const opponentsQuery = useListMatchOpponentsQuery(name ? { name } : {});

  return (
    <>
      <SearchField label={t('search.field')} onSearch={setName} />
      <QueryState
        query={opponentsQuery}
        isSection
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            isCompact
            icon="account-search-outline"
            title={t(name ? 'search.noResultsTitle' : 'search.promptTitle')}
            message={t('search.emptyMessage')}
          />
        }
      >
        {({ items }) => (
          <ListGroup>
            {items.map((player) => (
              <PlayerRow key={player.id} player={player} onPress={() => onSelect(player)} />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
