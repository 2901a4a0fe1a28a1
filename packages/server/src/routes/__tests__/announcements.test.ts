import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@vaivem/shared';
import { describe, expect } from 'vitest';
import { publishTestAnnouncement } from '../../../test/announcementFixtures';
import { test } from '../../../test/fixtures';
import { runOps } from '../../../test/runOps';
import type { TestPassenger } from '../../../test/testServer';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import { createTestLine } from '../../../test/timetableFixtures';

const VALID_REQUEST = {
  category: 'general',
  title: 'Title',
  body: 'Body',
  lineIds: [],
};

async function getPage(passenger: TestPassenger, query = {}) {
  const response = await passenger.api
    .get('/announcements')
    .query(query)
    .expect(200);
  return response.body;
}

function markAllRead(passenger: TestPassenger, readThroughSequence: number) {
  return passenger.api
    .put('/me/announcement-reads')
    .send({ readThroughSequence });
}

describe('publishing', () => {
  test('an open socket receives the announcement', async ({
    server,
    passenger,
  }) => {
    const client = await openAuthenticatedSocket(server.url, passenger.token);
    const announcement = await publishTestAnnouncement(server);
    expect(await client.waitForEvent('announcement.published')).toEqual(
      announcement
    );
  });

  test('the announcement names each line once, with its code', async ({
    server,
  }) => {
    const line = await createTestLine(server);
    expect(
      await publishTestAnnouncement(server, { lineIds: [line.id, line.id] })
    ).toMatchObject({ lineIds: [line.id], lineCodes: [line.code] });
  });

  test('parallel replays of one id publish once', async ({
    server,
    passenger,
  }) => {
    const request = { id: randomUUID(), title: 'Replayed' };
    await Promise.all(
      Array.from({ length: 5 }, () => publishTestAnnouncement(server, request))
    );
    expect((await getPage(passenger)).unreadCount).toBe(1);
  });

  test('a known id with other content is a 409', async ({ server }) => {
    const { id } = await publishTestAnnouncement(server);
    await server.staff
      .post('/staff/announcements')
      .send({ ...VALID_REQUEST, id })
      .expect(409);
  });

  test('parallel publications get consecutive sequences', async ({
    server,
  }) => {
    const first = await publishTestAnnouncement(server);
    const others = await Promise.all(
      Array.from({ length: 5 }, () => publishTestAnnouncement(server))
    );
    expect(others.map(other => other.sequence - first.sequence).sort()).toEqual(
      [1, 2, 3, 4, 5]
    );
  });

  test.for([
    ['a NUL in the body', 'body', 'a\0b'],
    ['a NUL in the title', 'title', 'a\0b'],
    ['a line break in the title', 'title', 'a\r\nb'],
    ['a blank body', 'body', '  '],
    ['an unknown category', 'category', 'weather'],
    ['an unknown line', 'lineIds', [randomUUID()]],
  ] as const)(
    '%s is a 400 that names the field',
    async ([, field, value], { server }) => {
      const response = await server.staff
        .post('/staff/announcements')
        .send({ ...VALID_REQUEST, [field]: value })
        .expect(400);
      expect(Object.keys(response.body.error.fields)).toEqual([field]);
    }
  );

  test('a passenger cannot publish', async ({ passenger }) => {
    await passenger.api
      .post('/staff/announcements')
      .send(VALID_REQUEST)
      .expect(401);
  });
});

describe('history', () => {
  test('a publication between two pages repeats and skips nothing', async ({
    server,
    passenger,
  }) => {
    for (let index = 0; index < 21; index++) {
      await publishTestAnnouncement(server);
    }
    const firstPage = await getPage(passenger);
    await publishTestAnnouncement(server);
    const secondPage = await getPage(passenger, {
      cursor: firstPage.nextCursor,
    });
    expect(secondPage.items[0].sequence).toBe(firstPage.items[19].sequence - 1);
  });

  test('the category filter leaves other categories out', async ({
    server,
    passenger,
  }) => {
    const holiday = await publishTestAnnouncement(server, {
      category: 'holiday',
    });
    await publishTestAnnouncement(server, { category: 'delay' });
    const { items } = await getPage(passenger, { category: 'holiday' });
    expect(items[0].id).toBe(holiday.id);
  });

  test('the line filter keeps that line and all-line announcements', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const otherLine = await createTestLine(server);
    const forLine = await publishTestAnnouncement(server, {
      lineIds: [line.id],
    });
    const forAllLines = await publishTestAnnouncement(server);
    await publishTestAnnouncement(server, { lineIds: [otherLine.id] });
    const { items } = await getPage(passenger, { lineId: line.id });
    expect(items.slice(0, 2)).toMatchObject([forAllLines, forLine]);
  });

  test('a malformed cursor is a 400', async ({ passenger }) => {
    await passenger.api.get('/announcements?cursor=x').expect(400);
  });

  test('an unknown announcement is a 404', async ({ passenger }) => {
    await passenger.api.get(`/announcements/${randomUUID()}`).expect(404);
    await passenger.api.put(`/announcements/${randomUUID()}/read`).expect(404);
  });
});

