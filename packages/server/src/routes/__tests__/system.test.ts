import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test('GET /health reports ok', async ({ server }) => {
  await server.anonymous.get('/health').expect(200, { status: 'ok' });
});

test("every response carries the server's time", async ({ server }) => {
  server.clock.freezeAt('2027-01-08T08:40:00Z');
  const response = await server.anonymous.get('/unknown').expect(404);
  expect(Number(response.headers['x-server-time'])).toBe(
    Date.parse('2027-01-08T08:40:00Z')
  );
});

test('GET /operator lists the exact instants of offset changes', async ({
  server,
}) => {
  server.clock.freezeAt('2018-10-01T12:00:00Z');
  const { body } = await server.anonymous.get('/operator').expect(200);
  expect(body.utcOffsets.slice(-2)).toEqual([
    { startsAt: '2018-11-04T03:00:00.000Z', offsetMinutes: -120 },
    { startsAt: '2019-02-17T02:00:00.000Z', offsetMinutes: -180 },
  ]);
});

test('GET /openapi.json describes request bodies', async ({ server }) => {
  const { body } = await server.anonymous.get('/openapi.json').expect(200);
  const { schema } =
    body.paths['/auth/email/verify'].post.requestBody.content[
      'application/json'
    ];
  expect(schema.required).toEqual(['email', 'code']);
});

test('GET /metrics counts requests by route pattern', async ({ server }) => {
  await server.anonymous.get('/health');
  const { text } = await server.staff.get('/metrics').expect(200);
  expect(text).toContain('route="/health"');
});

test('malformed JSON is a 400 that names the cause', async ({ passenger }) => {
  const { body } = await passenger.api
    .put('/me')
    .type('json')
    .send('{"name":')
    .expect(400);
  expect(body.error.code).toBe('malformed_body');
});

test('an oversized body is a 413 that names the limit', async ({
  passenger,
}) => {
  const { body } = await passenger.api
    .put('/me')
    .send({ name: 'a'.repeat(40_000) })
    .expect(413);
  expect(body.error.message).toBe('The request body exceeds 32 KB.');
});

test.for(['not-an-id', '%E0%A4%A'])(
  'the path id %s is a 400',
  async (id, { passenger }) => {
    const { body } = await passenger.api.put(`/favorites/${id}`).expect(400);
    expect(body.error.code).toBe('invalid_input');
  }
);

test('a NUL in text is a 400 that names the field', async ({ passenger }) => {
  const { body } = await passenger.api
    .put('/me')
    .send({ name: 'Ana\0' })
    .expect(400);
  expect(Object.keys(body.error.fields)).toEqual(['name']);
});
