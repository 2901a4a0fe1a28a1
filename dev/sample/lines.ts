// The made-up operator's lines to Alphaville. They run around the clock, for
// shift workers, so the board has departures whenever it is opened.

import { readFileSync } from 'node:fs';
import { directionSchema, type Direction } from '@vaivem/shared';
import { Duration } from 'luxon';
import Papa from 'papaparse';
import type {
  CalendarInput,
  LineInput,
  ScheduleInput,
  StopInput,
  StopPatternInput,
} from '../../packages/server/src/services/timetable/timetableInput';

type LineRow = [
  code: string,
  itinerary: [origin: string, ...districts: string[]],
  referenceDeparture: string,
  headwayMinutes: number,
];

interface StopRow extends Omit<StopInput, 'sourceId'> {
  lineCode: string;
  offsetMinutes: number;
}

const DESTINATION = 'Alphaville';
const MINUTES_PER_DAY = 24 * 60;
const RETURN_OFFSET_MINUTES = 12 * 60;

const DAILY_CALENDAR: CalendarInput = {
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startDate: null,
  endDate: null,
  addedDates: [],
  removedDates: [],
};

const LINE_ROWS: LineRow[] = [
  ['01', ['Tucuruvi', 'Pirituba'], '07:00', 120],
  ['03', ['Santana', 'Casa Verde'], '06:20', 60],
  ['05', ['Mooca', 'República', 'Pompeia'], '07:15', 120],
  ['07', ['Saúde', 'Paraíso', 'Pinheiros'], '06:30', 40],
  ['09', ['Interlagos', 'Brooklin'], '07:40', 120],
  ['12', ['Tatuapé', 'Belém', 'Barra Funda'], '06:10', 40],
  ['15', ['Morumbi', 'Butantã'], '06:45', 120],
  ['18', ['Campo Limpo', 'Osasco'], '07:25', 120],
  ['21', ['Santo André', 'Ipiranga'], '06:35', 60],
  ['24', ['São Bernardo', 'Moema'], '05:45', 120],
  ['27', ['Cotia', 'Granja Viana'], '06:00', 120],
  ['30', ['Guarulhos', 'Vila Maria'], '06:55', 60],
];

const STOP_ROWS = Papa.parse<StopRow>(
  readFileSync(new URL('stops.csv', import.meta.url), 'utf8'),
  {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: { offsetMinutes: true, lat: true, lng: true },
  }
).data;

/** The return trip serves the outbound stops in reverse. */
function buildPatterns(code: string): Record<Direction, StopPatternInput> {
  const rows = STOP_ROWS.filter(row => row.lineCode === code);
  const stops = rows.map(({ lineCode, offsetMinutes, ...stop }) => ({
    ...stop,
    sourceId: null,
  }));
  const offsets = rows.map(row => row.offsetMinutes);
  const durationMinutes = Math.max(...offsets);
  return {
    outbound: { stops, offsetMinutes: offsets },
    return: {
      stops: stops.toReversed(),
      offsetMinutes: offsets.map(offset => durationMinutes - offset).reverse(),
    },
  };
}

function listDepartureMinutes(
  [, , referenceDeparture, headwayMinutes]: LineRow,
  direction: Direction
): number[] {
  const referenceMinute =
    Duration.fromISOTime(referenceDeparture).as('minutes') +
    (direction === 'return' ? RETURN_OFFSET_MINUTES : 0);
  return Array.from(
    { length: MINUTES_PER_DAY / headwayMinutes },
    (_value, index) =>
      (referenceMinute % headwayMinutes) + index * headwayMinutes
  );
}

function buildLine(row: LineRow): LineInput {
  const [code, itinerary] = row;
  const patterns = buildPatterns(code);
  return {
    code,
    name: `${itinerary[0]} – ${DESTINATION}`,
    destination: DESTINATION,
    itinerarySummary: itinerary.join(', '),
    defaultPatterns: patterns,
    schedules: directionSchema.options.flatMap(direction =>
      listDepartureMinutes(row, direction).map((minute): ScheduleInput => ({
        key: `sample-${minute}`,
        direction,
        departureSeconds: minute * 60,
        calendar: DAILY_CALENDAR,
        pattern: patterns[direction],
      }))
    ),
  };
}

export const SAMPLE_LINES: readonly LineInput[] = LINE_ROWS.map(buildLine);
