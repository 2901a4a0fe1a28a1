export function BrowserSlipViewer(): null {
  return null;
}
