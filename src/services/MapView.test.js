import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { configureMapbox, MapView } from './MapView';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  StyleURL: {},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

function renderMap(props) {
  render(<MapView pins={[]} center={{ lat: 40.4, lon: -3.7 }} radiusKm={25} {...props} />);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('turns telemetry off', async () => {
  await configureMapbox('pk.token');

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('converts the GeoJSON position of a press to lat and lon', () => {
  const onPressMap = jest.fn();
  renderMap({ onPressMap });

  fireEvent(screen.root, 'press', { geometry: { coordinates: [-3.6, 40.5] } });

  expect(onPressMap).toHaveBeenCalledWith({ lat: 40.5, lon: -3.6 });
});

test('reports radiusKm as the visible radius of the initial bounds', () => {
  const onRadiusChange = jest.fn();
  renderMap({ onRadiusChange });
  const { bounds } = screen.root.findByType('Camera').props;

  fireEvent(screen.root, 'mapIdle', { properties: { bounds } });

  expect(onRadiusChange).toHaveBeenCalledWith(expect.closeTo(25));
});

test('reports a loading error before the map has loaded', () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError });

  fireEvent(screen.root, 'mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});

test('ignores a loading error after the map has loaded', () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError });

  fireEvent(screen.root, 'didFinishLoadingMap');
  fireEvent(screen.root, 'mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});

test('reports a loading error when the map has not loaded after 15 s', () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError });

  jest.advanceTimersByTime(15_000);

  expect(onLoadError).toHaveBeenCalled();
});

test('cancels the load timeout when the map has loaded', () => {
  const onLoadError = jest.fn();
  renderMap({ onLoadError });

  fireEvent(screen.root, 'didFinishLoadingMap');
  jest.advanceTimersByTime(15_000);

  expect(onLoadError).not.toHaveBeenCalled();
});
