import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { IncomingUrlListener } from './navigation/IncomingUrlListener';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services, store, rehydration }) {
  const [isRehydrated, setIsRehydrated] = useState(false);

  useEffect(() => {
    rehydration.then(() => setIsRehydrated(true));
  }, [rehydration]);

  useEffect(() => {
    if (isRehydrated) {
      services.splashScreen.hide();
    }
  }, [isRehydrated, services]);

  if (!isRehydrated) {
    return null;
  }
  return (
    <AppProviders services={services} store={store}>
      {/* Outside the boundary, so that a restart does not reopen the launch URL. */}
      <IncomingUrlListener />
      <ErrorBoundary onError={services.crashReporter.captureError}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
