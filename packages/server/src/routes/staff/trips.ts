// Staff routes that find, add and edit trips.

import {
  boardSchema,
  createTripRequestSchema,
  directionQuerySchema,
  idParamsSchema,
  tripDetailSchema,
  tripListSchema,
  tripSchema,
  tripSearchQuerySchema,
  updateTripRequestSchema,
} from '@vaivem/shared';
import { createTrip, updateTrip } from '../../services/trips/tripEdits';
import { getTripDetail, searchTrips } from '../../services/trips/trips';
import { defineStaffRoute, type Route } from '../defineRoute';

export const staffTripRoutes: Route[] = [
  defineStaffRoute({
    method: 'get',
    path: '/staff/board',
    summary: 'Get the board as passengers see it',
    query: directionQuerySchema,
    response: boardSchema,
    handle: ({ instance, query }) => instance.boardCaches[query.direction],
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/trips',
    summary: "List a line's trips of one day",
    query: tripSearchQuerySchema,
    response: tripListSchema,
    handle: async ({ context, query }) => ({
      items: await searchTrips(context, query),
    }),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/trips/:id',
    summary: 'Get a trip with its stops',
    params: idParamsSchema,
    response: tripDetailSchema,
    handle: ({ context, params }) => getTripDetail(context, params.id),
  }),
  defineStaffRoute({
    method: 'post',
    path: '/staff/trips',
    summary: 'Add a single trip',
    body: createTripRequestSchema,
    response: tripSchema,
    status: 201,
    getAuditDetails: body => body,
    handle: ({ context, body }) => createTrip(context, body),
  }),
  defineStaffRoute({
    method: 'patch',
    path: '/staff/trips/:id',
    summary: 'Delay, advance, cancel or restore a trip',
    params: idParamsSchema,
    body: updateTripRequestSchema,
    response: tripSchema,
    getAuditDetails: ({ announcement, ...changes }) => changes,
    handle: ({ context, params, body }) => updateTrip(context, params.id, body),
  }),
];
