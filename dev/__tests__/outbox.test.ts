// The app's outbox against the real server, through a proxy that injects faults.

import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@vaivem/shared';
import fc from 'fast-check';
import { describe, expect, vi } from 'vitest';
import type { QueuedReport } from '../../packages/mobile/src/helpers/incidentReport';
import { test as baseTest } from '../../packages/server/test/fixtures';
import { createTestLine } from '../../packages/server/test/timetableFixtures';
import { FAULTS } from './support/faultyProxy';
import { startScenario, type Scenario } from './support/outboxScenario';

// A socket that never connects: only HTTP responses can confirm a report.
vi.stubGlobal(
  'WebSocket',
  class {
    close() {}
  }
);

const test = baseTest
  .extend('line', ({ server }) => createTestLine(server))
  .extend('scenario', async ({ server, line }, { onCleanup }) => {
    const scenario = await startScenario(server, line);
    onCleanup(scenario.stop);
    return scenario;
  });

function getDescriptions(reports: { description: string }[]) {
  return reports.map(report => report.description).sort();
}

describe('delivery', () => {
  test.for(FAULTS)(
    'after %s a retry stores the report once',
    async (fault, { scenario }) => {
      scenario.proxy.faults.push(fault);
      const { report, outcome } = await scenario.sendReport();
      expect(outcome).toBe('pending_send');
      expect(await scenario.phone.outbox.attemptDelivery(report.id)).toBe(
        'sent'
      );
      expect(await scenario.listStoredIncidents()).toHaveLength(1);
    }
  );

  test('occurredAt is fixed when the report is written', async ({
    scenario,
  }) => {
    scenario.proxy.faults.push('droppedRequest');
    const { report } = await scenario.sendReport();
    await scenario.advanceClock(3 * HOUR_MS);
    await scenario.phone.outbox.flushReports();
    expect(await scenario.listStoredIncidents()).toMatchObject([
      { occurredAt: report.occurredAt },
    ]);
  });

  test('a return to the foreground retries', async ({ scenario }) => {
    scenario.proxy.faults.push('droppedRequest');
    await scenario.sendReport();
    scenario.phone.session!.app.deviceStore.setState({ isForeground: false });
    scenario.phone.session!.app.deviceStore.setState({ isForeground: true });
    await expect.poll(scenario.listStoredIncidents).toHaveLength(1);
  });

  test('a timer retries', async ({ scenario, onTestFinished }) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    await scenario.phone.restartApp();
    scenario.proxy.faults.push('droppedRequest');
    await scenario.sendReport();
    vi.advanceTimersByTime(MINUTE_MS);
    await expect.poll(scenario.listStoredIncidents).toHaveLength(1);
  });

  test('a 429 makes no request before Retry-After, even after a restart', async ({
    scenario,
  }) => {
    await scenario.consumeReportLimit(10);
    const { report } = await scenario.sendReport();
    await scenario.advanceClock(50 * MINUTE_MS);
    // A request would consume this fault.
    scenario.proxy.faults.push('droppedRequest');
    await scenario.phone.restartApp();
    expect(await scenario.phone.outbox.attemptDelivery(report.id)).toBe(
      'rate_limited'
    );
    expect(scenario.proxy.faults).toHaveLength(1);
  });

  test('a 429 is retried after Retry-After', async ({ scenario }) => {
    await scenario.consumeReportLimit(10);
    const { report } = await scenario.sendReport();
    await scenario.advanceClock(HOUR_MS + MINUTE_MS);
    expect(await scenario.phone.outbox.attemptDelivery(report.id)).toBe('sent');
  });

  test("a rejected report keeps the server's message and blocks no other", async ({
    scenario,
  }) => {
    await scenario.sendReport({ lineIds: [randomUUID()] });
    expect((await scenario.sendReport()).outcome).toBe('sent');
    await scenario.phone.restartApp();
    expect(scenario.listQueuedReports()).toMatchObject([
      {
        delivery: {
          status: 'rejected',
          fields: { lineIds: 'A selected line does not exist.' },
        },
      },
    ]);
  });
});

describe('sessions', () => {
  test('a report survives session expiry', async ({ scenario }) => {
    await scenario.expireSession();
    const { report } = await scenario.sendReport();
    expect(scenario.phone.session).toBeNull();
    await scenario.phone.restartApp();
    await scenario.signInAgain();
    expect(await scenario.phone.outbox.attemptDelivery(report.id)).toBe('sent');
  });

  test("another passenger's sign-in erases it", async ({
    server,
    scenario,
  }) => {
    await scenario.expireSession();
    const { report } = await scenario.sendReport();
    await scenario.phone.signIn(await server.createPassenger());
    expect([...scenario.phone.storedEntries].join()).not.toContain(
      report.description
    );
  });

  test('a sign-out erases it', async ({ scenario }) => {
    scenario.proxy.faults.push('droppedRequest');
    const { report } = await scenario.sendReport();
    await scenario.phone.signOut();
    expect([...scenario.phone.storedEntries].join()).not.toContain(
      report.description
    );
  });
});

