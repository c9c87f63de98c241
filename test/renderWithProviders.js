import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { OverlayProvider } from '../src/components';
import { featureScreens } from '../src/features/registry';
import { createTestEnvironment } from './testEnvironment';

const Stack = createNativeStackNavigator();
const STUB_ROUTE_NAMES = ['Home', 'Tabs', ...featureScreens.map(({ name }) => name)];

function StubScreen() {
  return null;
}

/**
 * Renders `element` as a stack screen with the route params `params`, pushed over `Home`. Every
 * other route is an empty stub. The other options are those of `createTestEnvironment`.
 */
export async function renderWithProviders(element, { params = {}, ...environmentOptions } = {}) {
  const environment = await createTestEnvironment(environmentOptions);
  const navigationRef = createNavigationContainerRef();

  await renderAsync(
    <AppProviders services={environment.services} store={environment.store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'ScreenUnderTest', params }] }}
      >
        <OverlayProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">
              {(screenProps) => cloneElement(element, screenProps)}
            </Stack.Screen>
            {STUB_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={StubScreen} />
            ))}
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return { ...environment, getCurrentRoute: navigationRef.getCurrentRoute };
}

/** Renders the whole app, with its real navigators. */
export async function renderApp(environmentOptions) {
  const environment = await createTestEnvironment(environmentOptions);
  const { services, store, rehydration } = environment;
  await renderAsync(<App services={services} store={store} rehydration={rehydration} />);
  return environment;
}
