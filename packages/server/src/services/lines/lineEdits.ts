// Creates, edits and archives one line.

import {
  directionSchema,
  type Direction,
  type LineDetail,
  type SaveLineRequest,
} from '@vaivem/shared';
import { publishChange } from '../changes';
import type { ServiceContext } from '../context';
import { runWithLock } from '../locks';
import {
  archiveTimetable,
  clearDirection,
  createEmptyTimetable,
  createStopPattern,
  type DirectionTimetable,
  type Schedule,
  type StopPattern,
} from '../timetable/lineTimetable';
import {
  loadTimetable,
  loadTimetablesByCode,
} from '../timetable/loadTimetables';
import { saveTimetables } from '../timetable/saveTimetables';
import { resolveStops } from '../timetable/stopResolution';
import { diffTimetables } from '../timetable/timetableDiff';
import type { StopPatternInput } from '../timetable/timetableInput';
import { getLineDetail } from './lines';

type RequestStops = SaveLineRequest['stops'][Direction];

function convertToPatternInput(stops: RequestStops): StopPatternInput {
  return {
    stops: stops.map(stop => ({
      id: stop.id,
      sourceId: null,
      name: stop.name,
      street: stop.street,
      district: stop.district ?? null,
      lat: stop.lat ?? null,
      lng: stop.lng ?? null,
    })),
    offsetMinutes: stops.map(stop => stop.offsetMinutes),
  };
}

function removePatternStops(
  { stopIds, offsetMinutes }: StopPattern,
  removedIds: readonly string[]
): StopPattern {
  const isKept = stopIds.map(id => !removedIds.includes(id));
  return createStopPattern(
    stopIds.filter((_id, index) => isKept[index]),
    offsetMinutes.filter((_offset, index) => isKept[index])
  );
}

/**
 * Schedules on the old default pattern move to the new one. A schedule with its
 * own pattern keeps its times, and loses the stops that the line has lost.
 */
function rerouteSchedules(
  { schedules, defaultPattern: oldPattern }: DirectionTimetable,
  newPattern: StopPattern
): Schedule[] {
  if (!oldPattern) return schedules;
  const removedIds = oldPattern.stopIds.filter(
    id => !newPattern.stopIds.includes(id)
  );
  return schedules
    .map(schedule => ({
      ...schedule,
      pattern:
        schedule.pattern.id === oldPattern.id
          ? newPattern
          : removePatternStops(schedule.pattern, removedIds),
    }))
    .filter(schedule => schedule.pattern.stopIds.length > 0);
}

function replaceStops(
  stored: DirectionTimetable,
  requestStops: RequestStops
): DirectionTimetable {
  if (requestStops.length === 0) return clearDirection(stored);
  const patternInput = convertToPatternInput(requestStops);
  const { stops, getPattern } = resolveStops(stored, {
    defaultPattern: patternInput,
    otherPatterns: [],
    keepsBlankFields: false,
  });
  const defaultPattern = getPattern(patternInput);
  return {
    stops,
    defaultPattern,
    schedules: rerouteSchedules(stored, defaultPattern),
  };
}

export function saveLine(
  context: ServiceContext,
  code: string,
  { stops, ...details }: SaveLineRequest
): Promise<LineDetail> {
  return runWithLock(context, 'timetable', async transaction => {
    const timetables = await loadTimetablesByCode(transaction, [code]);
    const previous = timetables.get(code) ?? createEmptyTimetable(code);
    const next = { ...previous, ...details, isArchived: false };
    for (const direction of directionSchema.options) {
      next[direction] = replaceStops(previous[direction], stops[direction]);
    }
    await saveTimetables(transaction, [diffTimetables(previous, next)]);
    await publishChange(transaction.db, { kind: 'line', ids: [next.id] });
    return getLineDetail(transaction, next.code);
  });
}

/** Saving or importing the same code later brings the line back with its id. */
export function archiveLine(
  context: ServiceContext,
  code: string
): Promise<void> {
  return runWithLock(context, 'timetable', async transaction => {
    const previous = await loadTimetable(transaction, code);
    await saveTimetables(transaction, [
      diffTimetables(previous, archiveTimetable(previous)),
    ]);
  });
}