describe('read marks', () => {
  test('a new account sees the history as read', async ({ server }) => {
    const { id } = await publishTestAnnouncement(server);
    server.clock.advanceBy(MINUTE_MS);
    const page = await getPage(await server.createPassenger());
    expect(page.unreadCount).toBe(0);
    expect(page.items[0]).toMatchObject({ id, isRead: true });
  });

  test('a mark applies to one announcement', async ({ server, passenger }) => {
    await publishTestAnnouncement(server);
    const { id } = await publishTestAnnouncement(server);
    await passenger.api.put(`/announcements/${id}/read`).expect(200);
    const page = await getPage(passenger);
    expect(page.unreadCount).toBe(1);
    expect(page.items.slice(0, 2)).toMatchObject([
      { isRead: true },
      { isRead: false },
    ]);
  });

  test('a mark applies to one passenger', async ({ server, passenger }) => {
    const otherPassenger = await server.createPassenger();
    const { id } = await publishTestAnnouncement(server);
    await passenger.api.put(`/announcements/${id}/read`).expect(200);
    const response = await otherPassenger.api.get(`/announcements/${id}`);
    expect(response.body.isRead).toBe(false);
  });

  test('a replayed mark keeps its first time', async ({
    server,
    passenger,
  }) => {
    const { id } = await publishTestAnnouncement(server);
    const first = await passenger.api.put(`/announcements/${id}/read`);
    server.clock.advanceBy(MINUTE_MS);
    await passenger.api
      .put(`/announcements/${id}/read`)
      .expect(200, first.body);
  });

  test("a mark notifies the passenger's other device", async ({
    server,
    passenger,
  }) => {
    const otherDevice = await server.createPassenger({
      email: passenger.email,
    });
    const client = await openAuthenticatedSocket(server.url, otherDevice.token);
    const { id } = await publishTestAnnouncement(server);
    await passenger.api.put(`/announcements/${id}/read`);
    await client.waitForEvent(
      'account.updated',
      data => data.resource === 'announcementReads'
    );
  });

  test('a late "mark all read" leaves newer announcements unread', async ({
    server,
    passenger,
  }) => {
    const seen = await publishTestAnnouncement(server);
    const newer = await publishTestAnnouncement(server);
    await markAllRead(passenger, seen.sequence).expect(200, {
      latestSequence: newer.sequence,
      readThroughSequence: seen.sequence,
      readSequences: [],
    });
  });

  test('an older "mark all read" does not undo a newer one', async ({
    server,
    passenger,
  }) => {
    const older = await publishTestAnnouncement(server);
    const newer = await publishTestAnnouncement(server);
    await markAllRead(passenger, newer.sequence);
    await markAllRead(passenger, older.sequence);
    expect((await getPage(passenger)).unreadCount).toBe(0);
  });

  test('"mark all read" cannot cover future announcements', async ({
    server,
    passenger,
  }) => {
    const { sequence } = await publishTestAnnouncement(server);
    await markAllRead(passenger, sequence + 1).expect(400);
  });
});

describe('ops announcement', () => {
  const PUBLISH_ARGUMENTS = [
    'announcement',
    'publish',
    '--category=delay',
    '--title=Slow traffic',
  ];

  test('publish takes line codes', async ({ server, passenger }) => {
    const line = await createTestLine(server);
    await runOps(
      server,
      ...PUBLISH_ARGUMENTS,
      '--body=Late.',
      '--line',
      line.code
    );
    expect((await getPage(passenger)).items[0]).toMatchObject({
      category: 'delay',
      title: 'Slow traffic',
      body: 'Late.',
      lineIds: [line.id],
    });
  });

  test('publish refuses an unknown line code', async ({ server }) => {
    expect(
      await runOps(server, ...PUBLISH_ARGUMENTS, '--body=Late.', '--line=X99')
    ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('X99') });
  });

  test('list prints markup and emoji as text and escapes a bidi override', async ({
    server,
  }) => {
    await publishTestAnnouncement(server, { title: '<b>Bus</b> 🚌 \u202eabc' });
    const { stdout } = await runOps(server, 'announcement', 'list');
    expect(stdout).toContain('<b>Bus</b> 🚌 \\u202eabc');
  });

  test('list --json escapes terminal control sequences without loss', async ({
    server,
  }) => {
    const body = 'a\u001b[2J\u009b31m\u0007b';
    await publishTestAnnouncement(server, { body });
    const { stdout } = await runOps(server, 'announcement', 'list', '--json');
    expect(stdout).not.toMatch(/(?!\n)\p{Control}/u);
    expect(JSON.parse(stdout)[0].body).toBe(body);
  });
});
