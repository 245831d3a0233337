import { AppText, Icon } from '@lutrin/mobile/src/components';
import type { MapViewProps, WebViewProps } from '@lutrin/mobile/src/services';
import { createStyles, spacing } from '@lutrin/mobile/src/theme';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { getScenario } from './scenario';

function useSimulatedLoad(onLoad: () => void, onError: () => void): void {
  useEffect(() => {
    const { nativeViewLoad } = getScenario();
    if (nativeViewLoad === 'failed') onError();
    else if (nativeViewLoad !== 'pending') onLoad();
  }, [onError, onLoad]);
}

export function MapViewStandIn({
  title,
  place,
  mapType,
  onLoad,
  onError,
}: MapViewProps): ReactElement {
  const styles = useStyles();
  useSimulatedLoad(onLoad, onError);
  return (
    <View testID="map-view" style={styles.box}>
      <Icon name="map" size="xl" color="accentText" />
      <AppText variant="heading">{title}</AppText>
      <AppText isCentered>{`MapView stand-in: ${mapType}, zoom ${place.zoom}`}</AppText>
    </View>
  );
}

export function WebViewStandIn({ url, onLoad, onError }: WebViewProps): ReactElement {
  const styles = useStyles();
  useSimulatedLoad(onLoad, onError);
  return (
    <View testID="web-view" style={styles.box}>
      <Icon name="encyclopedia" size="xl" color="accentText" />
      <AppText variant="heading">{new URL(url).searchParams.get('search')}</AppText>
      <AppText>{`WebView stand-in: ${new URL(url).host}`}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.accentHighlight,
  },
}));
