import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@vaivem/shared';
import { sql } from 'kysely';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { publishTestAnnouncement } from '../../../test/announcementFixtures';
import {
  countActiveJobs,
  countBlockedQueries,
} from '../../../test/databaseActivity';
import { startTestServer, type TestServer } from '../../../test/testServer';
import { createTestLine } from '../../../test/timetableFixtures';
import type { PushSender } from '../../ports';
import { enqueuePushBatches } from '../../services/push/pushAudience';
import { sendPushBatch } from '../../services/push/pushDelivery';

const ALL_CATEGORIES = {
  pushDelay: true,
  pushRouteChange: true,
  pushHoliday: true,
  pushGeneral: true,
};

const sendPush = vi.fn<PushSender['send']>(async () => 'accepted');
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    dependencies: { pushSender: { send: sendPush } },
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.context.db.deleteFrom('pushTokens').execute();
  server.clock.reset();
  sendPush.mockReset();
});

async function createDevice(pushToken: string = randomUUID()) {
  const { id: userId, api } = await server.createPassenger();
  await api.put('/me/preferences').send(ALL_CATEGORIES).expect(200);
  await api
    .put('/me/push-token')
    .send({ token: pushToken, platform: 'android' })
    .expect(204);
  return { userId, api, pushToken };
}

async function insertDevices(deviceCount: number) {
  await sql`
    with new_users as (
      insert into users (email, language, created_at)
      select gen_random_uuid() || '@example.com', 'en', '2020-01-01'
      from generate_series(1, ${deviceCount}) returning id, created_at
    ), new_preferences as (
      insert into preferences (user_id, push_general) select id, true from new_users
    ), new_sessions as (
      insert into sessions (user_id, method, created_at, last_used_at, expires_at)
      select id, 'email', created_at, created_at, '2999-01-01' from new_users
      returning *
    )
    insert into push_tokens (session_id, user_id, token, platform, updated_at)
    select id, user_id, id, 'android', created_at from new_sessions
  `.execute(server.context.db);
}

async function waitForJobs() {
  await expect.poll(() => countActiveJobs(server)).toBe(0);
}

async function deliverAnnouncement(overrides = {}) {
  const announcement = await publishTestAnnouncement(server, overrides);
  await waitForJobs();
  return announcement;
}

function retryFirstBatch(announcementId: string) {
  return sendPushBatch(server.context, { announcementId, batchIndex: 0 });
}

function listSentTokens() {
  return sendPush.mock.calls.map(([notification]) => notification.token);
}

describe('audience', () => {
  test.for([
    ['delay', 'pushDelay'],
    ['route_change', 'pushRouteChange'],
    ['holiday', 'pushHoliday'],
    ['general', 'pushGeneral'],
  ])(
    '%s sends nothing to a passenger with %s off',
    async ([category, preference]) => {
      const optedIn = await createDevice();
      const optedOut = await createDevice();
      await optedOut.api.put('/me/preferences').send({ [preference]: false });
      await deliverAnnouncement({ category });
      expect(listSentTokens()).toEqual([optedIn.pushToken]);
    }
  );

  test("a line's announcement skips passengers who starred only other lines", async () => {
    const [line, otherLine] = [
      await createTestLine(server),
      await createTestLine(server),
    ];
    const [device, otherDevice] = [await createDevice(), await createDevice()];
    await device.api.put(`/favorites/${line.id}`);
    await otherDevice.api.put(`/favorites/${otherLine.id}`);
    await deliverAnnouncement({ lineIds: [line.id] });
    expect(listSentTokens()).toEqual([device.pushToken]);
  });

  test("a line's announcement reaches a passenger without lines", async () => {
    const line = await createTestLine(server);
    const { pushToken } = await createDevice();
    await deliverAnnouncement({ lineIds: [line.id] });
    expect(listSentTokens()).toEqual([pushToken]);
  });

  test("the boarding stop's line counts as the passenger's", async () => {
    const [line, starredLine] = [
      await createTestLine(server),
      await createTestLine(server),
    ];
    const { api, pushToken } = await createDevice();
    await api.put(`/favorites/${starredLine.id}`);
    await api.put('/me').send({ boardingStopId: line.stops.outbound[0].id });
    await deliverAnnouncement({ lineIds: [line.id] });
    expect(listSentTokens()).toEqual([pushToken]);
  });

  test('holiday and all-line announcements reach passengers of any line', async () => {
    const [line, starredLine] = [
      await createTestLine(server),
      await createTestLine(server),
    ];
    const { api, pushToken } = await createDevice();
    await api.put(`/favorites/${starredLine.id}`);
    await deliverAnnouncement({ category: 'holiday', lineIds: [line.id] });
    await deliverAnnouncement({ category: 'delay', lineIds: [] });
    expect(listSentTokens()).toEqual([pushToken, pushToken]);
  });
});

