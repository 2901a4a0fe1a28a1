export function LeafletStopMap(): null {
  return null;
}
