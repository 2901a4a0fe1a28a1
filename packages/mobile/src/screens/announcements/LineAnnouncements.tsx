export function LineAnnouncements(_props: { lineId: string }): null {
  return null;
}
