// A report before the server accepts it: in the form, as a draft, and queued.

import {
  createIncidentRequestSchema,
  idSchema,
  incidentTripSchema,
  instantSchema,
  type CreateIncidentRequest,
  type IncidentTrip,
} from '@vaivem/shared';
import { z } from 'zod';

/** The server's rules. A null `occurredAt` means the moment of submission. */
export const reportFormSchema = createIncidentRequestSchema
  .pick({ type: true, severity: true, description: true, lineIds: true })
  .extend({
    occurredAt: instantSchema.nullable(),
    trip: incidentTripSchema.nullable(),
  });
export type ReportValues = z.infer<typeof reportFormSchema>;

/** Without length rules, so that stored text never reads as corrupt. */
export const storedReportValuesSchema = reportFormSchema.extend({
  description: z.string(),
  lineIds: z.array(idSchema),
});

export const DEFAULT_REPORT_VALUES: ReportValues = {
  type: 'delay',
  severity: 'medium',
  description: '',
  lineIds: [],
  occurredAt: null,
  trip: null,
};

const deliverySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending_send') }),
  /** `retryAt` is in epoch milliseconds on the server's clock. */
  z.object({ status: z.literal('rate_limited'), retryAt: z.number() }),
  z.object({
    status: z.literal('rejected'),
    message: z.string(),
    fields: z.record(z.string(), z.string()),
  }),
]);
export type Delivery = z.infer<typeof deliverySchema>;
export type Rejection = Extract<Delivery, { status: 'rejected' }>;

export const queuedReportSchema = storedReportValuesSchema.extend({
  id: idSchema,
  lineCodes: z.array(z.string()),
  occurredAt: instantSchema,
  createdAt: instantSchema,
  delivery: deliverySchema,
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

/** The trip applies only while its line is selected. */
export function getReportedTrip({
  trip,
  lineIds,
}: Pick<ReportValues, 'trip' | 'lineIds'>): IncidentTrip | null {
  return trip && lineIds.includes(trip.lineId) ? trip : null;
}

export function toIncidentRequest(report: QueuedReport): CreateIncidentRequest {
  const { id, type, severity, description, lineIds, occurredAt, trip } = report;
  return {
    id,
    type,
    severity,
    description,
    lineIds,
    occurredAt,
    tripId: trip?.id,
  };
}
