// Row types of the incident tables.

import type {
  IncidentReply,
  IncidentSeverity,
  IncidentState,
  IncidentType,
} from '@vaivem/shared';
import type { Generated } from 'kysely';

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
    createdAt: string;
    version: Generated<number>;
  };
  incidentReplies: IncidentReply;
}
