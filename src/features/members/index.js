export { useListMembersInfiniteQuery } from './api';
