// The state of the incident form: its initial values, its draft and its
// submission to the outbox.

import { zodResolver } from '@hookform/resolvers/zod';
import { incidentTripSchema } from '@vaivem/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSession } from '../../context/AppContext';
import {
  DEFAULT_REPORT_VALUES,
  getReportedTrip,
  reportFormSchema,
  storedReportValuesSchema,
  type QueuedReport,
  type Rejection,
  type ReportValues,
} from '../../helpers/incidentReport';
import { findKnownTrip, getTripResource } from '../../services/trips';
import { getReportDraftStore } from '../../stores/incidentDrafts';
import { getOutbox, type DeliveryOutcome } from '../../stores/outbox';
import type { PassengerSession } from '../../stores/passengerSession';
import { useLineById } from '../lines/useLines';

interface ReportFormParams {
  lineId?: string;
  tripId?: string;
  /** The rejected report to edit. */
  reportId?: string;
}

interface ReportForm {
  form: UseFormReturn<ReportValues>;
  /** Why the server refused the report being edited; null for a new one. */
  rejection: Rejection | null;
  isDraftRestored: boolean;
  /** Returns the discarded values, for an undo. */
  discardDraft(): ReportValues;
  discardReport(): void;
  /** Resolves to false when neither the phone nor the server could store it. */
  submitReport(values: ReportValues): Promise<boolean>;
  attemptDelivery(): Promise<DeliveryOutcome>;
}

function getPrefilledValues(
  { cache }: PassengerSession,
  { lineId, tripId }: ReportFormParams
): Partial<ReportValues> {
  if (!lineId) return {};
  const knownTrip =
    tripId &&
    findKnownTrip(cache, tripId, cache.getData(getTripResource(tripId)));
  return {
    lineIds: [lineId],
    trip: knownTrip ? incidentTripSchema.parse(knownTrip.trip) : null,
  };
}

/** A form without text is not kept, so its line does not reach the next report. */
function saveDraft(
  session: PassengerSession,
  values: ReportValues | null
): void {
  getReportDraftStore(session).setState({
    values: values?.description.trim() ? { ...values } : null,
  });
}

export function useReportForm(params: ReportFormParams): ReportForm {
  const session = useSession();
  const { capabilities, clock } = session.app;
  const outbox = getOutbox(session);
  const lineById = useLineById();

  const [reportId] = useState(
    () => params.reportId ?? capabilities.device.generateUuid()
  );
  const [editedReport] = useState(() => outbox.findReport(reportId));
  const [prefilledValues] = useState(() => getPrefilledValues(session, params));
  const [restoredDraft, setRestoredDraft] = useState(() =>
    editedReport ? null : getReportDraftStore(session).getState().values
  );
  const form = useForm<ReportValues>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      ...storedReportValuesSchema.parse(
        editedReport ?? restoredDraft ?? DEFAULT_REPORT_VALUES
      ),
      ...prefilledValues,
    },
  });

  const isSubmittedRef = useRef(false);

  function buildReport(values: ReportValues): Omit<QueuedReport, 'delivery'> {
    const now = new Date(clock.now()).toISOString();
    return {
      ...values,
      id: reportId,
      lineCodes: values.lineIds.flatMap(id => lineById.get(id)?.code ?? []),
      trip: getReportedTrip(values),
      occurredAt: values.occurredAt ?? now,
      createdAt: now,
    };
  }

  const saveValues = useEffectEvent((values: ReportValues) => {
    // A keyboard can commit its autocorrection while the screen closes.
    if (isSubmittedRef.current) return;
    if (editedReport) void outbox.updateReport(reportId, buildReport(values));
    else saveDraft(session, values);
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveValues(values),
      }),
    [form]
  );

  return {
    form,
    rejection:
      editedReport?.delivery.status === 'rejected'
        ? editedReport.delivery
        : null,
    isDraftRestored: restoredDraft !== null,
    discardDraft() {
      const discardedValues = form.getValues();
      form.reset({ ...DEFAULT_REPORT_VALUES, ...prefilledValues });
      setRestoredDraft(null);
      return discardedValues;
    },
    discardReport: () => void outbox.discardReports([reportId]),
    async submitReport(values) {
      const isStored = await outbox.submitReport({
        ...buildReport(values),
        delivery: { status: 'pending_send' },
      });
      isSubmittedRef.current = isStored;
      if (isStored && !editedReport) saveDraft(session, null);
      return isStored;
    },
    attemptDelivery: () => outbox.attemptDelivery(reportId),
  };
}
