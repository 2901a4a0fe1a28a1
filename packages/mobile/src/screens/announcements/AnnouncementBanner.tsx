export function AnnouncementBanner(): null {
  return null;
}
