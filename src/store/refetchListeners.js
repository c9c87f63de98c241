import NetInfo from '@react-native-community/netinfo';
import { addListener, createAction } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import { selectIsOffline, setNetworkConnected } from './connectivitySlice';

/** Refetches every query that is on screen. */
export const refetchActiveQueries = createAction('connectivity/refetchActiveQueries');

function shouldRefetch(action, state, previousState) {
  const isBackOnline = selectIsOffline(previousState) && !selectIsOffline(state);
  return isBackOnline || refetchActiveQueries.match(action);
}

/** Connects RTK Query's refetchOnFocus and refetchOnReconnect to the phone. Returns a cleanup. */
export function startRefetchListeners(store) {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline }) => {
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null while the network state is unknown.
      dispatch(setNetworkConnected(isConnected !== false));
    });
    const removeStoreListener = dispatch(
      addListener({ predicate: shouldRefetch, effect: () => dispatch(onOnline()) }),
    );
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
      removeStoreListener();
    };
  });
}
