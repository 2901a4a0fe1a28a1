import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, UNAUTHORIZED_CLOSE_CODE } from '@vaivem/shared';
import { describe, expect } from 'vitest';
import { createPassengerWithRecords } from '../../../test/accountFixtures';
import { startSecondInstance, test } from '../../../test/fixtures';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import { createTestLine } from '../../../test/timetableFixtures';

describe('profile', () => {
  test.for([
    ['11 91234-5678', '+5511912345678'],
    ['+55 (11) 912345678', '+5511912345678'],
    ['011 91234 5678', '+5511912345678'],
    ['5511912345678', '+5511912345678'],
    ['(55) 99123-4567', '+5555991234567'],
    ['(11) 3123-4567', '+551131234567'],
    ['+351 912 345 678', '+351912345678'],
  ])(
    'the phone %s is stored as %s',
    async ([phone, expected], { passenger }) => {
      const { body } = await passenger.api.put('/me').send({ phone });
      expect(body.phone).toBe(expected);
    }
  );

  test.for([
    ['phone', '91234-5678'],
    ['phone', ''],
    ['name', '   '],
    ['name', 'Marina\nAlves'],
    ['language', 'fr'],
    ['boardingStopId', randomUUID()],
  ])(
    'an invalid %s is a field error',
    async ([field, value], { passenger }) => {
      const { body } = await passenger.api
        .put('/me')
        .send({ [field]: value })
        .expect(400);
      expect(Object.keys(body.error.fields)).toEqual([field]);
    }
  );

  test.for(['s/n', '120-A'])(
    'the house number %s changes no other field',
    async (addressNumber, { passenger }) => {
      const { body: before } = await passenger.api.get('/me');
      const { body } = await passenger.api.put('/me').send({ addressNumber });
      expect(body).toEqual({ ...before, addressNumber });
    }
  );

  test('the e-mail address cannot be changed', async ({ passenger }) => {
    const { body } = await passenger.api
      .put('/me')
      .send({ email: 'other@example.com' });
    expect(body.email).toBe(passenger.email);
  });

  test('an outbound stop is refused as the return stop', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    await passenger.api
      .put('/me')
      .send({ returnBoardingStopId: line.stops.outbound[0].id })
      .expect(400);
  });

  test('a removed stop is reported and does not block other edits', async ({
    server,
    passenger,
  }) => {
    const line = await createTestLine(server);
    const boardingStopId = line.stops.outbound[1].id;
    await passenger.api.put('/me').send({ boardingStopId }).expect(200);
    await server.staff.delete(`/staff/lines/${line.code}`);

    const { body } = await passenger.api
      .put('/me')
      .send({ boardingStopId, addressCity: 'Osasco' });
    expect(body).toMatchObject({
      addressCity: 'Osasco',
      boardingStop: { name: 'Paraíso', isArchived: true },
    });
  });
});

describe('preferences', () => {
  test('all start off', async ({ passenger }) => {
    await passenger.api.get('/me/preferences').expect({
      userId: passenger.id,
      pushDelay: false,
      pushRouteChange: false,
      pushHoliday: false,
      pushGeneral: false,
      emailDigest: false,
    });
  });

  test('parallel updates of two fields both apply', async ({ passenger }) => {
    await Promise.all([
      passenger.api.put('/me/preferences').send({ pushDelay: true }),
      passenger.api.put('/me/preferences').send({ emailDigest: true }),
    ]);
    const { body } = await passenger.api.put('/me/preferences').send({});
    expect(body).toMatchObject({
      pushDelay: true,
      emailDigest: true,
      pushHoliday: false,
    });
  });

  test("an update reaches the passenger's sockets", async ({
    server,
    passenger,
  }) => {
    const socket = await openAuthenticatedSocket(server.url, passenger.token);
    await passenger.api.put('/me/preferences').send({ pushDelay: true });
    await socket.waitForEvent(
      'account.updated',
      ({ resource }) => resource === 'preferences'
    );
  });
});

describe('sessions', () => {
  test('this device is listed first, then the most recently used', async ({
    server,
  }) => {
    const { api, email } = await server.createPassenger({
      deviceName: 'Phone',
    });
    for (const deviceName of ['Old tablet', 'New tablet']) {
      server.clock.advanceBy(1000);
      await server.createPassenger({ email, deviceName });
    }
    const { body } = await api.get('/me/sessions');
    expect(body.items).toMatchObject([
      { deviceName: 'Phone', method: 'email', isCurrent: true },
      { deviceName: 'New tablet', isCurrent: false },
      { deviceName: 'Old tablet', isCurrent: false },
    ]);
  });

  test('a request updates the last use', async ({ server }) => {
    server.clock.freezeAt('2027-03-01T08:00:00Z');
    const { api } = await server.createPassenger();
    server.clock.advanceBy(HOUR_MS);
    const { body } = await api.get('/me/sessions');
    expect(body.items[0].lastUsedAt).toBe('2027-03-01T09:00:00.000Z');
  });

  test('an expired session is not listed', async ({ server, passenger }) => {
    server.clock.advanceBy(31 * DAY_MS);
    const { api } = await server.createPassenger({ email: passenger.email });
    const { body } = await api.get('/me/sessions');
    expect(body.items).toMatchObject([{ isCurrent: true }]);
  });

  test('ending one leaves the others', async ({ server, passenger }) => {
    const tablet = await server.createPassenger({ email: passenger.email });
    const { body } = await tablet.api.get('/me/sessions');
    await passenger.api.delete(`/me/sessions/${body.items[0].id}`).expect(204);

    await tablet.api.get('/me').expect(401);
    await passenger.api.get('/me').expect(200);
  });

  test('ending one removes its push token', async ({ server }) => {
    const { id, api, sessionId } = await createPassengerWithRecords(server);
    await api.delete(`/me/sessions/${sessionId}`).expect(204);

    const tokens = await server.context.db
      .selectFrom('pushTokens')
      .selectAll()
      .where('userId', '=', id)
      .execute();
    expect(tokens).toEqual([]);
  });

  test('ending all takes effect on another instance', async ({
    server,
    passenger,
  }) => {
    const otherServer = await startSecondInstance(server);
    const tablet = await otherServer.createPassenger({
      email: passenger.email,
    });
    const socket = await openAuthenticatedSocket(otherServer.url, tablet.token);

    await passenger.api.delete('/me/sessions').expect(204);

    expect(await socket.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
    await tablet.api.get('/me').expect(401);
    await passenger.api.get('/me').expect(401);
  });
});
