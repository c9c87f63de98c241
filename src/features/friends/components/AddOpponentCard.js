import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetPlayerQuery } from '../../../api';
import { getQueryStatus } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import { FriendshipCard } from './FriendshipCard';

const STATES_WITH_OFFER = ['accepted', 'played', 'validated'];

function findOpponent({ creator, opponent }, userId) {
  if (creator.id === userId) {
    return opponent;
  }
  return opponent?.id === userId ? creator : null;
}

/** Offers each player of an accepted match to add the other as a friend. */
export function AddOpponentCard({ match }) {
  const opponent = findOpponent(match, useCurrentUser().id);
  const hasOffer = STATES_WITH_OFFER.includes(match.state) && opponent && !opponent.isDeleted;
  const playerQuery = useGetPlayerQuery(hasOffer ? { id: opponent.id } : skipToken);

  if (
    getQueryStatus(playerQuery) !== 'ready' ||
    playerQuery.currentData.friendship === 'accepted'
  ) {
    return null;
  }
  return <FriendshipCard player={playerQuery.currentData} />;
}
