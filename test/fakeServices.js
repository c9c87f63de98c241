import { Switch, View } from 'react-native';
import { createSocketPushGateway } from '../src/services/socketPushGateway';

function FakeMapView({ pins = [], ...mapProps }) {
  return (
    <View testID="map-view" {...mapProps}>
      {pins.map(({ id, element }) => (
        <View key={id}>{element}</View>
      ))}
    </View>
  );
}

function createAsyncMock(result) {
  return jest.fn().mockResolvedValue(result);
}

/** Every adapter method is a Jest mock. Components expose their props under a test id. */
export function createFakeServices(overrides) {
  return {
    apiUrl: 'https://volea.test',
    publicUrl: 'https://volea.test',
    appVersion: '1.0.0',
    backgroundFetch: { start: createAsyncMock(true), registerHeadlessTask: jest.fn() },
    crashReporter: { start: jest.fn(), setUserId: jest.fn(), captureError: jest.fn() },
    documentPicker: { pickSpreadsheet: createAsyncMock(null) },
    haptics: { triggerSuccess: jest.fn(), triggerSelection: jest.fn() },
    localNotifications: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      openSettings: createAsyncMock(),
      display: createAsyncMock(),
      schedule: createAsyncMock(),
      listScheduledIds: createAsyncMock([]),
      cancel: createAsyncMock(),
      cancelAll: createAsyncMock(),
      onPress: jest.fn(),
      onBackgroundPress: jest.fn(),
      getInitialPress: createAsyncMock(null),
    },
    passkeys: {
      getImmediate: createAsyncMock({ id: 'local-passkey' }),
      get: createAsyncMock({ id: 'other-device-passkey' }),
      create: createAsyncMock({ id: 'new-passkey' }),
    },
    pushGateway: createSocketPushGateway(),
    setNativeAppearance: jest.fn(),
    share: { shareMessage: createAsyncMock(true), shareTextFile: createAsyncMock(true) },
    splashScreen: { hide: jest.fn() },
    isDateTimePickerDialog: false,
    isMapAvailable: true,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    MapView: FakeMapView,
    Skeleton: ({ children }) => children,
    Switch,
    WebView: (props) => <View testID="web-view" {...props} />,
    ...overrides,
  };
}
