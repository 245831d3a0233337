import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../types';

const FIRST_SERVER_ERROR_STATUS = 500;

export function NativeWebView({
  url,
  onNavigationRequest,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      // The library would open an origin outside this list itself, without asking the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) =>
        request.isTopFrame === false || onNavigationRequest(request.url)
      }
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) =>
        nativeEvent.statusCode >= FIRST_SERVER_ERROR_STATUS && onError()
      }
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
