// One passenger's phone, connected to the real server through the faulty proxy.

import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { QueuedReport } from '../../../packages/mobile/src/helpers/incidentReport';
import { createTestIncident } from '../../../packages/server/test/incidentFixtures';
import type { TestServer } from '../../../packages/server/test/testServer';
import type { TestLine } from '../../../packages/server/test/timetableFixtures';
import { startFaultyProxy } from './faultyProxy';
import { TestPhone } from './testPhone';

export async function startScenario(server: TestServer, line: TestLine) {
  const proxy = await startFaultyProxy(server);
  const phone = new TestPhone(proxy.url);
  let passenger = await server.createPassenger();
  await phone.startApp();
  await phone.signIn(passenger);

  function buildReport(overrides: Partial<QueuedReport> = {}): QueuedReport {
    const now = server.clock.now().toISOString();
    return {
      id: randomUUID(),
      type: 'overcrowding',
      severity: 'high',
      // Unique, so that a duplicate under another id is detected.
      description: `Report ${randomUUID()}`,
      lineIds: [line.id],
      lineCodes: [line.code],
      trip: null,
      occurredAt: now,
      createdAt: now,
      delivery: { status: 'pending_send' },
      ...overrides,
    };
  }

  return {
    proxy,
    phone,
    buildReport,

    /** Submits a report and makes one attempt, as the form does. */
    async sendReport(overrides?: Partial<QueuedReport>) {
      const report = buildReport(overrides);
      const { outbox } = phone;
      // Awaits the run that a new outbox starts, so the report gets one attempt.
      await outbox.flushReports();
      const isDurable = await outbox.submitReport(report);
      return {
        report,
        isDurable,
        outcome: await outbox.attemptDelivery(report.id),
      };
    },

    listQueuedReports: () => phone.outbox.state.getState().reports,

    listStoredIncidents: () =>
      server.context.db
        .selectFrom('incidents')
        .selectAll()
        .where('userId', '=', passenger.id)
        .where('type', '=', 'overcrowding')
        .execute(),

    /** Reports incidents of another type from a second device. */
    async consumeReportLimit(count: number) {
      for (let index = 0; index < count; index++) {
        await createTestIncident(passenger, line);
      }
    },

    async advanceClock(durationMs: number) {
      server.clock.advanceBy(durationMs);
      // Any response synchronizes the app's clock.
      await phone.session!.app.publicApi.send({
        method: 'GET',
        path: '/health',
      });
    },

    expireSession: () => passenger.api.delete('/me/sessions'),

    async signInAgain() {
      passenger = await server.createPassenger({ email: passenger.email });
      await phone.signIn(passenger);
    },

    async stop() {
      await phone.killApp();
      proxy.stop();
      expect(phone.reportedErrors).toEqual([]);
    },
  };
}

export type Scenario = Awaited<ReturnType<typeof startScenario>>;
