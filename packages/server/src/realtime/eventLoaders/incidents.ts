// Incident events, each addressed to the incident's owner alone.

import { matchAny } from '../../database/expressions';
import {
  OPERATOR_ACTOR,
  selectIncidents,
} from '../../services/incidents/incidentQueries';
import {
  attachRelations,
  selectReplies,
} from '../../services/incidents/relations';
import type { EventLoader } from './eventLoader';

export const loadIncidentEvents: EventLoader = async ({ db }, ids) => {
  const rows = await selectIncidents(db, OPERATOR_ACTOR)
    .where('id', '=', matchAny(ids))
    .execute();
  const incidents = await attachRelations(db, rows);
  return {
    privateEvents: incidents.flatMap(data =>
      data.userId === null
        ? []
        : { userId: data.userId, event: { type: 'incident.updated', data } }
    ),
  };
};

export const loadReplyEvents: EventLoader = async ({ db }, ids) => {
  const replies = await selectReplies(db)
    .select(eb =>
      eb
        .selectFrom('incidents')
        .select('userId')
        .whereRef('incidents.id', '=', 'incidentId')
        .as('userId')
    )
    .where('id', '=', matchAny(ids))
    .execute();
  return {
    privateEvents: replies.flatMap(({ userId, ...data }) =>
      userId === null ? [] : { userId, event: { type: 'incident.reply', data } }
    ),
  };
};
