import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { OverlayProvider } from '../components';
import { SessionEffects } from '../features/auth';
import { features } from '../features/registry';
import { selectCurrentUser } from '../store/sessionSlice';
import { useTheme } from '../theme';
import { getAccountState, listScreens } from './screens';
import { TabNavigator } from './TabNavigator';
import { usePendingLinkNavigation } from './usePendingLinkNavigation';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ colors, isDark }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  };
}

function FeatureEffects() {
  return Object.entries(features).map(
    ([name, { SignedInEffects }]) => SignedInEffects && <SignedInEffects key={name} />,
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const accountState = useSelector((state) => getAccountState(selectCurrentUser(state)));
  usePendingLinkNavigation({ navigationRef, isNavigationReady, accountState });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsNavigationReady(true)}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {accountState === 'ready' && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {listScreens(accountState).map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        {accountState !== 'signedOut' && <SessionEffects />}
        {accountState === 'ready' && <FeatureEffects />}
      </OverlayProvider>
    </NavigationContainer>
  );
}
