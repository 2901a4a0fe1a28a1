import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../../../test/fixtures';
import { createTestIncident } from '../../../test/incidentFixtures';
import { runOps } from '../../../test/runOps';
import { openAuthenticatedSocket } from '../../../test/testSocket';
import { createTestLine } from '../../../test/timetableFixtures';
import {
  anonymizeIncidents,
  exportIncidents,
} from '../../services/incidents/accountData';

const test = baseTest
  .extend('line', ({ server }) => createTestLine(server))
  .extend('incident', ({ passenger, line }) =>
    createTestIncident(passenger, line)
  )
  .extend('owner', ({ passenger: { api }, incident: { id } }) => ({
    getIncident: async () => (await api.get(`/incidents/${id}`)).body,
    postReply: (request = {}) =>
      api
        .post(`/incidents/${id}/replies`)
        .send({ body: 'It happened again.', ...request }),
    markSeen: (version: number) =>
      api.put(`/incidents/${id}/seen`).send({ version }),
    closeIncident: () => api.post(`/incidents/${id}/close`),
  }))
  .extend('operator', ({ server: { staff }, incident: { id }, line }) => ({
    getIncident: async () => (await staff.get(`/staff/incidents/${id}`)).body,
    listIds: async (query = {}) => {
      const { body } = await staff
        .get('/staff/incidents')
        .query({ lineId: line.id, ...query });
      return body.items.map(item => item.id);
    },
    postReply: (request = {}) =>
      staff
        .post(`/staff/incidents/${id}/replies`)
        .send({ body: 'That bus is in the workshop.', ...request }),
    setState: (state: string) =>
      staff.patch(`/staff/incidents/${id}`).send({ state }),
  }));

function summarizeTimeline({ timeline }) {
  return timeline.map(entry => `${entry.authorRole} ${entry.state ?? 'reply'}`);
}

describe('states', () => {
  test('the timeline keeps its order when timestamps are equal', async ({
    server,
    incident,
    owner,
    operator,
  }) => {
    server.clock.freezeAt(incident.createdAt);
    await operator.setState('in_review').expect(200);
    await operator.postReply().expect(201);
    await owner.postReply().expect(201);
    const { body } = await owner.closeIncident().expect(200);
    expect(summarizeTimeline(body)).toEqual([
      'passenger open',
      'operator in_review',
      'operator reply',
      'operator answered',
      'passenger reply',
      'passenger closed',
    ]);
  });

  test('parallel operator replies set answered once', async ({
    owner,
    operator,
  }) => {
    await Promise.all([operator.postReply(), operator.postReply()]);
    expect(summarizeTimeline(await owner.getIncident())).toEqual([
      'passenger open',
      'operator reply',
      'operator answered',
      'operator reply',
    ]);
  });

  test("a passenger's reply leaves the state unchanged", async ({ owner }) => {
    await owner.postReply();
    expect(await owner.getIncident()).toMatchObject({
      state: 'open',
      hasUnseenReply: false,
    });
  });

  test('closing twice stores one state change', async ({ owner, operator }) => {
    const { body } = await owner.closeIncident();
    await operator.setState('closed').expect(200);
    await owner.closeIncident().expect(200, body);
  });

  test('closed is final', async ({ owner, operator }) => {
    await operator.setState('closed');
    await operator.setState('in_review').expect(409);
    await operator.postReply().expect(409);
    await owner.postReply().expect(409);
  });

  test('answered cannot return to in_review', async ({ operator }) => {
    await operator.postReply();
    await operator.setState('in_review').expect(409);
  });

  test('staff cannot set answered without a reply', async ({ operator }) => {
    await operator.setState('answered').expect(400);
  });
});

describe('replies', () => {
  test('parallel replays store one reply', async ({
    passenger,
    incident,
    owner,
  }) => {
    const id = randomUUID();
    const [{ body: reply }] = await Promise.all([
      owner.postReply({ id }).expect(201),
      owner.postReply({ id }).expect(201),
    ]);
    await passenger.api
      .get(`/incidents/${incident.id}/replies`)
      .expect(200, { items: [reply] });
  });

  test('a replay succeeds after the incident is closed', async ({
    owner,
    operator,
  }) => {
    const { body: reply } = await owner.postReply();
    await operator.setState('closed');
    await owner.postReply({ id: reply.id }).expect(201, reply);
  });

  test("the id of another author's reply is refused", async ({
    owner,
    operator,
  }) => {
    const { body: reply } = await operator.postReply();
    await owner.postReply({ id: reply.id }).expect(409);
  });

  test.for([
    ['blank', ' \n '],
    ['NUL', 'a\0b'],
    ['1,001-character', 'a'.repeat(1001)],
  ])('a %s body is a 400', async ([, body], { owner }) => {
    await owner.postReply({ body }).expect(400);
  });

  test('exactly 30 of 35 parallel passenger replies are accepted', async ({
    owner,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 35 }, () => owner.postReply())
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(30).fill(201),
      ...Array(5).fill(429),
    ]);
  });
});

describe('seen marks', () => {
  test("a seen mark reaches the passenger's other devices", async ({
    server,
    passenger,
    owner,
    operator,
  }) => {
    await operator.postReply();
    const { version } = await owner.getIncident();
    const client = await openAuthenticatedSocket(server.url, passenger.token);
    await owner.markSeen(version).expect(200);
    expect(
      await client.waitForEvent(
        'incident.updated',
        data => data.version > version
      )
    ).toMatchObject({ hasUnseenReply: false });
  });

  test('a reply newer than the marked version stays unseen', async ({
    owner,
    operator,
  }) => {
    await operator.postReply();
    const { version } = await owner.getIncident();
    await operator.postReply();
    const { body } = await owner.markSeen(version);
    expect(body.hasUnseenReply).toBe(true);
  });
});

