import { expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../dev/server/databases';
import { countActiveJobs } from '../../test/databaseActivity';
import { startSecondInstance, test } from '../../test/fixtures';
import { createUniqueEmail, startTestServer } from '../../test/testServer';
import { openAuthenticatedSocket } from '../../test/testSocket';
import { createTestLine, createTestTrip } from '../../test/timetableFixtures';

test('both can start and migrate an empty database at the same moment', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const options = { environment: { DATABASE_URL: database.url } };

  const instances = await Promise.all([
    startTestServer(options),
    startTestServer(options),
  ]);

  for (const instance of instances) {
    onTestFinished(() => instance.stop());
    await instance.anonymous.get('/health').expect(200);
  }
});

test("a change on one reaches the other's sockets and cached board", async ({
  server,
  passenger,
}) => {
  const trip = await createTestTrip(server, await createTestLine(server), {
    departsInMinutes: 30,
  });
  const other = await startSecondInstance(server);
  const otherApi = other.createClient(passenger.token);
  const client = await openAuthenticatedSocket(other.url, passenger.token);
  await otherApi.get('/board?direction=outbound').expect(200);

  await server.staff.patch(`/staff/trips/${trip.id}`).send({ delayMinutes: 7 });

  const updatedTrip = await client.waitForEvent(
    'trip.updated',
    data => data.delayMinutes === 7
  );
  expect(
    (await otherApi.get('/board?direction=outbound')).body.items
  ).toContainEqual(updatedTrip);
});

test('a revocation on one holds on the other', async ({
  server,
  passenger,
}) => {
  const other = await startSecondInstance(server);
  const client = await openAuthenticatedSocket(other.url, passenger.token);

  await passenger.api.delete('/me/sessions').expect(204);

  expect(await client.closeCode).toBe(4401);
  await other
    .createClient(passenger.token)
    .get('/board?direction=outbound')
    .expect(401);
});

test('a rate limit reached on one holds on the other', async ({ server }) => {
  const other = await startSecondInstance(server);
  const email = createUniqueEmail();
  for (let count = 0; count < 5; count += 1) {
    await server.anonymous.post('/auth/email').send({ email }).expect(202);
  }

  await other.anonymous.post('/auth/email').send({ email }).expect(429);
});

test('each job runs once', async ({ server }) => {
  const other = await startSecondInstance(server);
  const passengers = await Promise.all(
    Array.from({ length: 8 }, () => server.createPassenger())
  );

  await Promise.all(passengers.map(({ api }) => api.post('/me/export')));

  await expect.poll(() => countActiveJobs(server)).toBe(0);
  const mailCounts = passengers.map(
    ({ email }) =>
      server.listMails(email).length + other.listMails(email).length
  );
  expect(mailCounts).toEqual(Array(8).fill(1));
});
