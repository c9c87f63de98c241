import { useCurrentUser } from '../../hooks';
import { getFirstName } from '../../utils';
import { orientPlayers, orientSets } from './score';

/** Presents `match` from the side of the signed-in player. */
export function useMatchSides(match) {
  const { id: viewerId } = useCurrentUser();
  const players = orientPlayers(match, viewerId);
  return {
    viewerId,
    players,
    opponentName: getFirstName(players.b),
    isViewerPlaying: players.a.id === viewerId,
    convertSides: (sets) => orientSets(sets, match, viewerId),
  };
}