describe('storage', () => {
  test('with a full disk the report is sent directly', async ({ scenario }) => {
    scenario.phone.isStorageFull = true;
    expect(await scenario.sendReport()).toMatchObject({
      isDurable: true,
      outcome: 'sent',
    });
  });

  test('with a full disk and no connection the submission fails', async ({
    scenario,
  }) => {
    scenario.phone.isStorageFull = true;
    scenario.proxy.faults.push('droppedRequest');
    expect(await scenario.sendReport()).toMatchObject({
      isDurable: false,
      outcome: null,
    });
  });

  test('a corrupt entry is reported and affects no other', async ({
    scenario,
  }) => {
    const { phone } = scenario;
    scenario.proxy.faults.push('droppedRequest');
    const { report } = await scenario.sendReport();
    const key = [...phone.storedEntries.keys()].find(key =>
      key.endsWith(report.id)
    )!;
    phone.storedEntries.set(key.replace(report.id, 'truncated'), '{"id":');

    await phone.restartApp();
    expect(await phone.outbox.attemptDelivery(report.id)).toBe('sent');
    expect(phone.outbox.state.getState().unreadableIds).toEqual(['truncated']);
  });
});

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constant('submit' as const) },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        'submitInvalid',
        'retry',
        'killDuringRetry',
        'expireSession',
        'advanceClock',
        'toggleFullStorage'
      ),
    }
  ),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 2 }),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function killDuringRetry({ phone, proxy }: Scenario) {
  const abortController = new AbortController();
  await Promise.race([
    proxy.waitForRequest(abortController.signal),
    phone.outbox.flushReports(),
  ]);
  abortController.abort();
  await phone.restartApp();
}

/** Resolves to the report that the step submitted, if the app acknowledged it. */
async function runStep(scenario: Scenario, { action, faults }: Step) {
  const { phone, proxy } = scenario;
  proxy.faults.push(...faults);
  if (action === 'submit' || action === 'submitInvalid') {
    const overrides = action === 'submit' ? {} : { lineIds: [randomUUID()] };
    const { report, isDurable } = await scenario.sendReport(overrides);
    return isDurable ? report : undefined;
  }
  if (action === 'retry') await phone.outbox.flushReports();
  if (action === 'killDuringRetry') await killDuringRetry(scenario);
  if (action === 'expireSession') await scenario.expireSession();
  if (action === 'advanceClock') await scenario.advanceClock(40 * MINUTE_MS);
  if (action === 'toggleFullStorage') {
    phone.isStorageFull = !phone.isStorageFull;
  }
}

async function findLostReports(scenario: Scenario, reports: QueuedReport[]) {
  const phoneContents = [...scenario.phone.storedEntries.values()].join();
  const storedDescriptions = getDescriptions(
    await scenario.listStoredIncidents()
  );
  return reports.filter(
    ({ description }) =>
      !phoneContents.includes(description) &&
      !storedDescriptions.includes(description)
  );
}

const MAX_STEP_COUNT = 20;

/** Two hours of the report limit cover `MAX_STEP_COUNT` reports. */
async function recoverFromFaults(scenario: Scenario) {
  scenario.proxy.faults.length = 0;
  scenario.phone.isStorageFull = false;
  await scenario.phone.restartApp();
  await scenario.signInAgain();
  for (let hour = 0; hour < 2; hour++) {
    await scenario.advanceClock(HOUR_MS + MINUTE_MS);
    await scenario.phone.outbox.flushReports();
  }
}

test(
  'under any mix of faults each report is stored exactly once or is still on the phone',
  { timeout: 120_000 },
  async ({ server, line }) => {
    const property = fc.asyncProperty(
      fc.constantFrom(0, 9),
      fc.array(stepArbitrary, {
        minLength: 1,
        maxLength: MAX_STEP_COUNT,
        size: 'max',
      }),
      async (earlierReportCount, steps) => {
        const scenario = await startScenario(server, line);
        try {
          await scenario.consumeReportLimit(earlierReportCount);
          const reports: QueuedReport[] = [];
          for (const step of steps) {
            const report = await runStep(scenario, step);
            if (report) reports.push(report);
            if (!scenario.phone.session) await scenario.signInAgain();
            expect(await findLostReports(scenario, reports)).toEqual([]);
          }

          await recoverFromFaults(scenario);
          const isValid = (report: QueuedReport) =>
            report.lineIds.includes(line.id);
          const storedDescriptions = getDescriptions(
            await scenario.listStoredIncidents()
          );
          const validDescriptions = getDescriptions(reports.filter(isValid));
          // A submission that failed on a full disk may have been stored too.
          expect(storedDescriptions).toEqual(
            expect.arrayContaining(validDescriptions)
          );
          expect(storedDescriptions).toEqual([...new Set(storedDescriptions)]);
          expect(getDescriptions(scenario.listQueuedReports())).toEqual(
            getDescriptions(reports.filter(report => !isValid(report)))
          );
        } finally {
          await scenario.stop();
        }
      }
    );
    await fc.assert(property, { seed: 540, numRuns: 25 });
  }
);
