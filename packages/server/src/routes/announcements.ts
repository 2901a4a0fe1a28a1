// The passenger's announcement history, read marks and push token.

import {
  announcementQuerySchema,
  announcementReadSchema,
  announcementReadStateSchema,
  countUnreadAnnouncements,
  idParamsSchema,
  isAnnouncementRead,
  markAllReadRequestSchema,
  passengerAnnouncementPageSchema,
  passengerAnnouncementSchema,
  pushTokenRequestSchema,
} from '@vaivem/shared';
import {
  getAnnouncement,
  listAnnouncements,
} from '../services/announcements/announcements';
import {
  getReadState,
  markRead,
  markReadThrough,
} from '../services/announcements/readMarks';
import { savePushToken } from '../services/push/pushTokens';
import { definePassengerRoute, type Route } from './defineRoute';

export const announcementRoutes: Route[] = [
  definePassengerRoute({
    method: 'get',
    path: '/announcements',
    summary: 'List the announcements, newest first',
    query: announcementQuerySchema,
    response: passengerAnnouncementPageSchema,
    async handle({ context, session, query }) {
      const page = await listAnnouncements(context, query);
      const readState = await getReadState(context, session.userId);
      return {
        ...page,
        items: page.items.map(announcement => ({
          ...announcement,
          isRead: isAnnouncementRead(announcement, readState),
        })),
        unreadCount: countUnreadAnnouncements(readState),
      };
    },
  }),
  definePassengerRoute({
    method: 'get',
    path: '/announcements/:id',
    summary: 'Get an announcement',
    params: idParamsSchema,
    response: passengerAnnouncementSchema,
    async handle({ context, session, params }) {
      const announcement = await getAnnouncement(context, params.id);
      const readState = await getReadState(context, session.userId);
      return {
        ...announcement,
        isRead: isAnnouncementRead(announcement, readState),
      };
    },
  }),
  definePassengerRoute({
    method: 'put',
    path: '/announcements/:id/read',
    summary: 'Mark an announcement read',
    params: idParamsSchema,
    response: announcementReadSchema,
    handle: ({ context, session, params }) =>
      markRead(context, session.userId, params.id),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/me/announcement-reads',
    summary: 'Get the read state of the whole announcement history',
    response: announcementReadStateSchema,
    handle: ({ context, session }) => getReadState(context, session.userId),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/me/announcement-reads',
    summary: 'Mark every announcement up to a sequence read',
    body: markAllReadRequestSchema,
    response: announcementReadStateSchema,
    handle: ({ context, session, body }) =>
      markReadThrough(context, session.userId, body.readThroughSequence),
  }),
  definePassengerRoute({
    method: 'put',
    path: '/me/push-token',
    summary: "Register this session's push token",
    body: pushTokenRequestSchema,
    handle: ({ context, session, body }) =>
      savePushToken(context, session, body),
  }),
];
