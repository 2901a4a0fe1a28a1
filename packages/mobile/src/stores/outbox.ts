// Reports that the server has not yet accepted. Each is saved under its own key
// before it is sent, and removed only on the server's confirmation. The server
// deduplicates by id, so a report can be sent any number of times.

import { MINUTE_MS, type Incident } from '@vaivem/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { upsertById } from '../helpers/collections';
import { sortNewestFirst } from '../helpers/incidentList';
import {
  queuedReportSchema,
  toIncidentRequest,
  type Delivery,
  type QueuedReport,
} from '../helpers/incidentReport';
import { ApiError, isPermanentError } from '../services/apiErrors';
import { cacheIncident, sendIncident } from '../services/incidents';
import type { StorageArea } from '../services/phoneStorage';
import type { PassengerSession } from './passengerSession';
import { scopeToSession } from './sessionScope';
import { startSyncTask } from './syncTask';

const DEFAULT_RETRY_AFTER_MS = MINUTE_MS;

/** Null when the report was discarded, or the session ended, meanwhile. */
export type DeliveryOutcome = Delivery['status'] | 'sent' | null;

interface OutboxState {
  reports: QueuedReport[];
  /** Entries that failed to load. They stay stored: the next start may read them. */
  unreadableIds: string[];
}

function readOutboxState(storage: StorageArea): OutboxState {
  const state: OutboxState = { reports: [], unreadableIds: [] };
  for (const id of storage.listKeys()) {
    const report = storage.readValue(id, queuedReportSchema);
    if (report) state.reports.push(report);
    else state.unreadableIds.push(id);
  }
  return state;
}

function isDue(delivery: Delivery, now: number): boolean {
  return delivery.status === 'rate_limited'
    ? delivery.retryAt <= now
    : delivery.status === 'pending_send';
}

function getDeliveryAfterError(error: ApiError, now: number): Delivery {
  const { status, retryAfterMs, fields, message } = error;
  if (status === 429) {
    const retryAt = now + (retryAfterMs ?? DEFAULT_RETRY_AFTER_MS);
    return { status: 'rate_limited', retryAt };
  }
  return isPermanentError(error)
    ? { status: 'rejected', message, fields }
    : { status: 'pending_send' };
}

class Outbox {
  readonly state: StoreApi<OutboxState>;
  /** Sends the reports that are due, and resolves when the attempt has ended. */
  readonly flushReports: () => Promise<void>;
  private readonly storage: StorageArea;
  private readonly confirmedIds = new Set<string>();

  constructor(private readonly session: PassengerSession) {
    this.storage = session.unsentStorage.openArea('outbox');
    this.state = createStore(() => readOutboxState(this.storage));
    this.flushReports = startSyncTask(session, () => this.sendDueReports());
  }

  findReport(id: string): QueuedReport | undefined {
    return this.state.getState().reports.find(report => report.id === id);
  }

  /**
   * Resolves to true once the report is durable: on the phone or, if the phone
   * cannot store it, on the server. On false the caller holds the only copy.
   */
  async submitReport(report: QueuedReport): Promise<boolean> {
    if (await this.storage.writeValue(report.id, report)) {
      this.setReport(report);
      return true;
    }

    // Undoes the failed write in the storage's in-memory copy.
    const previousReport = this.findReport(report.id);
    if (previousReport) {
      await this.storage.writeValue(report.id, previousReport);
    } else await this.storage.removeValues([report.id]);

    return this.deliverReport(report).then(
      () => true,
      () => false
    );
  }

  async attemptDelivery(id: string): Promise<DeliveryOutcome> {
    await this.flushReports();
    if (this.session.signal.aborted) return null;
    if (this.confirmedIds.has(id)) return 'sent';
    return this.findReport(id)?.delivery.status ?? null;
  }

  /** Does nothing once the report has left the outbox. */
  async updateReport(
    id: string,
    changes: Partial<QueuedReport>
  ): Promise<void> {
    const report = this.findReport(id);
    if (!report) return;
    const updatedReport = { ...report, ...changes };
    this.setReport(updatedReport);
    await this.storage.writeValue(id, updatedReport);
  }

  /** The incident enters the list before its report leaves, so the row stays. */
  confirmIncident(incident: Incident): Promise<void> {
    this.confirmedIds.add(incident.id);
    cacheIncident(this.session.cache, incident);
    return this.discardReports([incident.id]);
  }

  async discardReports(ids: readonly string[]): Promise<void> {
    this.state.setState(({ reports, unreadableIds }) => ({
      reports: reports.filter(({ id }) => !ids.includes(id)),
      unreadableIds: unreadableIds.filter(id => !ids.includes(id)),
    }));
    await this.storage.removeValues(ids);
  }

  private setReport(report: QueuedReport): void {
    this.state.setState(({ reports }) => ({
      reports: upsertById(reports, [report]),
    }));
  }

  private async deliverReport(report: QueuedReport): Promise<void> {
    const request = toIncidentRequest(report);
    await this.confirmIncident(await sendIncident(this.session.api, request));
  }

  /** Oldest first. An error response affects one report; no response ends the run. */
  private async sendDueReports(): Promise<void> {
    const { clock } = this.session.app;
    const { reports } = this.state.getState();
    for (const { id } of sortNewestFirst(reports).reverse()) {
      const report = this.findReport(id);
      if (!report || !isDue(report.delivery, clock.now())) continue;
      try {
        await this.deliverReport(report);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        await this.updateReport(id, {
          delivery: getDeliveryAfterError(error, clock.now()),
        });
      }
    }
  }
}

export const getOutbox = scopeToSession(session => new Outbox(session));
