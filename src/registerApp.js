import { Fragment } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { registerNotificationHandlers } from './features/notifications';
import { backgroundTasks, featureLocales, featureReducers } from './features/registry';
import { initializeI18n } from './i18n';
import { syncLanguageWithStore } from './i18n/syncLanguageWithStore';
import { createStore } from './store/createStore';

/** Starts the app with the entry point's adapters. Background handlers share the UI's store. */
export function registerApp(services, { Wrapper = Fragment } = {}) {
  services.crashReporter.start();
  initializeI18n(featureLocales);
  const { store, persistor, rehydration } = createStore({
    services,
    featureReducers,
    backgroundTasks,
  });
  syncLanguageWithStore(store);
  registerNotificationHandlers({ services, store, persistor, rehydration });

  function AppRoot() {
    return (
      <Wrapper>
        <App services={services} store={store} rehydration={rehydration} />
      </Wrapper>
    );
  }
  AppRegistry.registerComponent(appName, () => AppRoot);
}
