import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@vaivem/shared';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../../../test/fixtures';
import {
  buildIncidentRequest,
  createTestIncident,
} from '../../../test/incidentFixtures';
import type { TestPassenger } from '../../../test/testServer';
import {
  createTestLine,
  createTestTrip,
} from '../../../test/timetableFixtures';

const test = baseTest
  .extend('line', ({ server }) => createTestLine(server))
  .extend(
    'postIncident',
    ({ passenger, line }) =>
      (overrides = {}) =>
        passenger.api
          .post('/incidents')
          .send(buildIncidentRequest(line, overrides))
  );

function createIncidents(
  passenger: TestPassenger,
  line: { id: string },
  count: number
) {
  return Promise.all(
    Array.from({ length: count }, () => createTestIncident(passenger, line))
  );
}

function getIds(items: { id: string }[]) {
  return items.map(item => item.id);
}

describe('POST /incidents', () => {
  test('stores an open incident that occurred now', async ({
    server,
    passenger,
    line,
    postIncident,
  }) => {
    server.clock.freezeAt(server.clock.now().toISOString());
    const now = server.clock.now().toISOString();
    const { body } = await postIncident({ id: undefined }).expect(201);
    expect(body).toMatchObject({
      userId: passenger.id,
      state: 'open',
      lineIds: [line.id],
      lineCodes: [line.code],
      occurredAt: now,
      timeline: [{ kind: 'state_change', state: 'open', createdAt: now }],
    });
  });

  test('parallel replays store one incident', async ({
    passenger,
    postIncident,
  }) => {
    const id = randomUUID();
    await Promise.all(
      Array.from({ length: 15 }, () => postIncident({ id }).expect(201))
    );
    const { body } = await passenger.api.get('/incidents');
    expect(getIds(body.items)).toEqual([id]);
  });

  test("refuses the id of another passenger's incident", async ({
    server,
    line,
    postIncident,
  }) => {
    const { id } = await createTestIncident(
      await server.createPassenger(),
      line
    );
    await postIncident({ id }).expect(409);
  });

  test.for([
    ['9 characters after trimming', { description: '  123456789  ' }],
    ['1,001 characters', { description: 'a'.repeat(1001) }],
    ['a NUL', { description: 'The bus is \0 late.' }],
    ['no line', { lineIds: [] }],
    ['an unknown line', { lineIds: [randomUUID()] }],
    ['an unknown type', { type: 'weather' }],
    ['a future time', { occurredAt: '2999-01-01T00:00:00Z' }],
    ['a time before 2000 in UTC', { occurredAt: '2000-01-01T00:00:00+03:00' }],
    ['a malformed time', { occurredAt: 'yesterday' }],
  ] as const)(
    'rejects %s and names the field',
    async ([, overrides], { postIncident }) => {
      const { body } = await postIncident(overrides).expect(400);
      expect(Object.keys(body.error.fields)).toEqual(Object.keys(overrides));
    }
  );

  test.for([
    ['1,000 emoji', '🚌'.repeat(1000)],
    ['markup and control characters', '<b>late</b> \u001b[2J \u0007 &amp;'],
  ])('stores %s unchanged', async ([, description], { postIncident }) => {
    const { body } = await postIncident({ description }).expect(201);
    expect(body.description).toBe(description);
  });

  test("a rejection is in the passenger's language", async ({
    passenger,
    postIncident,
  }) => {
    await passenger.api.put('/me').send({ language: 'pt-BR' }).expect(200);
    const { body } = await postIncident({ occurredAt: '2999-01-01T00:00:00Z' });
    expect(body.error.fields).toEqual({
      occurredAt: 'Não pode estar no futuro.',
    });
  });

  test('clamps an occurredAt that is seconds ahead of the clock', async ({
    server,
    postIncident,
  }) => {
    const now = server.clock.now();
    server.clock.freezeAt(now.toISOString());
    const occurredAt = new Date(now.getTime() + 5000).toISOString();
    const { body } = await postIncident({ occurredAt });
    expect(body.occurredAt).toBe(now.toISOString());
  });

  test('accepts a line that was archived while the report was queued', async ({
    server,
    line,
    postIncident,
  }) => {
    await server.context.db
      .updateTable('lines')
      .set({ archivedAt: server.clock.now().toISOString() })
      .where('id', '=', line.id)
      .execute();
    const { body } = await postIncident().expect(201);
    expect(body.lineCodes).toEqual([line.code]);
  });

  test('links the trip', async ({ server, line, postIncident }) => {
    const trip = await createTestTrip(server, line, { departsInMinutes: -5 });
    const { body } = await postIncident({ tripId: trip.id });
    expect(body.trip).toMatchObject({
      id: trip.id,
      scheduledDeparture: trip.scheduledDeparture,
    });
  });

  test('accepts a report whose trip no longer exists', async ({
    postIncident,
  }) => {
    const { body } = await postIncident({ tripId: randomUUID() }).expect(201);
    expect(body.tripId).toBeNull();
  });

  test("rejects another line's trip", async ({ server, postIncident }) => {
    const trip = await createTestTrip(server, await createTestLine(server), {
      departsInMinutes: 5,
    });
    await postIncident({ tripId: trip.id }).expect(400);
  });
});

