import type { EventLoader } from './eventLoader';

export const loadAnnouncementEvents: EventLoader = async () => ({});
