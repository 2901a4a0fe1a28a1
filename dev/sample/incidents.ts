// The sample passenger's incident history, replayed through the real services.

import {
  MINUTE_MS,
  type AuthorRole,
  type IncidentSeverity,
  type IncidentType,
  type UpdateIncidentRequest,
} from '@vaivem/shared';
import type { ServiceContext } from '../../packages/server/src/services/context';
import { createIncident } from '../../packages/server/src/services/incidents/createIncident';
import {
  getPassengerActor,
  OPERATOR_ACTOR,
} from '../../packages/server/src/services/incidents/incidentQueries';
import {
  getIncident,
  markIncidentSeen,
} from '../../packages/server/src/services/incidents/incidents';
import { createReply } from '../../packages/server/src/services/incidents/replies';
import { setIncidentState } from '../../packages/server/src/services/incidents/states';
import { getOperatorNow } from '../../packages/server/src/services/operator/operatorTime';

type SampleUpdate = { minutesAfterReport: number; role: AuthorRole } & (
  UpdateIncidentRequest | { body: string }
);

interface SampleIncident {
  type: IncidentType;
  severity: IncidentSeverity;
  lineCode: string;
  description: string;
  daysAgo: number;
  time: { hour: number; minute: number };
  updates: SampleUpdate[];
  hasUnseenReply: boolean;
}

interface SamplePassenger {
  userId: string;
  lineIdByCode: ReadonlyMap<string, string>;
}

const SAMPLE_INCIDENTS: SampleIncident[] = [
  {
    type: 'missed_bus',
    severity: 'medium',
    lineCode: '12',
    description:
      'The bus left my stop four minutes early. I was crossing the street and had to wait for the next one.',
    daysAgo: 52,
    time: { hour: 6, minute: 41 },
    updates: [
      { minutesAfterReport: 95, role: 'operator', state: 'in_review' },
      {
        minutesAfterReport: 460,
        role: 'operator',
        body: 'You are right, and we are sorry. We reminded the driver to wait at each stop until its published time.',
      },
      { minutesAfterReport: 4400, role: 'operator', state: 'closed' },
    ],
    hasUnseenReply: false,
  },
  {
    type: 'cleanliness',
    severity: 'low',
    lineCode: '07',
    description:
      'Spilled coffee on seats 21 and 22, and the bin by the door was full.',
    daysAgo: 23,
    time: { hour: 7, minute: 5 },
    updates: [
      {
        minutesAfterReport: 130,
        role: 'operator',
        body: 'Thank you. The bus will be cleaned before the return trips today.',
      },
      {
        minutesAfterReport: 690,
        role: 'passenger',
        body: 'It was spotless on the way home. Thanks!',
      },
      { minutesAfterReport: 691, role: 'passenger', state: 'closed' },
    ],
    hasUnseenReply: false,
  },
  {
    type: 'delay',
    severity: 'low',
    lineCode: '07',
    description:
      'The first trip has reached my stop about 15 minutes late three days in a row.',
    daysAgo: 3,
    time: { hour: 6, minute: 18 },
    updates: [
      { minutesAfterReport: 112, role: 'operator', state: 'in_review' },
    ],
    hasUnseenReply: false,
  },
  {
    type: 'air_conditioning',
    severity: 'medium',
    lineCode: '12',
    description:
      'No cold air in the back half of the bus on the whole 18:10 return trip.',
    daysAgo: 1,
    time: { hour: 19, minute: 22 },
    updates: [
      { minutesAfterReport: 18, role: 'operator', state: 'in_review' },
      {
        minutesAfterReport: 113,
        role: 'operator',
        body: 'Thank you for telling us. That bus is in the workshop, and another one runs line 12 until it is repaired.',
      },
    ],
    hasUnseenReply: true,
  },
];

function freezeClock(context: ServiceContext, instant: number): ServiceContext {
  return { ...context, clock: { now: () => new Date(instant) } };
}

async function seedIncident(
  context: ServiceContext,
  { userId, lineIdByCode }: SamplePassenger,
  sample: SampleIncident
): Promise<void> {
  const { type, severity, description, lineCode } = sample;
  const lineId = lineIdByCode.get(lineCode);
  if (!lineId) throw new Error(`No sample line has the code ${lineCode}.`);
  const reportedAt = getOperatorNow(context)
    .minus({ days: sample.daysAgo })
    .set(sample.time)
    .toMillis();
  const { id } = await createIncident(
    freezeClock(context, reportedAt),
    userId,
    {
      type,
      severity,
      description,
      lineIds: [lineId],
    }
  );

  for (const update of sample.updates) {
    const updateContext = freezeClock(
      context,
      reportedAt + update.minutesAfterReport * MINUTE_MS
    );
    const actor =
      update.role === 'operator' ? OPERATOR_ACTOR : getPassengerActor(userId);
    if ('body' in update) await createReply(updateContext, actor, id, update);
    else await setIncidentState(updateContext, actor, id, update.state);
  }

  if (sample.hasUnseenReply) return;
  const incident = await getIncident(context, userId, id);
  await markIncidentSeen(context, userId, incident);
}

export async function seedSampleIncidents(
  context: ServiceContext,
  passenger: SamplePassenger
): Promise<void> {
  for (const sample of SAMPLE_INCIDENTS) {
    await seedIncident(context, passenger, sample);
  }
}
