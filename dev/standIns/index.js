import { io } from 'socket.io-client';
import { version } from '../../package.json';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { fakeDocumentPicker } from './fakeDocumentPicker';
import { fakeLocalNotifications } from './fakeLocalNotifications';
import { FakeMapView } from './FakeMapView';
import { fakeShare } from './fakeShare';
import { FakeSkeleton } from './FakeSkeleton';
import { FakeSwitch } from './FakeSwitch';
import { FakeWebView } from './FakeWebView';

function ignoreCall() {}

/** Browser replacements for the adapters in src/services that need native code. */
export const standInServices = {
  appVersion: version,
  createSocket: io,
  crashReporter: {
    start: ignoreCall,
    setUserId: ignoreCall,
    captureError: (error) => window.reportError(error),
  },
  backgroundFetch: { start: async () => false, registerHeadlessTask: ignoreCall },
  documentPicker: fakeDocumentPicker,
  haptics: { triggerSuccess: ignoreCall, triggerSelection: ignoreCall },
  localNotifications: fakeLocalNotifications,
  setNativeAppearance: ignoreCall,
  share: fakeShare,
  splashScreen: { hide: ignoreCall },
  isDateTimePickerDialog: false,
  isMapAvailable: true,
  DateTimePicker: FakeDateTimePicker,
  MapView: FakeMapView,
  Skeleton: FakeSkeleton,
  Switch: FakeSwitch,
  WebView: FakeWebView,
};
