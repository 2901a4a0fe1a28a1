// Reads stop patterns with their stops.

import {
  resolvePatternStops,
  type LineTripPage,
  type Stop,
} from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import type { ServiceContext } from '../context';
import type { StopPattern } from '../timetable/lineTimetable';

export const STOP_LOCATION_COLUMNS = [
  'id',
  'lineId',
  'direction',
  'name',
  'street',
  'district',
  'lat',
  'lng',
] as const;

export function listPatternsByIds(
  db: Database,
  patternIds: readonly string[]
): Promise<StopPattern[]> {
  return db
    .selectFrom('stopPatterns')
    .select(['id', 'stopIds', 'offsetMinutes'])
    .where('id', '=', matchAny([...new Set(patternIds)]))
    .orderBy('id')
    .execute();
}

/** Lists each stop once, however many of the patterns serve it. */
export async function loadStopPatterns(
  { db }: ServiceContext,
  patternIds: readonly string[]
): Promise<Pick<LineTripPage, 'stopPatterns' | 'stops'>> {
  const patterns = await listPatternsByIds(db, patternIds);
  const stopIds = new Set(patterns.flatMap(pattern => pattern.stopIds));
  const stops = await db
    .selectFrom('stops')
    .select(STOP_LOCATION_COLUMNS)
    .where('id', '=', matchAny([...stopIds]))
    .orderBy('id')
    .execute();

  const indexByStopId = new Map(stops.map((stop, index) => [stop.id, index]));
  return {
    stops,
    stopPatterns: patterns.map(pattern => ({
      id: pattern.id,
      stopIndexes: pattern.stopIds.flatMap(id => indexByStopId.get(id) ?? []),
      offsetMinutes: pattern.offsetMinutes,
    })),
  };
}

export async function listPatternStops(
  context: ServiceContext,
  patternId: string
): Promise<Stop[]> {
  const patterns = await loadStopPatterns(context, [patternId]);
  return resolvePatternStops(patterns, patternId) ?? [];
}
