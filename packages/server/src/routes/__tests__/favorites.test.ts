import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createTestLine } from '../../../test/timetableFixtures';

test('starring twice keeps one favourite', async ({ server, passenger }) => {
  const line = await createTestLine(server);
  const { body: favorite } = await passenger.api
    .put(`/favorites/${line.id}`)
    .expect(200);
  await passenger.api.put(`/favorites/${line.id}`).expect(200, favorite);
  await passenger.api.get('/favorites').expect(200, { items: [favorite] });
});

test('removing a star twice succeeds', async ({ server, passenger }) => {
  const line = await createTestLine(server);
  await passenger.api.put(`/favorites/${line.id}`);
  await passenger.api.delete(`/favorites/${line.id}`).expect(204);
  await passenger.api.delete(`/favorites/${line.id}`).expect(204);
  await passenger.api.get('/favorites').expect(200, { items: [] });
});

test("removing a star leaves another passenger's star", async ({
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  const otherPassenger = await server.createPassenger();
  await otherPassenger.api.put(`/favorites/${line.id}`);
  await passenger.api.delete(`/favorites/${line.id}`);
  expect((await otherPassenger.api.get('/favorites')).body.items).toHaveLength(
    1
  );
});

test('starring an unknown line is a 404', async ({ passenger }) => {
  await passenger.api.put(`/favorites/${randomUUID()}`).expect(404);
});