describe('ownership', () => {
  test.for([
    ['get', ''],
    ['get', '/replies'],
    ['post', '/replies'],
    ['put', '/seen'],
    ['post', '/close'],
  ])(
    '%s /incidents/:id%s is a 404 for another passenger',
    async ([method, suffix], { server, incident }) => {
      const { api } = await server.createPassenger();
      await api[method](`/incidents/${incident.id}${suffix}`)
        .send({ body: 'Hello.', version: 1 })
        .expect(404);
    }
  );

  test('events reach the owner alone', async ({
    server,
    passenger,
    line,
    operator,
  }) => {
    const otherPassenger = await server.createPassenger();
    const ownerClient = await openAuthenticatedSocket(
      server.url,
      passenger.token
    );
    const otherClient = await openAuthenticatedSocket(
      server.url,
      otherPassenger.token
    );

    const { body: reply } = await operator.postReply();
    expect(await ownerClient.waitForEvent('incident.reply')).toEqual(reply);
    await ownerClient.waitForEvent(
      'incident.updated',
      data => data.state === 'answered'
    );

    // A leaked event would have arrived before this later one.
    const otherIncident = await createTestIncident(otherPassenger, line);
    await otherClient.waitForEvent(
      'incident.updated',
      data => data.id === otherIncident.id
    );
    expect(
      otherClient.events.filter(event => event.type.startsWith('incident.'))
    ).toHaveLength(1);
  });
});

describe('GET /staff/incidents', () => {
  test("includes the passenger's contact details", async ({
    passenger,
    operator,
  }) => {
    expect((await operator.getIncident()).passenger).toEqual({
      name: 'Marina Alves',
      email: passenger.email,
      phone: '+5511900000142',
    });
  });

  test('filter=awaiting_reply follows who wrote last', async ({
    incident,
    owner,
    operator,
  }) => {
    const query = { filter: 'awaiting_reply' };
    expect(await operator.listIds(query)).toEqual([incident.id]);
    await operator.postReply();
    expect(await operator.listIds(query)).toEqual([]);
    await owner.postReply();
    expect(await operator.listIds(query)).toEqual([incident.id]);
  });

  test.for([{ state: 'closed' }, { severity: 'high' }])(
    'filters by %o',
    async (query, { passenger, line, operator }) => {
      const { id } = await createTestIncident(passenger, line, {
        severity: 'high',
      });
      await passenger.api.post(`/incidents/${id}/close`);
      expect(await operator.listIds(query)).toEqual([id]);
    }
  );
});

describe('account data', () => {
  test('the export holds each incident with its timeline', async ({
    server,
    passenger,
    owner,
    operator,
  }) => {
    await operator.postReply();
    expect(await exportIncidents(server.context, passenger.id)).toEqual([
      await owner.getIncident(),
    ]);
  });

  test('anonymization removes the passenger and all free text', async ({
    server,
    passenger,
    incident,
    owner,
    operator,
  }) => {
    await operator.postReply({ body: 'Thank you, Marina.' });
    await owner.postReply();
    await anonymizeIncidents(server.context, passenger.id);
    expect(await operator.getIncident()).toEqual({
      ...incident,
      userId: null,
      passenger: null,
      description: '',
      state: 'answered',
      isAwaitingReply: false,
      version: expect.any(Number),
      timeline: [
        expect.objectContaining({ state: 'open' }),
        expect.objectContaining({ state: 'answered' }),
      ],
    });
  });

  test('an anonymized incident accepts no reply', async ({
    server,
    passenger,
    operator,
  }) => {
    await anonymizeIncidents(server.context, passenger.id);
    await operator.postReply().expect(409);
  });
});

describe('ops incident', () => {
  test('list prints one row per open incident of the line', async ({
    server,
    line,
    incident,
  }) => {
    const { stdout } = await runOps(
      server,
      'incident',
      'list',
      '--line',
      line.code
    );
    expect(stdout.match(/(?<=^\| )[\da-f]{8}/gm)).toEqual([
      incident.id.slice(0, 8),
    ]);
  });

  test.for([
    ['review', [], 'in_review'],
    ['reply', ['Noted.'], 'answered'],
    ['close', [], 'closed'],
  ] as const)(
    '%s takes an id prefix and prints the new state',
    async ([command, args, expectedState], { server, incident, owner }) => {
      const idPrefix = incident.id.slice(0, 8);
      const { stdout } = await runOps(
        server,
        'incident',
        command,
        idPrefix,
        ...args
      );
      expect(stdout).toBe(`Incident ${idPrefix} is ${expectedState}.\n`);
      expect((await owner.getIncident()).state).toBe(expectedState);
    }
  );

  test("show prints a passenger's control characters as escapes", async ({
    server,
    incident,
    owner,
  }) => {
    await owner.postReply({ body: '<b>Late</b> 🚌\u001b[2J\nAgain' });
    const { stdout } = await runOps(server, 'incident', 'show', incident.id);
    expect(stdout).toContain('  > <b>Late</b> 🚌\\u001b[2J\n  > Again');
  });

  test('an unknown id fails with exit code 1', async ({ server }) => {
    expect(await runOps(server, 'incident', 'show', '00000000')).toMatchObject({
      exitCode: 1,
      stderr: 'error: No incident id starts with "00000000".\n',
    });
  });
});
