import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, SearchField, Sheet, Skeleton } from '../../../components';
import { useCitySuggestions } from '../useCitySuggestions';
import { CitySuggestions } from './CitySuggestions';

/** Closes on selection. `children` show below the search field until the player types. */
export function CitySearchSheet({ isOpen, onClose, onSelect, title, children }) {
  const { t } = useTranslation('profile');

  function handleSelect(city) {
    onClose();
    onSelect(city);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('city.choose')} isTall>
      <CitySearch onSelect={handleSelect}>{children}</CitySearch>
    </Sheet>
  );
}

function CitySearch({ onSelect, children }) {
  const { t } = useTranslation('profile');
  const [searchText, setSearchText] = useState('');
  const suggestionsQuery = useCitySuggestions(searchText);

  return (
    <>
      <SearchField label={t('city.search')} onSearch={setSearchText} />
      {suggestionsQuery.isUninitialized ? (
        children
      ) : (
        <QueryState
          query={suggestionsQuery}
          isSection
          skeleton={<Skeleton count={3} />}
          isEmpty={({ items }) => items.length === 0}
          empty={
            <EmptyState
              isCompact
              icon="map-marker-question-outline"
              title={t('city.noSuggestions')}
              message={t('city.chooseLargerTown')}
            />
          }
        >
          {({ items }) => <CitySuggestions cities={items} onSelect={onSelect} />}
        </QueryState>
      )}
    </>
  );
}
