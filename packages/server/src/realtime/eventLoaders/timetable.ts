import type { EventLoader } from './eventLoader';

export const loadLineEvents: EventLoader = async () => ({});

export const loadTripEvents: EventLoader = async () => ({});
