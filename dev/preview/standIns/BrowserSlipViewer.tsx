// Stands in for react-native-webview and react-native-pdf.

import {
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { SlipViewerProps } from '../../../packages/mobile/src/ports/slipViewer';

const VIEWER_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflow: 'auto',
  border: 0,
};

function PdfViewer({
  url,
  accessibilityLabel,
  onLoad,
  onError,
}: SlipViewerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...pages);
    onLoad();
  });

  useEffect(() => {
    let isCurrent = true;
    // pdf.js is large, so it loads with the first PDF.
    import('./pdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(url))
      .then(
        pages => isCurrent && showPages(pages),
        () => isCurrent && reportError()
      );
    return () => {
      isCurrent = false;
    };
  }, [url]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={VIEWER_STYLE}
    />
  );
}

export function BrowserSlipViewer(props: SlipViewerProps): ReactElement {
  if (props.format === 'pdf') return <PdfViewer {...props} />;
  return (
    <iframe
      src={props.url}
      title={props.accessibilityLabel}
      sandbox="allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={props.onLoad}
      style={VIEWER_STYLE}
    />
  );
}
