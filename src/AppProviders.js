import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { socketEventTags } from './features/registry';
import { SocketProvider } from './realtime/SocketProvider';
import { ServicesProvider, useServices } from './services';
import { selectAppearance } from './store/preferencesSlice';
import { startRefetchListeners } from './store/refetchListeners';
import { ThemeProvider } from './theme';

function PreferredThemeProvider({ children }) {
  const appearance = useSelector(selectAppearance);
  const { setNativeAppearance } = useServices();

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({ services, store, children }) {
  useEffect(() => startRefetchListeners(store), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider store={store}>
              <PreferredThemeProvider>
                <SocketProvider eventTags={socketEventTags}>{children}</SocketProvider>
              </PreferredThemeProvider>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
