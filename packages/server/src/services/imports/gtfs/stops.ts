// Reads a feed's stops.

import type { StopInput } from '../../timetable/timetableInput';
import { readRowsById, type Feed, type FeedRow } from './feedTables';
import {
  cleanFeedText,
  convertToTitleCase,
  removeHouseNumber,
} from './feedText';

function parseCoordinate(text: string, maxDegrees: number): number | null {
  const degrees = Number(text.replace(',', '.'));
  return text && Math.abs(degrees) <= maxDegrees ? degrees : null;
}

/** GTFS has no street field: feeds put it in the name or the description. */
function findStreet(name: string, description: string): string {
  const street = removeHouseNumber(name);
  return convertToTitleCase(street === name ? description : street);
}

function parseStop(row: FeedRow<'stops.txt'>): StopInput {
  const name = cleanFeedText(row.stop_name) || cleanFeedText(`#${row.stop_id}`);
  const lat = parseCoordinate(row.stop_lat, 90);
  const lng = parseCoordinate(row.stop_lon, 180);
  // Exporters write 0,0 for an unknown position.
  const isMapped = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return {
    sourceId: cleanFeedText(row.stop_id),
    name,
    street: findStreet(name, cleanFeedText(row.stop_desc)),
    district: null,
    lat: isMapped ? lat : null,
    lng: isMapped ? lng : null,
  };
}

export async function readStops(feed: Feed): Promise<Map<string, StopInput>> {
  const rowById = await readRowsById(feed, 'stops.txt', 'stop_id');
  return new Map([...rowById].map(([id, row]) => [id, parseStop(row)]));
}
