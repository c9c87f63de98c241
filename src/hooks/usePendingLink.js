import { useCallback } from 'react';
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
