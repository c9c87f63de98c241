import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useListPlayerTrophiesQuery, useMarkTrophiesSeenMutation } from '../../api';
import { useCurrentUser } from '../../hooks';
import { addCelebratedTrophy, selectCelebratedTrophyCodes } from './celebratedTrophiesSlice';

/**
 * Returns the new trophy to celebrate, one at a time. The server's `isNew` makes that happen once
 * across devices; the persisted codes do so while this device's cached list is out of date.
 */
export function useNewTrophy() {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const celebratedCodes = useSelector(selectCelebratedTrophyCodes);
  const { data, fulfilledTimeStamp } = useListPlayerTrophiesQuery({ id: user.id });
  const [markTrophiesSeen] = useMarkTrophiesSeenMutation();
  const [trophy, setTrophy] = useState(null);
  const nextTrophy = data?.items.find(
    ({ code, isNew }) => isNew && !celebratedCodes.includes(code),
  );

  // fulfilledTimeStamp changes with the refetch that follows a return to the foreground.
  useEffect(() => {
    if (!trophy && nextTrophy && AppState.currentState !== 'background') {
      setTrophy(nextTrophy);
      dispatch(addCelebratedTrophy(nextTrophy.code));
      markTrophiesSeen({ body: { codes: [nextTrophy.code] } });
    }
  }, [trophy, nextTrophy, fulfilledTimeStamp, dispatch, markTrophiesSeen]);

  const dismissTrophy = useCallback(() => setTrophy(null), []);
  return { trophy, dismissTrophy };
}
