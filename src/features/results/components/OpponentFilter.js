import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPagedItems } from '../../../api';
import { Chip, ChipRow, Column, SearchField, Text } from '../../../components';
import { getPlayerName } from '../../../utils';
import { useListOpponentsInfiniteQuery } from '../api';

/**
 * Chips for the most frequent opponents, and a name search for the others. `selectedOpponent`
 * replaces the chips, because its own may be off screen or beyond the first page.
 */
export function OpponentFilter({ opponentId, selectedOpponent, onChange }) {
  const { t } = useTranslation('results');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [name, setName] = useState('');
  const { data, isFetching } = useListOpponentsInfiniteQuery({ name: name || undefined });
  const opponents =
    selectedOpponent && !isSearchOpen
      ? [selectedOpponent]
      : getPagedItems(data).map(({ player }) => player);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setName('');
  }

  if (opponents.length === 0 && !isSearchOpen) {
    return null;
  }
  return (
    <Column gap="sm">
      {isSearchOpen && <SearchField label={t('grid.search')} onSearch={setName} autoFocus />}
      <ChipRow>
        <Chip
          label={t(isSearchOpen ? 'grid.closeSearch' : 'grid.search')}
          icon={isSearchOpen ? 'close' : 'magnify'}
          isIconOnly
          onPress={toggleSearch}
        />
        <Chip
          label={t('grid.allOpponents')}
          role="radio"
          isSelected={!opponentId}
          onPress={() => onChange(undefined)}
        />
        {opponents.map((player) => (
          <Chip
            key={player.id}
            label={getPlayerName(player)}
            role="radio"
            isSelected={player.id === opponentId}
            onPress={() => onChange(player.id)}
          />
        ))}
      </ChipRow>
      {opponents.length === 0 && !isFetching && (
        <Text variant="caption" color="textMuted">
          {t('grid.noOpponentFound')}
        </Text>
      )}
    </Column>
  );
}
