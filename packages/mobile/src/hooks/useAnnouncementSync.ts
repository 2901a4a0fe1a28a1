export function useAnnouncementSync(): void {}
