import { useDisclosure } from '../../../utils';
import { usePlayerFilters } from '../usePlayerFilters';
import { NearbyPlayers } from './NearbyPlayers';
import { PlayerNameSearch } from './PlayerNameSearch';

export function PlayersSegment() {
  const filters = usePlayerFilters();
  const nameSearch = useDisclosure();

  return nameSearch.isOpen ? (
    <PlayerNameSearch onClose={nameSearch.close} />
  ) : (
    <NearbyPlayers filters={filters} onSearchByName={nameSearch.open} />
  );
}
