// Publishes announcements for the server's tests and the browser's.

import { randomUUID } from 'node:crypto';
import type { Announcement, PublishAnnouncementRequest } from '@vaivem/shared';
import type { TestServer } from './testServer';

export async function publishTestAnnouncement(
  server: TestServer,
  overrides: Partial<PublishAnnouncementRequest> = {}
): Promise<Announcement> {
  const response = await server.staff
    .post('/staff/announcements')
    .send({
      category: 'general',
      title: `Notice ${randomUUID().slice(0, 8)}`,
      body: 'The usual timetable applies.',
      lineIds: [],
      ...overrides,
    })
    .expect(201);
  return response.body;
}
