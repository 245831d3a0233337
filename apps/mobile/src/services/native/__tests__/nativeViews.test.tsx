import type { GeoPlace } from '@lutrin/lexicon';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import type { ShouldStartLoadRequestEvent } from 'react-native-webview/lib/WebViewTypes';
import { getRegion, NativeMapView } from '../NativeMapView';
import { NativeWebView } from '../NativeWebView';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('NativeMapView', () => {
  const place = { latitude: 60, longitude: 10, zoom: 10 } as GeoPlace;

  function renderMap(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform);
    const onLoad = jest.fn();
    render(
      <NativeMapView
        place={place}
        title="Oslo"
        mapType="standard"
        onLoad={onLoad}
        onError={jest.fn()}
      />,
    );
    return { onLoad, mapProps: screen.UNSAFE_getByType(MapView).props };
  }

  test('iOS is loaded when the map is ready, since Apple Maps has no tile event', () => {
    const { onLoad, mapProps } = renderMap('ios');
    mapProps.onMapReady();
    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test('Android is loaded only when its tiles are', () => {
    const { onLoad, mapProps } = renderMap('android');
    mapProps.onMapReady?.();
    expect(onLoad).not.toHaveBeenCalled();
    mapProps.onMapLoaded();
    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test('one more zoom level halves the region', () => {
    expect(getRegion({ ...place, zoom: 11 }).longitudeDelta).toBe(
      getRegion(place).longitudeDelta / 2,
    );
  });

  test.each([-90, -75, 0, 60])(
    'the widest region at latitude %d stops at the poles',
    (latitude) => {
      const { latitudeDelta } = getRegion({ ...place, latitude, zoom: 0 });
      expect(Math.abs(latitude) + latitudeDelta / 2).toBeLessThanOrEqual(90);
    },
  );
});

describe('NativeWebView', () => {
  function renderWebView() {
    const handlers = { onNavigationRequest: jest.fn(), onLoad: jest.fn(), onError: jest.fn() };
    render(<NativeWebView url="https://fr.wikipedia.org/wiki/Lutrin" {...handlers} />);
    return { ...handlers, webViewProps: screen.UNSAFE_getByType(WebView).props };
  }

  /** Passes a request through the library's own origin filter. */
  function requestNavigation(request: { url: string; isTopFrame?: boolean }) {
    const { onNavigationRequest, webViewProps } = renderWebView();
    onNavigationRequest.mockReturnValue(false);
    const loadRequest = jest.fn();
    createOnShouldStartLoadWithRequest(
      loadRequest,
      webViewProps.originWhitelist,
      webViewProps.onShouldStartLoadWithRequest,
    )({ nativeEvent: request } as ShouldStartLoadRequestEvent);
    return { onNavigationRequest, isAllowed: loadRequest.mock.lastCall[0] };
  }

  test.each([
    { url: 'https://example.com/', isTopFrame: true },
    // Android omits isTopFrame.
    { url: 'https://example.com/' },
    { url: 'tel:0100000000', isTopFrame: true },
  ])('onNavigationRequest decides on %j', (request) => {
    const { onNavigationRequest, isAllowed } = requestNavigation(request);
    expect(onNavigationRequest).toHaveBeenCalledWith(request.url);
    expect(isAllowed).toBe(false);
  });

  test('an inner frame loads without opening the browser', () => {
    const { onNavigationRequest, isAllowed } = requestNavigation({
      url: 'https://example.com/',
      isTopFrame: false,
    });
    expect(onNavigationRequest).not.toHaveBeenCalled();
    expect(isAllowed).toBe(true);
  });

  test.each([
    [404, 0],
    [503, 1],
  ])('HTTP status %d calls onError %d times', (statusCode, expectedCallCount) => {
    const { onError, webViewProps } = renderWebView();
    webViewProps.onHttpError({ nativeEvent: { statusCode } });
    expect(onError).toHaveBeenCalledTimes(expectedCallCount);
  });

  test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'the event %s is an error',
    (eventName) => {
      const { onError, webViewProps } = renderWebView();
      webViewProps[eventName]();
      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});
