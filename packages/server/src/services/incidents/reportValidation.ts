// The checks on a report that need the clock or the database. The app shows
// their messages as they are, so those are in the passenger's language.

import {
  MINUTE_MS,
  type CreateIncidentRequest,
  type Incident,
  type Language,
} from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import { InvalidInputError } from '../errors';

// The app's estimate of the server's clock can be slightly ahead.
const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

type ValidatedFields = Pick<Incident, 'occurredAt' | 'lineIds' | 'tripId'>;

const FIELD_MESSAGES: Record<
  Language,
  Record<keyof ValidatedFields, string>
> = {
  en: {
    occurredAt: 'Must not be in the future.',
    lineIds: 'A selected line does not exist.',
    tripId: 'Must be a trip of a selected line.',
  },
  'pt-BR': {
    occurredAt: 'Não pode estar no futuro.',
    lineIds: 'Uma das linhas selecionadas não existe.',
    tripId: 'Deve ser uma viagem de uma linha selecionada.',
  },
};

// Archived lines count: the report may have been queued before that.
async function countLines(db: Database, lineIds: string[]): Promise<number> {
  const lines = await db
    .selectFrom('lines')
    .select('id')
    .where('id', '=', matchAny(lineIds))
    .execute();
  return lines.length;
}

// The lock keeps the trip from being deleted before the incident refers to it.
function lockTrip(
  db: Database,
  id: string
): Promise<{ id: string; lineId: string } | undefined> {
  return db
    .selectFrom('trips')
    .select(['id', 'lineId'])
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
}

/** A trip deleted while the report was queued gives a null `tripId`. */
export async function validateReport(
  db: Database,
  request: CreateIncidentRequest,
  { createdAt, language }: { createdAt: string; language: Language }
): Promise<ValidatedFields> {
  const createFieldError = (field: keyof ValidatedFields): InvalidInputError =>
    InvalidInputError.fromFields({ [field]: FIELD_MESSAGES[language][field] });

  const creationTime = Date.parse(createdAt);
  const occurrenceTime = Date.parse(request.occurredAt ?? createdAt);
  if (occurrenceTime > creationTime + CLOCK_SKEW_TOLERANCE_MS) {
    throw createFieldError('occurredAt');
  }

  const lineIds = [...new Set(request.lineIds)];
  if ((await countLines(db, lineIds)) < lineIds.length) {
    throw createFieldError('lineIds');
  }

  const trip = request.tripId ? await lockTrip(db, request.tripId) : undefined;
  if (trip && !lineIds.includes(trip.lineId)) throw createFieldError('tripId');

  return {
    occurredAt: new Date(Math.min(occurrenceTime, creationTime)).toISOString(),
    lineIds,
    tripId: trip?.id ?? null,
  };
}
