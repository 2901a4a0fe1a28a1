// Lines and trips for tests, created through the staff routes.

import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  type Direction,
  type LineDetail,
  type SaveLineRequest,
  type Trip,
} from '@vaivem/shared';
import type { TestServer } from './testServer';

export type TestLine = LineDetail;

const STOP_INTERVAL_MINUTES = 10;

const OUTBOUND_STOPS = [
  {
    name: 'Metrô Saúde',
    street: 'Avenida Jabaquara',
    district: 'Saúde',
    lat: -23.6185,
    lng: -46.6392,
  },
  {
    name: 'Paraíso',
    street: 'Rua Vergueiro',
    district: 'Paraíso',
    lat: -23.5755,
    lng: -46.6408,
  },
  {
    name: 'Trianon',
    street: 'Avenida Paulista',
    district: 'Bela Vista',
    lat: -23.5614,
    lng: -46.6559,
  },
  {
    name: 'Largo da Batata',
    street: 'Avenida Brigadeiro Faria Lima',
    district: 'Pinheiros',
    lat: -23.5668,
    lng: -46.6938,
  },
  {
    name: 'Ceagesp',
    street: 'Avenida Doutor Gastão Vidigal',
    district: 'Vila Leopoldina',
    lat: -23.5329,
    lng: -46.7361,
  },
  {
    name: 'Alphaville',
    street: 'Alameda Rio Negro',
    district: 'Alphaville',
    lat: -23.4985,
    lng: -46.8487,
  },
];

function addOffsets(stops: typeof OUTBOUND_STOPS) {
  return stops.map((stop, index) => ({
    ...stop,
    offsetMinutes: index * STOP_INTERVAL_MINUTES,
  }));
}

/** By default a unique code, and 6 mapped stops each way, 10 minutes apart. */
export async function createTestLine(
  server: Pick<TestServer, 'staff'>,
  {
    code = `T${randomUUID().slice(0, 6).toUpperCase()}`,
    ...overrides
  }: Partial<SaveLineRequest> & { code?: string } = {}
): Promise<TestLine> {
  const response = await server.staff
    .put(`/staff/lines/${encodeURIComponent(code)}`)
    .send({
      name: 'Saúde – Alphaville',
      destination: 'Alphaville',
      itinerarySummary: 'Saúde, Paraíso, Pinheiros',
      stops: {
        outbound: addOffsets(OUTBOUND_STOPS),
        return: addOffsets(OUTBOUND_STOPS.toReversed()),
      },
      ...overrides,
    })
    .expect(200);
  return response.body;
}

export async function createTestTrip(
  server: Pick<TestServer, 'staff' | 'clock'>,
  line: { id: string },
  {
    departsInMinutes,
    direction = 'outbound',
  }: { departsInMinutes: number; direction?: Direction }
): Promise<Trip> {
  const departureTime =
    server.clock.now().getTime() + departsInMinutes * MINUTE_MS;
  const response = await server.staff
    .post('/staff/trips')
    .send({
      lineId: line.id,
      direction,
      scheduledDeparture: new Date(departureTime).toISOString(),
    })
    .expect(201);
  return response.body;
}
