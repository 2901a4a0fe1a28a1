// Access control for every route in /openapi.json. A new route is tested without
// an edit here, and fails until it is listed if it is public or takes an id.

import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@vaivem/shared';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createPassengerWithRecords } from '../../../test/accountFixtures';
import { runOps } from '../../../test/runOps';
import { startTestServer } from '../../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const owner = await createPassengerWithRecords(server);
const otherPassenger = await server.createPassenger();

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /operator',
  'POST /auth/email',
  'POST /auth/email/verify',
  'POST /auth/google',
  'GET /privacy',
  'GET /delete-account',
  'POST /delete-account',
  'POST /confirm-deletion',
  'GET /unsubscribe/{token}',
  'POST /unsubscribe/{token}',
];

/** Their ids name the operator's data, which every passenger may read. */
const SHARED_RESOURCE_ROUTES = [
  'GET /lines/{id}/stops',
  'GET /lines/{id}/trips',
  'GET /trips/{id}',
  'PUT /favorites/{lineId}',
  'DELETE /favorites/{lineId}',
  'GET /announcements/{id}',
  'PUT /announcements/{id}/read',
];

const OWNED_RESOURCE_ROUTES = [
  { route: 'DELETE /me/sessions/{id}', id: owner.sessionId },
  { route: 'GET /incidents/{id}', id: owner.incident.id },
  { route: 'GET /incidents/{id}/replies', id: owner.incident.id },
  {
    route: 'POST /incidents/{id}/replies',
    id: owner.incident.id,
    body: { body: 'A reply' },
  },
  {
    route: 'PUT /incidents/{id}/seen',
    id: owner.incident.id,
    body: { version: 1 },
  },
  { route: 'POST /incidents/{id}/close', id: owner.incident.id },
  { route: 'GET /invoices/{id}', id: owner.invoice.id },
];

const { body: document } = await server.anonymous.get('/openapi.json');

function listRoutes(access: 'public' | 'passenger' | 'staff') {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) =>
        access === 'public'
          ? security.length === 0
          : security.some(scheme => access in scheme)
      )
      .map(([method]) => `${method.toUpperCase()} ${path}`)
  );
}

function sendRequest(client, route: string, id: string = randomUUID()) {
  const [method, path] = route.split(' ');
  return client[method.toLowerCase()](path.replace(/\{\w+\}/g, id));
}

async function createExpiredToken() {
  server.clock.advanceBy(-31 * DAY_MS);
  const { token } = await server.createPassenger();
  server.clock.reset();
  return token;
}

async function createEndedToken(deletedPath: string) {
  const { api, token } = await server.createPassenger();
  await api.delete(deletedPath).expect(204);
  return token;
}

async function createRevokedStaffKey() {
  const { stdout } = await runOps(server, 'key', 'create', 'revoked');
  await runOps(server, 'key', 'revoke', 'revoked');
  return stdout.trim();
}

const INVALID_TOKENS = {
  missing: null,
  malformed: 'not-a-token',
  unsigned: new UnsecuredJWT(decodeJwt(owner.token)).encode(),
  wrongSecret: await new SignJWT(decodeJwt(owner.token))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(new Uint8Array(32)),
  expired: await createExpiredToken(),
  endedSession: await createEndedToken('/me/sessions'),
  deletedAccount: await createEndedToken('/me'),
  revokedStaffKey: await createRevokedStaffKey(),
};

async function expectUnauthorized(
  route: string,
  tokens: Record<string, string | null>
) {
  for (const [name, token] of Object.entries(tokens)) {
    const client = token ? server.createClient(token) : server.anonymous;
    expect((await sendRequest(client, route)).status, name).toBe(401);
  }
}

describe('route classification', () => {
  test('only the listed routes are public', () => {
    expect(listRoutes('public').sort()).toEqual(PUBLIC_ROUTES.toSorted());
  });

  test('no route under /staff accepts a passenger', () => {
    expect(
      listRoutes('passenger').filter(route => route.includes(' /staff'))
    ).toEqual([]);
  });

  test('each passenger route with an id is listed as shared or owned', () => {
    const listedRoutes = [
      ...SHARED_RESOURCE_ROUTES,
      ...OWNED_RESOURCE_ROUTES.map(({ route }) => route),
    ];
    expect(
      listRoutes('passenger')
        .filter(route => route.includes('{'))
        .sort()
    ).toEqual(listedRoutes.sort());
  });
});

test.for(listRoutes('passenger'))('%s needs a live session', route =>
  expectUnauthorized(route, { ...INVALID_TOKENS, staffKey: server.staffKey })
);

test.for(listRoutes('staff'))('%s needs a live staff key', route =>
  expectUnauthorized(route, { ...INVALID_TOKENS, passenger: owner.token })
);

describe("another passenger's data", () => {
  test.for(OWNED_RESOURCE_ROUTES)(
    '$route answers 404',
    async ({ route, id, body }) => {
      await sendRequest(otherPassenger.api, route, id).send(body).expect(404);
    }
  );

  test.for(listRoutes('passenger').filter(route => /^GET [^{]+$/.test(route)))(
    '%s does not include it',
    async route => {
      const { text } = await sendRequest(otherPassenger.api, route).expect(200);
      const privateValues = [
        ...owner.personalValues,
        ...OWNED_RESOURCE_ROUTES.map(({ id }) => id),
      ];
      expect(privateValues.filter(value => text.includes(value))).toEqual([]);
    }
  );

  test('replaying its incident id does not return the incident', async () => {
    const response = await otherPassenger.api.post('/incidents').send({
      id: owner.incident.id,
      type: 'delay',
      severity: 'low',
      description: 'The bus came late.',
      lineIds: [owner.line.id],
    });
    expect(response.clientError).toBe(true);
    expect(response.text).not.toContain(owner.incident.description);
  });
});