describe('the report limit', () => {
  test('accepts exactly 10 of 30 parallel reports', async ({
    postIncident,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => postIncident())
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(10).fill(201),
      ...Array(20).fill(429),
    ]);
  });

  test('sets Retry-After to when the oldest report leaves the window', async ({
    server,
    passenger,
    line,
    postIncident,
  }) => {
    server.clock.freezeAt(server.clock.now().toISOString());
    await createIncidents(passenger, line, 1);
    server.clock.advanceBy(20 * MINUTE_MS);
    await createIncidents(passenger, line, 9);
    await postIncident()
      .expect(429, {
        error: { code: 'rate_limited', message: 'Try again later' },
      })
      .expect('retry-after', String(40 * 60));
  });

  test('frees one report at a time as the hour rolls', async ({
    server,
    passenger,
    line,
    postIncident,
  }) => {
    server.clock.freezeAt(server.clock.now().toISOString());
    await createIncidents(passenger, line, 1);
    server.clock.advanceBy(20 * MINUTE_MS);
    await createIncidents(passenger, line, 9);
    server.clock.advanceBy(40 * MINUTE_MS - 1);
    await postIncident().expect(429);
    server.clock.advanceBy(1);
    await postIncident().expect(201);
    await postIncident().expect(429);
  });

  test('does not apply to a replay', async ({
    passenger,
    line,
    postIncident,
  }) => {
    const [incident] = await createIncidents(passenger, line, 10);
    await postIncident({ id: incident.id }).expect(201, incident);
  });

  test('is per passenger', async ({ server, line, postIncident }) => {
    await createIncidents(await server.createPassenger(), line, 10);
    await postIncident().expect(201);
  });
});

describe('GET /incidents', () => {
  test('pages newest first, with equal timestamps across the page break', async ({
    server,
    passenger,
    line,
  }) => {
    server.clock.freezeAt(server.clock.now().toISOString());
    const expectedIds = [];
    for (const count of [10, 10, 10, 5]) {
      const incidents = await createIncidents(passenger, line, count);
      expectedIds.push(...getIds(incidents).sort());
      server.clock.advanceBy(HOUR_MS);
    }

    const firstPage = (await passenger.api.get('/incidents')).body;
    const lastPage = (
      await passenger.api
        .get('/incidents')
        .query({ cursor: firstPage.nextCursor })
    ).body;
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(
      expectedIds.reverse()
    );
    expect(lastPage.nextCursor).toBeUndefined();
  });

  test('counts open, in_review and answered as open', async ({
    server,
    passenger,
    line,
  }) => {
    const [, inReview, answered, closed] = await createIncidents(
      passenger,
      line,
      4
    );
    await server.staff
      .patch(`/staff/incidents/${inReview.id}`)
      .send({ state: 'in_review' });
    await server.staff
      .post(`/staff/incidents/${answered.id}/replies`)
      .send({ body: 'Noted.' });
    await passenger.api.post(`/incidents/${closed.id}/close`);

    const { body } = await passenger.api.get('/incidents');
    expect(body).toMatchObject({ openCount: 3, unseenCount: 1 });
  });

  test("omits other passengers' incidents", async ({
    server,
    passenger,
    line,
  }) => {
    await createTestIncident(await server.createPassenger(), line);
    await passenger.api
      .get('/incidents')
      .expect(200, { items: [], openCount: 0, unseenCount: 0 });
  });

  test('an empty cursor gives the first page', async ({ passenger, line }) => {
    const { id } = await createTestIncident(passenger, line);
    const { body } = await passenger.api.get('/incidents?cursor=').expect(200);
    expect(getIds(body.items)).toEqual([id]);
  });

  test('rejects a malformed cursor', async ({ passenger }) => {
    await passenger.api.get('/incidents?cursor=abc').expect(400);
  });
});
