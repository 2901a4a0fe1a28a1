// Shows a payment slip. The screen draws the loading and failure states.

export interface SlipViewerProps {
  url: string;
  /** Decided by the slip's Content-Type, not by its file extension. */
  format: 'pdf' | 'html';
  accessibilityLabel: string;
  onLoad: () => void;
  onError: () => void;
}
