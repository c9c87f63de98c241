import { WebView as NativeWebView } from 'react-native-webview';

// The library opens a URL outside originWhitelist in another app without asking shouldLoadUrl.
const ALL_ORIGINS = ['*'];

export function WebView({ url, onProgress, onNavigate, onError, shouldLoadUrl }) {
  // iOS also asks for each embedded frame, and a frame must not open another app.
  function shouldStartLoad(request) {
    return request.isTopFrame === false
      ? /^(https|about):/.test(request.url)
      : shouldLoadUrl(request.url);
  }

  return (
    <NativeWebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={shouldStartLoad}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={(navigationState) => onNavigate(navigationState.url)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
