// What passengers read: the board, lines, stops and trips.

import {
  boardSchema,
  cursorSchema,
  directionQuerySchema,
  idParamsSchema,
  lineListSchema,
  lineTripPageSchema,
  stopListSchema,
  tripDetailSchema,
} from '@vaivem/shared';
import { getLine, listLineStops } from '../services/lines/lines';
import { getTripDetail, listUpcomingTrips } from '../services/trips/trips';
import { definePassengerRoute, type Route } from './defineRoute';

export const timetableRoutes: Route[] = [
  definePassengerRoute({
    method: 'get',
    path: '/board',
    summary: 'List the departures from 10 minutes ago to 12 hours ahead',
    query: directionQuerySchema,
    response: boardSchema,
    handle: ({ instance, query }) => instance.boardCaches[query.direction],
  }),
  definePassengerRoute({
    method: 'get',
    path: '/lines',
    summary: 'List the lines',
    response: lineListSchema,
    handle: ({ instance }) => instance.lineCache,
  }),
  definePassengerRoute({
    method: 'get',
    path: '/lines/:id/stops',
    summary: "List a line's stops in route order",
    params: idParamsSchema,
    query: directionQuerySchema,
    response: stopListSchema,
    async handle({ context, params, query }) {
      const line = await getLine(context, params.id);
      return { items: await listLineStops(context, line, query.direction) };
    },
  }),
  definePassengerRoute({
    method: 'get',
    path: '/lines/:id/trips',
    summary: "List a line's running and upcoming trips",
    params: idParamsSchema,
    query: directionQuerySchema.extend({ cursor: cursorSchema }),
    response: lineTripPageSchema,
    handle: ({ context, params, query }) =>
      listUpcomingTrips(context, params.id, query),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/trips/:id',
    summary: 'Get a trip with its stops',
    params: idParamsSchema,
    response: tripDetailSchema,
    handle: ({ context, params }) => getTripDetail(context, params.id),
  }),
];
