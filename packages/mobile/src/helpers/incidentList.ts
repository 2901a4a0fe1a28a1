// Builds the Incidents tab's list from the server's pages and the outbox.

import type { Incident, IncidentPage, IncidentState } from '@vaivem/shared';
import { upsertById } from './collections';
import type { Delivery, QueuedReport } from './incidentReport';

export type ListedIncident = Incident | QueuedReport;
export type IncidentStatus = IncidentState | Delivery['status'];
export type IncidentFilter = 'all' | 'open';

const OPEN_STATUSES: IncidentStatus[] = ['open', 'in_review', 'answered'];

export function getIncidentStatus(incident: ListedIncident): IncidentStatus {
  return 'delivery' in incident ? incident.delivery.status : incident.state;
}

export function isOpenIncident(incident: ListedIncident): boolean {
  return OPEN_STATUSES.includes(getIncidentStatus(incident));
}

function hasUnseenReply(incident: ListedIncident): boolean {
  return 'hasUnseenReply' in incident && incident.hasUnseenReply;
}

export function sortNewestFirst<Item extends ListedIncident>(
  items: readonly Item[]
): Item[] {
  return [...items].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}

/** The counts include unloaded pages, so they change by the difference. */
export function replacePageItems(
  page: IncidentPage,
  items: Incident[]
): IncidentPage {
  const countDifference = (isCounted: (item: Incident) => boolean): number =>
    items.filter(isCounted).length - page.items.filter(isCounted).length;
  return {
    ...page,
    items,
    openCount: page.openCount + countDifference(isOpenIncident),
    unseenCount: page.unseenCount + countDifference(hasUnseenReply),
  };
}

/** Ignores an incident that belongs to a page that is not loaded. */
export function upsertIncident(
  page: IncidentPage,
  incident: Incident
): IncidentPage {
  const isOnUnloadedPage =
    page.nextCursor !== undefined &&
    page.items.every(item => item.createdAt > incident.createdAt);
  if (isOnUnloadedPage) return page;
  return replacePageItems(
    page,
    sortNewestFirst(upsertById(page.items, [incident]))
  );
}

/** Applies the seen marks that the server has not yet confirmed. */
export function applySeenVersions(
  page: IncidentPage,
  seenVersionById: Record<string, number>
): IncidentPage {
  return replacePageItems(
    page,
    page.items.map(item =>
      item.version <= (seenVersionById[item.id] ?? 0)
        ? { ...item, hasUnseenReply: false }
        : item
    )
  );
}

/**
 * Unsent reports come first. After a lost response a report is in both lists,
 * and the server's copy is shown.
 */
export function mergeQueuedReports(
  incidents: readonly Incident[],
  queuedReports: readonly QueuedReport[]
): ListedIncident[] {
  const acceptedIds = new Set(incidents.map(incident => incident.id));
  const unsentReports = queuedReports.filter(({ id }) => !acceptedIds.has(id));
  return [...sortNewestFirst(unsentReports), ...incidents];
}
