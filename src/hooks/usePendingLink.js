import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPendingLink, setPendingLink } from '../store/pendingLinkSlice';

export function usePendingLink() {
  return useSelector(selectPendingLink);
}

/** Returns a function that opens an app path now, or else after sign-in and profile setup. */
export function useSetPendingLink() {
  const dispatch = useDispatch();
  return useCallback((path) => dispatch(setPendingLink(path)), [dispatch]);
}

/** Calls `listener` each time a link or a notification sets the pending link. */
export function usePendingLinkListener(listener) {
  const dispatch = useDispatch();
  const handleLink = useEffectEvent(listener);
  useEffect(
    () => dispatch(addListener({ actionCreator: setPendingLink, effect: () => handleLink() })),
    [dispatch],
  );
}
