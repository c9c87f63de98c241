import Mapbox from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { calculateMapBounds, calculateVisibleRadiusKm } from './mapBounds';

const LOAD_TIMEOUT_MS = 15_000;

/** Call it only with a token: on Android, any Mapbox call without one crashes the app. */
export async function configureMapbox(accessToken) {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}

export function MapView({
  pins,
  center: { lat, lon },
  radiusKm,
  isDark,
  isInteractive = true,
  onPressMap,
  onRadiusChange,
  onLoadError,
  style,
}) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const handleLoadTimeout = useEffectEvent(() => onLoadError());
  // A new `bounds` object moves the camera, which would undo the user's panning on each render.
  const bounds = useMemo(() => {
    const { north, south, east, west } = calculateMapBounds({ lat, lon }, radiusKm);
    return { ne: [east, north], sw: [west, south] };
  }, [lat, lon, radiusKm]);

  // @rnmapbox/maps 10.3 never calls onMapLoadingError on Android, so a timeout detects the failure.
  useEffect(() => {
    if (hasLoaded) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleLoadTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasLoaded]);

  function handlePress({ geometry: { coordinates } }) {
    onPressMap?.({ lat: coordinates[1], lon: coordinates[0] });
  }

  function handleIdle({ properties }) {
    const [east, north] = properties.bounds.ne;
    const [west, south] = properties.bounds.sw;
    onRadiusChange?.(calculateVisibleRadiusKm({ north, south, east, west }));
  }

  // Mapbox reports each failed tile. A map that has loaded stays usable without that tile.
  function handleLoadingError() {
    if (!hasLoaded) {
      onLoadError();
    }
  }

  return (
    <Mapbox.MapView
      style={style}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionEnabled
      logoEnabled
      onPress={handlePress}
      onMapIdle={handleIdle}
      onDidFinishLoadingMap={() => setHasLoaded(true)}
      onMapLoadingError={handleLoadingError}
    >
      <Mapbox.Camera defaultSettings={{ bounds }} bounds={bounds} animationDuration={0} />
      {pins.map((pin) => (
        <Mapbox.MarkerView key={pin.id} coordinate={[pin.lon, pin.lat]} allowOverlap>
          {pin.element}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}
