import { StackActions } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { showErrorToast } from '../components';
import { usePendingLink } from '../hooks';
import { clearPendingLink } from '../store/pendingLinkSlice';
import { findRouteByPath } from './links';

function openPath(navigationRef, { path, previousAccountState }) {
  const route = findRouteByPath(path);
  if (!route) {
    showErrorToast(i18next.t('app:unknownLink'));
    return;
  }
  if (route.isTab) {
    navigationRef.navigate('Tabs', { screen: route.name, params: route.params }, { pop: true });
    return;
  }
  // The two flags are last so that a link's query string cannot set them.
  const params = {
    ...route.params,
    isAfterSignIn: previousAccountState === 'signedOut',
    isAfterSignUp: previousAccountState === 'noProfile',
  };
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute.name !== route.name || !shallowEqual(currentRoute.params, params)) {
    navigationRef.dispatch(StackActions.push(route.name, params));
  }
}

/** Opens the pending link once a player with a profile is signed in. */
export function usePendingLinkNavigation({ navigationRef, isNavigationReady, accountState }) {
  const dispatch = useDispatch();
  const path = usePendingLink();
  const previousAccountStateRef = useRef(accountState);

  useEffect(() => {
    const previousAccountState = previousAccountStateRef.current;
    previousAccountStateRef.current = accountState;
    if (path && isNavigationReady && accountState === 'ready') {
      dispatch(clearPendingLink());
      openPath(navigationRef, { path, previousAccountState });
    }
  }, [accountState, dispatch, isNavigationReady, navigationRef, path]);
}
