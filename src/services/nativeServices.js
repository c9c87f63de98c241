import { APP_DOMAIN, MAPBOX_ACCESS_TOKEN, SENTRY_DSN } from '@env';
import NetInfo from '@react-native-community/netinfo';
import { Switch } from 'react-native';
import { io } from 'socket.io-client';
import { version } from '../../package.json';
import { backgroundFetch } from './backgroundFetch';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker, isDateTimePickerDialog } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { localNotifications } from './localNotifications';
import { configureMapbox, MapView } from './MapView';
import { setNativeAppearance } from './nativeAppearance';
import { passkeys } from './passkeys';
import { share } from './share';
import { Skeleton } from './Skeleton';
import { splashScreen } from './splashScreen';
import { WebView } from './WebView';

const serverUrl = `https://${APP_DOMAIN}`;
const isMapAvailable = Boolean(MAPBOX_ACCESS_TOKEN);

if (isMapAvailable) {
  configureMapbox(MAPBOX_ACCESS_TOKEN);
}

// By default NetInfo polls a Google address on iOS. The app reads only `isConnected`.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeServices = {
  apiUrl: serverUrl,
  publicUrl: serverUrl,
  appVersion: version,
  createSocket: io,
  crashReporter: createCrashReporter({ dsn: SENTRY_DSN }),
  backgroundFetch,
  documentPicker,
  haptics,
  localNotifications,
  passkeys,
  setNativeAppearance,
  share,
  splashScreen,
  isDateTimePickerDialog,
  isMapAvailable,
  DateTimePicker,
  MapView,
  Skeleton,
  Switch,
  WebView,
};
