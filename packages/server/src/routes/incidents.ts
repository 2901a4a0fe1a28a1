// The passenger's incident reports and their replies.

import {
  createIncidentReplyRequestSchema,
  createIncidentRequestSchema,
  cursorQuerySchema,
  idParamsSchema,
  incidentPageSchema,
  incidentReplyListSchema,
  incidentReplySchema,
  incidentSchema,
  markIncidentSeenRequestSchema,
} from '@vaivem/shared';
import { createIncident } from '../services/incidents/createIncident';
import { getPassengerActor } from '../services/incidents/incidentQueries';
import {
  getIncident,
  listIncidents,
  markIncidentSeen,
} from '../services/incidents/incidents';
import { createReply, listReplies } from '../services/incidents/replies';
import { setIncidentState } from '../services/incidents/states';
import { definePassengerRoute, type Route } from './defineRoute';

export const incidentRoutes: Route[] = [
  definePassengerRoute({
    method: 'post',
    path: '/incidents',
    summary: 'Report an incident; at most 10 per rolling hour',
    body: createIncidentRequestSchema,
    response: incidentSchema,
    status: 201,
    handle: ({ context, session, body }) =>
      createIncident(context, session.userId, body),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/incidents',
    summary: "List the passenger's incidents, newest first",
    query: cursorQuerySchema,
    response: incidentPageSchema,
    handle: ({ context, session, query }) =>
      listIncidents(context, session.userId, query.cursor),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/incidents/:id',
    summary: 'Get an incident with its timeline',
    params: idParamsSchema,
    response: incidentSchema,
    handle: ({ context, session, params }) =>
      getIncident(context, session.userId, params.id),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/incidents/:id/replies',
    summary: "List an incident's replies, oldest first",
    params: idParamsSchema,
    response: incidentReplyListSchema,
    handle: async ({ context, session, params }) => ({
      items: await listReplies(context, session.userId, params.id),
    }),
  }),
  definePassengerRoute({
    method: 'post',
    path: '/incidents/:id/replies',
    summary: 'Reply to the operator; at most 30 per rolling hour',
    params: idParamsSchema,
    body: createIncidentReplyRequestSchema,
    response: incidentReplySchema,
    status: 201,
    handle: ({ context, session, params, body }) =>
      createReply(context, getPassengerActor(session.userId), params.id, body),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/incidents/:id/seen',
    summary: "Mark the operator's replies as seen",
    params: idParamsSchema,
    body: markIncidentSeenRequestSchema,
    response: incidentSchema,
    handle: ({ context, session, params, body }) =>
      markIncidentSeen(context, session.userId, { ...params, ...body }),
  }),
  definePassengerRoute({
    method: 'post',
    path: '/incidents/:id/close',
    summary: 'Close an incident; this is final',
    params: idParamsSchema,
    response: incidentSchema,
    handle: async ({ context, session: { userId }, params: { id } }) => {
      await setIncidentState(context, getPassengerActor(userId), id, 'closed');
      return getIncident(context, userId, id);
    },
  }),
];
