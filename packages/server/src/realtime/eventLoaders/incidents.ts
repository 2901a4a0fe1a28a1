import type { EventLoader } from './eventLoader';

export const loadIncidentEvents: EventLoader = async () => ({});

export const loadReplyEvents: EventLoader = async () => ({});
