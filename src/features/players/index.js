export { useListPlayersInfiniteQuery } from './api';
export { PlayerCard } from './components/PlayerCard';
