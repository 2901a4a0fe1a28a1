// Staff routes for weekly services and days without service.

import {
  dateSchema,
  dayWithoutServiceSchema,
  lineCodeParamsSchema,
  lineCodeSchema,
  saveServicesRequestSchema,
  serviceListSchema,
} from '@vaivem/shared';
import { z } from 'zod';
import {
  addDayWithoutService,
  listDaysWithoutService,
  removeDayWithoutService,
} from '../../services/timetable/daysWithoutService';
import {
  listWeeklyServices,
  saveWeeklyServices,
} from '../../services/timetable/weeklyServices';
import { defineStaffRoute, type Route } from '../defineRoute';

const dateParamsSchema = z.object({ date: dateSchema });
const lineDateParamsSchema = dateParamsSchema.extend({ code: lineCodeSchema });

export const staffServiceRoutes: Route[] = [
  defineStaffRoute({
    method: 'get',
    path: '/staff/lines/:code/services',
    summary: "List a line's weekly services",
    params: lineCodeParamsSchema,
    response: serviceListSchema,
    handle: async ({ context, params }) => ({
      items: await listWeeklyServices(context, params.code),
    }),
  }),
  defineStaffRoute({
    method: 'put',
    path: '/staff/lines/:code/services',
    summary: "Replace a line's weekly services",
    lockName: 'timetable',
    params: lineCodeParamsSchema,
    body: saveServicesRequestSchema,
    response: serviceListSchema,
    handle: async ({ context, params, body }) => ({
      items: await saveWeeklyServices(context, params.code, body.items),
    }),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/days-without-service',
    summary: 'List the days without service, from today on',
    response: z.object({ items: z.array(dayWithoutServiceSchema) }),
    handle: async ({ context }) => ({
      items: await listDaysWithoutService(context),
    }),
  }),
  defineStaffRoute({
    method: 'put',
    path: '/staff/days-without-service/:date',
    summary: 'Declare a day without service for all lines',
    lockName: 'timetable',
    params: dateParamsSchema,
    response: dayWithoutServiceSchema,
    handle: ({ context, params: { date } }) =>
      addDayWithoutService(context, { date, lineCode: null }),
  }),
  defineStaffRoute({
    method: 'delete',
    path: '/staff/days-without-service/:date',
    summary: 'Undo a day without service for all lines',
    lockName: 'timetable',
    params: dateParamsSchema,
    async handle({ context, params: { date } }) {
      await removeDayWithoutService(context, { date, lineCode: null });
    },
  }),
  defineStaffRoute({
    method: 'put',
    path: '/staff/lines/:code/days-without-service/:date',
    summary: 'Declare a day without service for one line',
    lockName: 'timetable',
    params: lineDateParamsSchema,
    response: dayWithoutServiceSchema,
    handle: ({ context, params: { date, code } }) =>
      addDayWithoutService(context, { date, lineCode: code }),
  }),
  defineStaffRoute({
    method: 'delete',
    path: '/staff/lines/:code/days-without-service/:date',
    summary: 'Undo a day without service for one line',
    lockName: 'timetable',
    params: lineDateParamsSchema,
    async handle({ context, params: { date, code } }) {
      await removeDayWithoutService(context, { date, lineCode: code });
    },
  }),
];
