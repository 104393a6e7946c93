import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { EmbeddedPages, PageFrameProps } from '../embedded-pages';

/**
 * The library opens an address outside this list in the system browser. With every origin listed,
 * `onShouldStartLoadWithRequest` decides alone, and an address that it refuses opens nowhere.
 */
const ALL_ORIGINS = ['*'];

// The HTTP cache stays enabled for the page's code. API responses are `no-store`.
function WebViewFrame(props: PageFrameProps): ReactElement {
  const { ref, url, title, hasMediaAccess, isHidden, onMessage, onFailure } = props;
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (data) => webView.current?.postMessage(data) }));

  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      accessibilityLabel={title}
      focusable={!isHidden}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onHttpError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      domStorageEnabled={false}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={!hasMediaAccess}
      mediaCapturePermissionGrantType={hasMediaAccess ? 'grantIfSameHostElseDeny' : 'deny'}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

export function createPhoneEmbeddedPages(): EmbeddedPages {
  return { Frame: WebViewFrame };
}
