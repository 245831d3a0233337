import type { GeoPlace } from '@lutrin/lexicon';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import type { MapViewProps } from '../types';

/** At zoom 0 a 256-point tile spans 360°, and a phone is about one and a half tiles wide. */
const DEGREES_AT_ZOOM_ZERO = 540;
const MAX_DELTA = 120;
const POLE_LATITUDE = 90;

export function getRegion({ latitude, longitude, zoom }: GeoPlace): Region {
  const longitudeDelta = Math.min(MAX_DELTA, DEGREES_AT_ZOOM_ZERO / 2 ** zoom);
  const latitudeDelta = Math.min(
    longitudeDelta * Math.cos((latitude * Math.PI) / 180),
    // A region that extends past a pole is invalid.
    2 * (POLE_LATITUDE - Math.abs(latitude)),
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function NativeMapView({ place, title, mapType, onLoad }: MapViewProps): ReactElement {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={getRegion(place)}
      mapType={mapType}
      toolbarEnabled={false}
      // There is no tile error event. Only Google Maps reports loaded tiles, so only there can a load time out.
      onMapLoaded={onLoad}
      onMapReady={Platform.OS === 'ios' ? onLoad : undefined}
    >
      <Marker coordinate={{ latitude: place.latitude, longitude: place.longitude }} title={title} />
    </MapView>
  );
}
