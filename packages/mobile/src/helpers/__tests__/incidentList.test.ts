import type { Incident, IncidentPage } from '@vaivem/shared';
import {
  applySeenVersions,
  isOpenIncident,
  mergeQueuedReports,
  upsertIncident,
} from '../incidentList';
import type { QueuedReport } from '../incidentReport';

function buildIncident(day: number, overrides: Partial<Incident> = {}) {
  return {
    id: `day-${day}`,
    createdAt: `2027-01-0${day}T09:00:00.000Z`,
    state: 'open',
    hasUnseenReply: false,
    version: 1,
    ...overrides,
  } as Incident;
}

function buildQueuedReport(day: number) {
  const { id, createdAt } = buildIncident(day);
  return {
    id,
    createdAt,
    delivery: { status: 'pending_send' },
  } as QueuedReport;
}

const answeredIncident = buildIncident(5, {
  state: 'answered',
  hasUnseenReply: true,
  version: 3,
});
const firstPage: IncidentPage = {
  items: [answeredIncident, buildIncident(4)],
  nextCursor: 'older',
  openCount: 7,
  unseenCount: 2,
};

describe('upsertIncident', () => {
  test('puts a new incident first and counts it', () => {
    expect(upsertIncident(firstPage, buildIncident(6))).toEqual({
      ...firstPage,
      items: [buildIncident(6), ...firstPage.items],
      openCount: 8,
    });
  });

  test('replaces a closed incident in place and no longer counts it', () => {
    const closedIncident = buildIncident(4, { state: 'closed' });
    expect(upsertIncident(firstPage, closedIncident)).toEqual({
      ...firstPage,
      items: [answeredIncident, closedIncident],
      openCount: 6,
    });
  });

  test('ignores an incident of a page that is not loaded', () => {
    expect(upsertIncident(firstPage, buildIncident(1))).toBe(firstPage);
  });
});

describe('applySeenVersions', () => {
  test('a seen reply leaves the count', () => {
    expect(applySeenVersions(firstPage, { 'day-5': 3 }).unseenCount).toBe(1);
  });

  test('a reply newer than the seen version stays in the count', () => {
    expect(applySeenVersions(firstPage, { 'day-5': 2 }).unseenCount).toBe(2);
  });
});

describe('mergeQueuedReports', () => {
  test('lists unsent reports first, newest first', () => {
    const rows = mergeQueuedReports(firstPage.items, [
      buildQueuedReport(1),
      buildQueuedReport(2),
    ]);
    expect(rows.map(row => row.id)).toEqual([
      'day-2',
      'day-1',
      'day-5',
      'day-4',
    ]);
  });

  test("lists only the server's copy after a lost response", () => {
    expect(mergeQueuedReports(firstPage.items, [buildQueuedReport(5)])).toEqual(
      firstPage.items
    );
  });
});

test('a queued report is not an open incident', () => {
  expect(isOpenIncident(buildQueuedReport(1))).toBe(false);
});