describe('tokens', () => {
  test('a token moves to the passenger who registered it last', async () => {
    const { pushToken } = await createDevice();
    const nextOwner = await createDevice(pushToken);
    await nextOwner.api.put('/me/preferences').send({ pushGeneral: false });
    await deliverAnnouncement();
    expect(listSentTokens()).toEqual([]);
  });

  test("a session's new token replaces its old one", async () => {
    const { api } = await createDevice();
    const token = randomBytes(1500).toString('base64');
    await api.put('/me/push-token').send({ token, platform: 'ios' });
    await deliverAnnouncement();
    expect(listSentTokens()).toEqual([token]);
  });

  test.for([
    ['sessions', 'userId'],
    ['users', 'id'],
  ])(
    'a registration that races with a delete from %s gets a 401, not a deadlock',
    async ([table, column]) => {
      const { userId, api, pushToken } = await createDevice();
      let status;
      await server.context.db.transaction().execute(async db => {
        await db
          .selectFrom(table)
          .select('id')
          .where(column, '=', userId)
          .forUpdate()
          .execute();
        status = api
          .put('/me/push-token')
          .send({ token: pushToken, platform: 'android' })
          .then(response => response.status);
        await expect.poll(() => countBlockedQueries(server)).toBe(1);
        await db.deleteFrom(table).where(column, '=', userId).execute();
      });
      expect(await status).toBe(401);
    }
  );

  test('a signed-out device gets nothing', async () => {
    const { api } = await createDevice();
    await api.delete('/me/sessions').expect(204);
    await deliverAnnouncement();
    expect(listSentTokens()).toEqual([]);
  });

  test('a device whose session has expired gets nothing', async () => {
    await createDevice();
    server.clock.advanceBy(31 * DAY_MS);
    await deliverAnnouncement();
    expect(listSentTokens()).toEqual([]);
  });

  test('an unregistered token is not used again', async () => {
    await createDevice();
    sendPush.mockResolvedValueOnce('unregistered');
    await deliverAnnouncement();
    await deliverAnnouncement();
    expect(sendPush).toHaveBeenCalledOnce();
  });
});

describe('delivery', () => {
  test('a notification has the title and the body as one printable line', async () => {
    const { pushToken } = await createDevice();
    const { id } = await deliverAnnouncement({
      title: '<b>Late</b> 🚌',
      body: 'First\u0007.\n\nSecond.',
    });
    expect(sendPush).toHaveBeenCalledExactlyOnceWith({
      token: pushToken,
      platform: 'android',
      announcementId: id,
      title: '<b>Late</b> 🚌',
      body: 'First. Second.',
    });
  });

  test('a long body is cut between graphemes', async () => {
    await createDevice();
    await deliverAnnouncement({ body: `Hi! ${'🇧🇷'.repeat(100)}` });
    expect(sendPush.mock.calls[0][0].body).toBe(`Hi! ${'🇧🇷'.repeat(49)}…`);
  });

  test('every device of several batches is reached exactly once', async () => {
    await insertDevices(1201);
    await deliverAnnouncement();
    expect(sendPush).toHaveBeenCalledTimes(1201);
    expect(new Set(listSentTokens()).size).toBe(1201);
  });

  test('the queue retries the failed device alone', async () => {
    await insertDevices(60);
    sendPush.mockRejectedValueOnce(new Error('Service unavailable'));
    await deliverAnnouncement();
    await expect
      .poll(() => listSentTokens().slice(60))
      .toEqual([listSentTokens()[0]]);
  });

  test('an outage ends the attempt after the first group of sends', async () => {
    await insertDevices(120);
    sendPush.mockRejectedValue(new Error('Service unavailable'));
    await deliverAnnouncement();
    expect(new Set(listSentTokens()).size).toBe(50);
  });

  test('a repeated audience job sends nothing again', async () => {
    await createDevice();
    const { id } = await deliverAnnouncement();
    await enqueuePushBatches(server.context, id);
    await waitForJobs();
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test('a retry skips a passenger who has switched the category off', async () => {
    const { api } = await createDevice();
    sendPush.mockRejectedValue(new Error('Service unavailable'));
    const { id } = await deliverAnnouncement();
    await api.put('/me/preferences').send({ pushGeneral: false });
    sendPush.mockReset();
    await retryFirstBatch(id);
    expect(sendPush).not.toHaveBeenCalled();
  });

  test('a delay is not pushed more than an hour late', async () => {
    await createDevice();
    sendPush.mockRejectedValue(new Error('Service unavailable'));
    const { id } = await deliverAnnouncement({ category: 'delay' });
    server.clock.advanceBy(HOUR_MS + 1);
    sendPush.mockReset();
    await retryFirstBatch(id);
    expect(sendPush).not.toHaveBeenCalled();
  });
});
