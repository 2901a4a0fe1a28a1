// Staff publish and list announcements.

import {
  announcementPageSchema,
  announcementQuerySchema,
  announcementSchema,
  publishAnnouncementRequestSchema,
} from '@vaivem/shared';
import {
  listAnnouncements,
  publishAnnouncement,
} from '../../services/announcements/announcements';
import { defineStaffRoute, type Route } from '../defineRoute';

export const staffAnnouncementRoutes: Route[] = [
  defineStaffRoute({
    method: 'post',
    path: '/staff/announcements',
    summary: 'Publish an announcement; with an id, a retry publishes it once',
    body: publishAnnouncementRequestSchema,
    response: announcementSchema,
    status: 201,
    getAuditDetails: ({ category, title }) => ({ category, title }),
    handle: ({ context, body }) => publishAnnouncement(context, body),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/announcements',
    summary: 'List the announcements, newest first',
    query: announcementQuerySchema,
    response: announcementPageSchema,
    handle: ({ context, query }) => listAnnouncements(context, query),
  }),
];
