import { useRef, useState } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import { useHardwareBack } from '../utils/useHardwareBack';

// The library opens a URL outside originWhitelist in another app without asking shouldLoadUrl.
const ALL_ORIGINS = ['*'];

export function WebView({ url, onProgress, onNavigate, onError, shouldLoadUrl }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useHardwareBack(() => webViewRef.current.goBack(), { isEnabled: canGoBack });

  function handleNavigation(navigationState) {
    setCanGoBack(navigationState.canGoBack);
    onNavigate(navigationState.url);
  }

  // iOS also asks for each embedded frame, and a frame must not open another app.
  function shouldStartLoad(request) {
    return request.isTopFrame === false
      ? /^(https|about):/.test(request.url)
      : shouldLoadUrl(request.url);
  }

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={handleNavigation}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
