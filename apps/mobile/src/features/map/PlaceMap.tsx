import type { GeoPlace } from '@lutrin/lexicon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, SegmentedControl, StateView } from '../../components';
import { useOnlineLoad } from '../../hooks';
import { useServices, type MapViewProps } from '../../services';
import { createStyles, spacing } from '../../theme';

const MAP_TYPES = ['standard', 'satellite'] as const;

function formatDegrees(degrees: number): string {
  return Math.abs(degrees).toFixed(4).replace('.', ',');
}

function Coordinates({ place: { latitude, longitude } }: { place: GeoPlace }): ReactElement {
  const { t } = useTranslation('map');
  return (
    <AppText variant="number" color="accentText" isCentered selectable>
      {t('coordinates', {
        latitude: formatDegrees(latitude),
        latitudeSide: t(latitude < 0 ? 'south' : 'north'),
        longitude: formatDegrees(longitude),
        longitudeSide: t(longitude < 0 ? 'west' : 'east'),
      })}
    </AppText>
  );
}

export function PlaceMap({ title, place }: { title: string; place: GeoPlace }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['map', 'common']);
  const { MapView } = useServices();
  const { status, isStarted, handleLoad, handleError, retryLoad } = useOnlineLoad();
  const [mapType, setMapType] = useState<MapViewProps['mapType']>('standard');

  if (!MapView || status === 'offline' || status === 'failed') {
    const isOffline = MapView !== null && status === 'offline';
    return (
      <StateView
        icon={isOffline ? 'offline' : 'map'}
        title={t(isOffline ? 'offlineTitle' : 'failedTitle')}
        body={t('body')}
        action={MapView ? { label: t('common:retry'), onPress: retryLoad } : undefined}
      >
        <Coordinates place={place} />
      </StateView>
    );
  }

  return (
    <>
      <View style={styles.map}>
        {isStarted && (
          <MapView
            place={place}
            title={title}
            mapType={mapType}
            onLoad={handleLoad}
            onError={handleError}
          />
        )}
        {status !== 'loaded' && (
          <View
            accessible
            role="progressbar"
            accessibilityLabel={t('common:loading')}
            style={[StyleSheet.absoluteFill, styles.cover]}
          />
        )}
      </View>
      <Column style={styles.footer}>
        <SegmentedControl
          accessibilityLabel={t('mapType')}
          options={MAP_TYPES.map((value) => ({ value, label: t(value) }))}
          value={mapType}
          onChange={setMapType}
          style={styles.control}
        />
        <Coordinates place={place} />
      </Column>
    </>
  );
}

const MIN_CONTROL_WIDTH = 280;

const useStyles = createStyles(({ colors }) => ({
  map: { flex: 1 },
  cover: { backgroundColor: colors.surfaceMuted },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  control: { flexGrow: 1, flexBasis: MIN_CONTROL_WIDTH },
}));
