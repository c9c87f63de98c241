import { useSocketRoom } from '../../hooks';

/** Subscribes to the club's `slot:update` and `court:update` events while mounted. */
export function useClubUpdates(clubId) {
  useSocketRoom('club', clubId);
}
