// Reads a feed's stops.

import type { StopInput } from '../../timetable/timetableInput';
import { parseDegrees } from '../sheets/numberCells';
import { CellError } from '../sheets/sheetProblems';
import { readRowsById, type Feed, type FeedRow } from './feedTables';
import {
  cleanFeedText,
  convertToTitleCase,
  removeHouseNumber,
} from './feedText';

type Position = Pick<StopInput, 'lat' | 'lng'>;

const NO_POSITION: Position = { lat: null, lng: null };

/** Null when a coordinate is unreadable or out of range. */
function parsePosition(row: FeedRow<'stops.txt'>): Position | null {
  try {
    const lat = parseDegrees(row.stop_lat, 90);
    const lng = parseDegrees(row.stop_lon, 180);
    // Exporters write 0,0 for an unknown position.
    if (!lat && !lng) return NO_POSITION;
    return lat === null || lng === null ? null : { lat, lng };
  } catch (error) {
    if (error instanceof CellError) return null;
    throw error;
  }
}

/** GTFS has no street field: feeds put it in the name or the description. */
function findStreet(name: string, description: string): string {
  const street = removeHouseNumber(name);
  return convertToTitleCase(street === name ? description : street);
}

export async function readStops(
  feed: Feed
): Promise<{ stopById: Map<string, StopInput>; warnings: string[] }> {
  const stopById = new Map<string, StopInput>();
  const unreadableIds: string[] = [];
  for (const [id, row] of await readRowsById(feed, 'stops.txt', 'stop_id')) {
    const name = cleanFeedText(row.stop_name) || cleanFeedText(`#${id}`);
    const position = parsePosition(row);
    if (!position) unreadableIds.push(id);
    stopById.set(id, {
      sourceId: cleanFeedText(id),
      name,
      street: findStreet(name, cleanFeedText(row.stop_desc)),
      district: null,
      ...(position ?? NO_POSITION),
    });
  }
  const warning = `These stops have an unreadable stop_lat or stop_lon and get no pin on the map: ${unreadableIds.join(', ')}.`;
  return { stopById, warnings: unreadableIds.length > 0 ? [warning] : [] };
}
