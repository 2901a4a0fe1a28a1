// Gives the stops of an edit or import their ids. A stop that is still the same
// keeps its stored id, so that passengers keep their boarding stops.

import { randomUUID } from 'node:crypto';
import { normalizeText } from '@vaivem/shared';
import {
  groupBy,
  matchRecords,
  memoize,
  type KeySelector,
} from '../collections';
import {
  createStopPattern,
  listServedStops,
  type DirectionTimetable,
  type StopPattern,
  type TimetableStop,
} from './lineTimetable';
import type { StopInput, StopPatternInput } from './timetableInput';

/** A loop visits one location more than once, and each visit is a stop. */
interface Visit extends StopInput {
  visitNumber: number;
}

interface StopSource {
  defaultPattern: StopPatternInput;
  otherPatterns: readonly StopPatternInput[];
  /** Whether a blank street, district or position keeps the stored value. */
  keepsBlankFields: boolean;
}

interface ResolvedStops {
  /** The stored stops with the source's changes and additions. */
  stops: TimetableStop[];
  /** `input` must be one of the source's patterns. */
  getPattern: (input: StopPatternInput) => StopPattern;
}

/** 0, 0 is what many systems export for an unknown position. */
function hasPosition({ lat, lng }: StopInput): boolean {
  return lat !== null && lng !== null && (lat !== 0 || lng !== 0);
}

function getAddressKey({ name, street }: StopInput): string {
  return `${normalizeText(name)}|${normalizeText(street)}`;
}

const STOP_KEY_SELECTORS: KeySelector<Visit>[] = [
  stop => stop.id ?? null,
  stop => stop.sourceId && `${stop.sourceId}|${stop.visitNumber}`,
  stop => `${getAddressKey(stop)}|${stop.lat}|${stop.lng}|${stop.visitNumber}`,
  stop => `${getAddressKey(stop)}|${stop.visitNumber}`,
  stop => normalizeText(stop.name),
  stop =>
    hasPosition(stop)
      ? `${normalizeText(stop.street)}|${stop.lat}|${stop.lng}`
      : null,
];

/**
 * Returns a function that lists a pattern's visits. Equal visits are the same
 * object in every pattern. Visits are aligned with `defaultPattern`, so a trip
 * that starts halfway round a loop ends at the terminal's second visit.
 */
function createVisitLister(
  defaultPattern: StopPatternInput
): (pattern: StopPatternInput) => Visit[] {
  const getLocationKey = memoize(
    (stop: StopInput) => stop.sourceId ?? getAddressKey(stop)
  );
  const defaultEntries = groupBy(defaultPattern.stops.entries(), ([, stop]) =>
    getLocationKey(stop)
  );
  const visitsByKey = new Map<string, Visit>();

  return memoize(pattern => {
    const lastVisitNumbers = new Map<string, number>();
    let defaultIndex = -1;
    return pattern.stops.map(stop => {
      const location = getLocationKey(stop);
      const indexes =
        defaultEntries.get(location)?.map(([index]) => index) ?? [];
      const visitNumber = Math.max(
        indexes.findIndex(index => index > defaultIndex) + 1,
        (lastVisitNumbers.get(location) ?? 0) + 1
      );
      lastVisitNumbers.set(location, visitNumber);
      defaultIndex = indexes[visitNumber - 1] ?? defaultIndex;

      const key = `${location}|${visitNumber}`;
      const visit = visitsByKey.get(key) ?? { ...stop, visitNumber };
      visitsByKey.set(key, visit);
      return visit;
    });
  });
}

function buildStop(
  visit: Visit,
  stored: TimetableStop | undefined,
  keepsBlankFields: boolean
): TimetableStop {
  const fallback = keepsBlankFields ? stored : undefined;
  const position = hasPosition(visit) ? visit : fallback;
  return {
    id: stored?.id ?? randomUUID(),
    sourceId: visit.sourceId ?? stored?.sourceId ?? null,
    visitNumber: visit.visitNumber,
    name: visit.name,
    street: visit.street || fallback?.street || '',
    district: visit.district || fallback?.district || null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
  };
}

export function resolveStops(
  stored: DirectionTimetable,
  { defaultPattern, otherPatterns, keepsBlankFields }: StopSource
): ResolvedStops {
  const listVisits = createVisitLister(defaultPattern);
  const patterns = new Set([defaultPattern, ...otherPatterns]);
  const visits = [...new Set([...patterns].flatMap(listVisits))];

  // Served stops come first, so they win a tie with an archived one.
  const candidates = [
    ...new Set([...listServedStops(stored), ...stored.stops]),
  ];
  const matches = matchRecords(visits, candidates, STOP_KEY_SELECTORS);
  const matchedStops = new Set(matches.values());
  const getStop = memoize((visit: Visit) =>
    buildStop(visit, matches.get(visit), keepsBlankFields)
  );

  return {
    stops: [
      ...visits.map(getStop),
      ...stored.stops.filter(stop => !matchedStops.has(stop)),
    ],
    getPattern: memoize(input =>
      createStopPattern(
        listVisits(input).map(visit => getStop(visit).id),
        input.offsetMinutes
      )
    ),
  };
}
