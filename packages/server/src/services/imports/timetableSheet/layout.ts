// The columns of a timetable sheet: one row per stop and one column per trip.

import { normalizeText } from '@vaivem/shared';
import { groupBy } from '../../collections';
import type { SheetHeader, SheetLayout } from '../sheets/columns';
import { matchTime } from '../sheets/dateCells';
import {
  getCell,
  type SheetProblems,
  type SheetRow,
} from '../sheets/sheetProblems';

type TimetableColumn =
  | 'line'
  | 'lineName'
  | 'direction'
  | 'days'
  | 'stop'
  | 'street'
  | 'district'
  | 'lat'
  | 'lng';

export type TimetableRow = SheetRow<TimetableColumn>;
export type TimetableProblems = SheetProblems<TimetableColumn>;

export const TIMETABLE_LAYOUT: SheetLayout<TimetableColumn> = {
  headerNames: {
    line: ['line', 'linha', 'line code', 'código da linha', 'número da linha'],
    lineName: ['line name', 'nome da linha', 'name', 'nome'],
    direction: ['direction', 'sentido', 'direção'],
    days: ['days', 'dias', 'dia', 'dias da semana', 'dias de operação'],
    stop: ['stop', 'ponto', 'stop name', 'parada', 'nome do ponto'],
    street: ['street', 'rua', 'address', 'endereço', 'logradouro'],
    district: ['district', 'bairro', 'neighbourhood', 'neighborhood'],
    lat: ['lat', 'latitude'],
    lng: ['lng', 'longitude', 'lon', 'long'],
  },
  requiredColumns: ['line', 'direction', 'days', 'stop'],
};

const NUMBERED_TRIP_HEADER = /^(?:trip|viagem|horario) ?\d+$/;
// A merged header leaves all of its columns but the first without a name.
const POSSIBLE_TRIP_HEADER =
  /^$|\d|\b(?:trips?|times?|departure|bus|morning|afternoon|evening|night|viage(?:m|ns)|horarios?|hora|partida|saida|turno|carro|onibus|manha|tarde|noite)\b/;

function isTripColumn(
  rows: [TimetableRow, ...TimetableRow[]],
  columnIndex: number,
  problems: TimetableProblems
): boolean {
  const [{ header }] = rows;
  if (header.columns[columnIndex]) return false;
  const name = normalizeText(header.cells[columnIndex] ?? '');
  if (NUMBERED_TRIP_HEADER.test(name)) return true;

  const timedRow = rows.find(
    row => matchTime(getCell(row, columnIndex)) !== null
  );
  if (!timedRow) return false;
  if (POSSIBLE_TRIP_HEADER.test(name)) return true;
  // A column of durations would otherwise become a trip after midnight.
  problems.addProblem(
    timedRow,
    columnIndex,
    'The column holds times but is not named as a trip. Name it like "trip 1" or "viagem 1", or delete it.'
  );
  return false;
}

/** The indexes of the trip columns of each worksheet, by its header. */
export function findTripColumns(
  rows: TimetableRow[],
  problems: TimetableProblems
): Map<SheetHeader<TimetableColumn>, number[]> {
  return new Map(
    [...groupBy(rows, row => row.header)].map(([header, worksheetRows]) => [
      header,
      [...header.cells.keys()].filter(index =>
        isTripColumn(worksheetRows, index, problems)
      ),
    ])
  );
}
