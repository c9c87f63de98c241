export { useListClubsInfiniteQuery } from './api';
export { ClubCover } from './components/ClubCover';
