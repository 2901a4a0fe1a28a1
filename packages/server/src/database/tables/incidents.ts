// Row types of the incident tables.

import type {
  AuthorRole,
  IncidentSeverity,
  IncidentState,
  IncidentType,
} from '@vaivem/shared';
import type { Generated } from 'kysely';

interface TimelineRow {
  incidentId: string;
  /** The version that this entry produced; the timeline's sort key. */
  incidentVersion: number;
  authorRole: AuthorRole;
  createdAt: string;
}

export interface IncidentTables {
  incidents: {
    id: string;
    userId: string | null;
    type: IncidentType;
    severity: IncidentSeverity;
    description: string;
    lineIds: string[];
    tripId: string | null;
    occurredAt: string;
    state: IncidentState;
    /** The version of the operator's latest reply, or null once it is seen. */
    unseenReplyVersion: number | null;
    createdAt: string;
    version: Generated<number>;
  };
  incidentStateChanges: TimelineRow & { state: IncidentState };
  incidentReplies: TimelineRow & { id: string; body: string };
}
