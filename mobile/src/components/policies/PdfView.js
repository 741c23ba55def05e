import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { readPdfPage } from '../../device/pdfPage';
import { useResolved } from '../../hooks/useResolved';

/** Android's WebView shows no PDFs, so both phones get our own page. `bytes` is in base64. */
export function PdfView({ bytes, label, onError }) {
  const webView = useRef(null);
  const { data: html, error } = useResolved(readPdfPage);
  useEffect(() => {
    if (error) onError();
  }, [error, onError]);

  function hear({ nativeEvent: { data } }) {
    if (data === 'ready') webView.current.injectJavaScript(`showPdf("${bytes}"); true;`);
    else onError();
  }

  if (!html) return null;
  return (
    <WebView
      ref={webView}
      aria-label={label}
      source={{ html }}
      originWhitelist={['about:*']}
      onMessage={hear}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
