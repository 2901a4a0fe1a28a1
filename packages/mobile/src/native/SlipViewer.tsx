// Shows a payment slip: a PDF in react-native-pdf, since Android's WebView
// cannot render one, and a web page in react-native-webview.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';
import type { SlipViewerProps } from '../ports/slipViewer';

const FIT_WIDTH_POLICY = 0;
// The WebView passes a URL outside this list to other apps, so the list admits
// everything and onShouldStartLoadWithRequest decides.
const ALL_ORIGINS = ['*'];

type DocumentProps = Pick<SlipViewerProps, 'url' | 'onLoad' | 'onError'>;

export function SlipViewer({
  format,
  accessibilityLabel,
  ...documentProps
}: SlipViewerProps): ReactElement {
  const Document = format === 'pdf' ? PdfDocument : HtmlDocument;
  return (
    <View style={styles.fill} accessibilityLabel={accessibilityLabel}>
      <Document key={documentProps.url} {...documentProps} />
    </View>
  );
}

function PdfDocument({ url, onLoad, onError }: DocumentProps): ReactElement {
  const [filePath, setFilePath] = useState<string | null>(null);

  // A slip names its payer, so the download must not outlive the viewer.
  useEffect(() => {
    if (!filePath) return;
    return () => {
      // The system may have purged the cache directory already.
      ReactNativeBlobUtil.fs.unlink(filePath).catch(() => undefined);
    };
  }, [filePath]);

  return (
    <Pdf
      style={styles.fill}
      source={{ uri: url }}
      // The library's default accepts any TLS certificate.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      renderActivityIndicator={() => <View />}
      onLoadComplete={(_pageCount, path) => {
        setFilePath(path);
        onLoad();
      }}
      onError={() => onError()}
    />
  );
}

function HtmlDocument({ url, onLoad, onError }: DocumentProps): ReactElement {
  const hasFailedRef = useRef(false);

  function handleFailure(): void {
    hasFailedRef.current = true;
    onError();
  }

  // The WebView also fires onLoad for the body of an HTTP error response.
  function handleLoad(): void {
    if (!hasFailedRef.current) onLoad();
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        request.url === url || request.url.startsWith('https://')
      }
      onLoad={handleLoad}
      onError={handleFailure}
      onHttpError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
