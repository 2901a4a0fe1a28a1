// Loads the sample operator and passenger, dated relative to the context's clock.

import {
  runInTransaction,
  type ServiceContext,
} from '../../packages/server/src/services/context';
import { listLines } from '../../packages/server/src/services/lines/lines';
import { updateLineStatus } from '../../packages/server/src/services/lines/lineStatus';
import { getOperatorNow } from '../../packages/server/src/services/operator/operatorTime';
import { runAudited } from '../../packages/server/src/services/staff/auditTrail';
import { importTimetable } from '../../packages/server/src/services/timetable/importTimetable';
import { updateTrip } from '../../packages/server/src/services/trips/tripEdits';
import { DISPATCHER_ACTOR, listDueEdits } from '../dispatcher/dueEdits';
import { seedSampleAnnouncements } from './announcements';
import { seedSampleIncidents } from './incidents';
import { seedSampleInvoices } from './invoices';
import { SAMPLE_LINES } from './lines';
import { seedSamplePassenger } from './passenger';
import { SAMPLE_EMAIL } from './profile';

interface Sample {
  userId: string;
  email: string;
  lineIdByCode: ReadonlyMap<string, string>;
}

async function seedLineStatuses(context: ServiceContext): Promise<void> {
  const sunday = getOperatorNow(context).endOf('week');
  await updateLineStatus(context, '12', {
    status: 'delayed',
    statusNote: 'Slow traffic on Marginal Tietê',
  });
  await updateLineStatus(context, '15', {
    status: 'suspended',
    statusNote: 'Back on Monday',
    cancelTripsThrough: sunday.toFormat('yyyy-MM-dd'),
  });
  await updateLineStatus(context, '21', {
    status: 'altered',
    statusNote: 'Stop 4 moved one block',
  });
}

/** Audited as the dispatcher's own edits, so that it continues these trips. */
async function seedTripProgress(context: ServiceContext): Promise<void> {
  for (const { tripId, request } of await listDueEdits(context)) {
    const details = { id: tripId, ...request };
    await runAudited(
      context,
      { actor: DISPATCHER_ACTOR, action: 'seed trip', details },
      transaction => updateTrip(transaction, tripId, request)
    );
  }
}

/** Runs in one transaction, on a migrated database without lines. */
export function seedSample(context: ServiceContext): Promise<Sample> {
  return runInTransaction(context, async transaction => {
    await importTimetable(transaction, SAMPLE_LINES);
    await seedLineStatuses(transaction);
    await seedTripProgress(transaction);

    const lines = await listLines(transaction);
    const sample = {
      userId: await seedSamplePassenger(transaction),
      email: SAMPLE_EMAIL,
      lineIdByCode: new Map(lines.map(line => [line.code, line.id])),
    };
    await seedSampleAnnouncements(transaction, sample);
    await seedSampleIncidents(transaction, sample);
    await seedSampleInvoices(transaction, sample);
    return sample;
  });
}
