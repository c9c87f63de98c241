import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { calculateMapBounds } from '../../src/services/mapBounds';

/** Draws the pins at their relative coordinates on a grid. Fails when window.shouldMapFail is set. */
export function FakeMapView({ pins, center, radiusKm, isDark, onPressMap, onLoadError, style }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const { north, south, east, west } = calculateMapBounds(center, radiusKm);
  const pixelsPerLatDegree = Math.min(width, height) / (north - south);
  const pixelsPerLonDegree = Math.min(width, height) / (east - west);

  useEffect(() => {
    if (window.shouldMapFail) {
      onLoadError();
    }
  }, [onLoadError]);

  function calculatePosition({ lat, lon }) {
    return {
      left: width / 2 + (lon - center.lon) * pixelsPerLonDegree,
      top: height / 2 - (lat - center.lat) * pixelsPerLatDegree,
    };
  }

  function handlePress({ nativeEvent }) {
    onPressMap?.({
      lat: center.lat - (nativeEvent.offsetY - height / 2) / pixelsPerLatDegree,
      lon: center.lon + (nativeEvent.offsetX - width / 2) / pixelsPerLonDegree,
    });
  }

  return (
    <View
      style={[styles.map, isDark ? styles.darkMap : styles.lightMap, style]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <Pressable testID="map" style={StyleSheet.absoluteFill} onPress={handlePress} />
      {pins.map((pin) => (
        <View key={pin.id} style={[styles.pin, calculatePosition(pin)]}>
          {pin.element}
        </View>
      ))}
    </View>
  );
}

const GRID_LINE = 'rgba(128, 128, 128, 0.16) 0 2px, transparent 2px 56px';

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    backgroundImage: [20, 110]
      .map((angle) => `repeating-linear-gradient(${angle}deg, ${GRID_LINE})`)
      .join(),
  },
  lightMap: { backgroundColor: '#E8EBE4' },
  darkMap: { backgroundColor: '#1E211E' },
  pin: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});
