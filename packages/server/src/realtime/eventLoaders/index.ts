// The event loader of each entity that can change.

import type { ChangedEntity } from '../../services/changes';
import { loadAnnouncementEvents } from './announcements';
import type { EventLoader } from './eventLoader';
import { loadIncidentEvents, loadReplyEvents } from './incidents';
import { loadInvoiceEvents } from './invoices';
import { loadLineEvents, loadTripEvents } from './timetable';

export const EVENT_LOADERS: Record<ChangedEntity, EventLoader> = {
  trip: loadTripEvents,
  line: loadLineEvents,
  announcement: loadAnnouncementEvents,
  incident: loadIncidentEvents,
  incidentReply: loadReplyEvents,
  invoice: loadInvoiceEvents,
};
