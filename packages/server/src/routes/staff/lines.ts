// Staff routes for lines, their stops and their status.

import {
  lineCodeParamsSchema,
  lineDetailSchema,
  lineListSchema,
  lineSchema,
  saveLineRequestSchema,
  updateLineStatusRequestSchema,
} from '@vaivem/shared';
import { archiveLine, saveLine } from '../../services/lines/lineEdits';
import { getLineDetail } from '../../services/lines/lines';
import { updateLineStatus } from '../../services/lines/lineStatus';
import { defineStaffRoute, type Route } from '../defineRoute';

export const staffLineRoutes: Route[] = [
  defineStaffRoute({
    method: 'get',
    path: '/staff/lines',
    summary: 'List the lines',
    response: lineListSchema,
    handle: ({ instance }) => instance.lineCache,
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/lines/:code',
    summary: 'Get a line with its stops',
    params: lineCodeParamsSchema,
    response: lineDetailSchema,
    handle: ({ context, params }) => getLineDetail(context, params.code),
  }),
  defineStaffRoute({
    method: 'put',
    path: '/staff/lines/:code',
    summary: 'Create a line, or replace its details and stops',
    lockName: 'timetable',
    params: lineCodeParamsSchema,
    body: saveLineRequestSchema,
    response: lineDetailSchema,
    getAuditDetails: ({ stops, ...details }) => details,
    handle: ({ context, params, body }) => saveLine(context, params.code, body),
  }),
  defineStaffRoute({
    method: 'patch',
    path: '/staff/lines/:code',
    summary: "Set a line's status, optionally cancelling its trips",
    lockName: 'timetable',
    params: lineCodeParamsSchema,
    body: updateLineStatusRequestSchema,
    response: lineSchema,
    getAuditDetails: body => body,
    async handle({ context, params, body }) {
      const { line } = await updateLineStatus(context, params.code, body);
      return line;
    },
  }),
  defineStaffRoute({
    method: 'delete',
    path: '/staff/lines/:code',
    summary: 'Archive a line with its stops and services',
    lockName: 'timetable',
    params: lineCodeParamsSchema,
    handle: ({ context, params }) => archiveLine(context, params.code),
  }),
];
