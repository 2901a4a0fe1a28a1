// Staff list, review, answer and close passengers' incidents.

import {
  createIncidentReplyRequestSchema,
  idParamsSchema,
  incidentReplySchema,
  staffIncidentPageSchema,
  staffIncidentQuerySchema,
  staffIncidentSchema,
  updateIncidentRequestSchema,
} from '@vaivem/shared';
import { OPERATOR_ACTOR } from '../../services/incidents/incidentQueries';
import { createReply } from '../../services/incidents/replies';
import {
  getStaffIncident,
  listStaffIncidents,
} from '../../services/incidents/staffIncidents';
import { setIncidentState } from '../../services/incidents/states';
import { defineStaffRoute, type Route } from '../defineRoute';

export const staffIncidentRoutes: Route[] = [
  defineStaffRoute({
    method: 'get',
    path: '/staff/incidents',
    summary: 'List incidents, newest first',
    query: staffIncidentQuerySchema,
    response: staffIncidentPageSchema,
    handle: ({ context, query }) => listStaffIncidents(context, query),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/incidents/:id',
    summary: 'Get an incident with its passenger and timeline',
    params: idParamsSchema,
    response: staffIncidentSchema,
    handle: ({ context, params }) => getStaffIncident(context, params.id),
  }),
  defineStaffRoute({
    method: 'patch',
    path: '/staff/incidents/:id',
    summary: 'Put an incident in review, or close it',
    params: idParamsSchema,
    body: updateIncidentRequestSchema,
    response: staffIncidentSchema,
    getAuditDetails: body => body,
    handle: async ({ context, params, body }) => {
      await setIncidentState(context, OPERATOR_ACTOR, params.id, body.state);
      return getStaffIncident(context, params.id);
    },
  }),
  defineStaffRoute({
    method: 'post',
    path: '/staff/incidents/:id/replies',
    summary: 'Reply to the passenger; the first reply sets answered',
    params: idParamsSchema,
    body: createIncidentReplyRequestSchema,
    response: incidentReplySchema,
    status: 201,
    handle: ({ context, params, body }) =>
      createReply(context, OPERATOR_ACTOR, params.id, body),
  }),
];
