// Sends seeded input to every route in /openapi.json. Most values follow the
// route's schema, so that requests get past validation and reach the database.

import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createPassengerWithRecords } from '../../test/accountFixtures';
import { publishTestAnnouncement } from '../../test/announcementFixtures';
import { startTestServer } from '../../test/testServer';
import { createTestLine, createTestTrip } from '../../test/timetableFixtures';

const server = await startTestServer();
afterAll(() => server.stop());

const { body: document } = await server.anonymous.get('/openapi.json');
const operations = Object.entries(document.paths).flatMap(
  ([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      path,
    }))
);

const edgeCaseText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\ud800',
  "'; drop table users; --",
  '<script>',
  '%',
  '\\',
  '__proto__',
  '\r\nBcc: a@example.com',
  '🚌'.repeat(80),
  'a'.repeat(3000)
);
const edgeCaseNumber = fc.constantFrom(
  -1,
  0,
  1,
  1.5,
  1440,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53,
  1e308
);
const date = fc.constantFrom(
  '2027-01-08',
  '2000-01-01',
  '2999-12-31',
  '2027-02-30',
  '0000-01-01'
);
const instant = fc
  .tuple(
    date,
    fc.constantFrom(
      'T00:00:00Z',
      'T06:30:00-03:00',
      'T23:59:59.999999999+23:59',
      'T24:00:00Z'
    )
  )
  .map(parts => parts.join(''));

function createConformingValue(schema, knownValues) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'date') return date;
  if (schema.format === 'date-time') return instant;
  if (schema.format === 'email') {
    return fc.nat().map(number => `user${number}@example.com`);
  }
  if (schema.format === 'uuid') return fc.constantFrom(...knownValues.ids);
  if (schema.items) {
    return fc.array(createValue(schema.items, knownValues), { maxLength: 3 });
  }
  if (schema.properties) {
    const entries = Object.entries(schema.properties).map(
      ([name, property]) => [name, createValue(property, knownValues, name)]
    );
    return fc.record(Object.fromEntries(entries), {
      requiredKeys: schema.required ?? [],
    });
  }

  const [type] = [schema.type].flat();
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') {
    return fc.oneof(fc.nat(10), edgeCaseNumber);
  }
  return fc.string({ unit: 'grapheme', minLength: schema.minLength });
}

function createValue(schema, knownValues, name?) {
  const conformingValue =
    name in knownValues
      ? fc.constant(knownValues[name])
      : createConformingValue(schema, knownValues);
  return fc.oneof(
    { arbitrary: conformingValue, weight: 12 },
    edgeCaseText,
    fc.jsonValue({ maxDepth: 2 })
  );
}

function buildUrl(path, parameters, values) {
  const query = new URLSearchParams();
  parameters.forEach((parameter, index) => {
    const value =
      typeof values[index] === 'string'
        ? values[index].toWellFormed()
        : JSON.stringify(values[index]);
    if (parameter.in === 'path') {
      path = path.replace(`{${parameter.name}}`, encodeURIComponent(value));
    } else if (value !== undefined) query.set(parameter.name, value);
  });
  return `${path}?${query}`;
}

test.for(operations)(
  '$method $path never fails with a 5xx',
  async ({ method, path, parameters = [], requestBody, tags }) => {
    const passenger = await createPassengerWithRecords(server);
    const line = await createTestLine(server);
    const trip = await createTestTrip(server, line, { departsInMinutes: 30 });
    const records = [
      line,
      trip,
      line.stops.outbound[0],
      passenger.incident,
      passenger.invoice,
      await publishTestAnnouncement(server),
    ];
    const { reference, month, pixCode, slipUrl } = passenger.invoice;
    const knownValues = {
      ids: records.map(({ id }) => id),
      code: line.code,
      lineCode: line.code,
      reference,
      month,
      pixCode,
      slipUrl,
    };

    const client = tags.includes('staff') ? server.staff : passenger.api;
    const [mediaType, content] =
      Object.entries(requestBody?.content ?? {})[0] ?? [];
    const parameterValues = parameters.map(({ name, schema, required }) => {
      const value = createValue(schema, knownValues, name);
      return required ? value : fc.option(value, { nil: undefined, freq: 2 });
    });
    const bodies = content
      ? createValue(content.schema, knownValues)
      : fc.constant(undefined);

    await fc.assert(
      fc.asyncProperty(
        fc.tuple(...parameterValues),
        bodies,
        async (values, body) => {
          const request = client[method](buildUrl(path, parameters, values));
          if (mediaType) {
            request
              .type(mediaType)
              .send(
                mediaType === 'application/json'
                  ? JSON.stringify(body)
                  : { ...body }
              );
          }
          const response = await request;

          expect(response.status).toBeLessThan(500);
          expect(response.text).not.toMatch(/\.[jt]s:\d+:\d+/);
        }
      ),
      {
        seed: 20270108,
        numRuns: parameters.length > 0 || content ? 25 : 1,
        endOnFailure: true,
      }
    );
  }
);
