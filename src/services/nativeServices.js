import { APP_DOMAIN, MAPBOX_ACCESS_TOKEN, SENTRY_DSN } from '@env';
import { io } from 'socket.io-client';
import { version } from '../../package.json';
import { backgroundFetch } from './backgroundFetch';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker, isDateTimePickerDialog } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { localNotifications } from './localNotifications';
import { configureMapbox, MapView } from './MapView';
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
  share,
  splashScreen,
  isDateTimePickerDialog,
  isMapAvailable,
  DateTimePicker,
  MapView,
  Skeleton,
  WebView,
};
