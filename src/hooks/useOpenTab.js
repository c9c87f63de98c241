import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openTab(tabName, params)`, which also closes the screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName, params) => navigation.navigate('Tabs', { screen: tabName, params }, { pop: true }),
    [navigation],
  );
}
