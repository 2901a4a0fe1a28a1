// Vitest's `test` on an empty timetable with the clock frozen on a Friday at
// 06:00, and the reads and writes that the timetable's tests share.

import type {
  Direction,
  Trip,
  UpdateTripRequest,
  WeeklyService,
} from '@vaivem/shared';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { publishChange } from '../src/services/changes';
import { runWithLock } from '../src/services/locks';
import { test as serverTest } from './fixtures';
import type { TestServer } from './testServer';

export const FRIDAY = '2027-03-05';
export const SATURDAY = '2027-03-06';
export const MONDAY = '2027-03-08';
export const WORKDAYS = [1, 2, 3, 4, 5];

const TIME_ZONE = 'America/Sao_Paulo';

/** The UTC instant of a time in the operator's zone. */
export function getInstant(time: string, date = FRIDAY) {
  return DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE })
    .toJSDate()
    .toISOString();
}

async function clearTimetable({ context, instance }: TestServer) {
  await runWithLock(context, 'timetable', async ({ db }) => {
    await sql`
      update users set boarding_stop_id = null;
      delete from favorite_lines;
      delete from trips;
      delete from schedules;
      delete from days_without_service;
      delete from imported_lines;
      delete from stops;
      delete from lines;
    `.execute(db);
    await publishChange(db, { kind: 'timetable' });
  });
  await instance.changeFeed.flush();
}

export const test = serverTest.extend({
  server: async ({ fileServer }, provide) => {
    fileServer.clock.freezeAt(getInstant('06:00'));
    await clearTimetable(fileServer);
    await provide(fileServer);
  },
});

/** Each trip as its scheduled time and status, such as `06:30 cancelled`. */
export function summarizeTrips(trips: Trip[]) {
  return trips.map(({ scheduledDeparture, status }) => {
    const departure = DateTime.fromISO(scheduledDeparture, { zone: TIME_ZONE });
    return `${departure.toFormat('HH:mm')} ${status}`;
  });
}

export async function listBoardTrips(
  server: TestServer,
  direction: Direction = 'outbound'
): Promise<Trip[]> {
  const { body } = await server.staff
    .get('/staff/board')
    .query({ direction })
    .expect(200);
  return body.items;
}

export async function listDayTrips(
  server: TestServer,
  lineCode: string,
  date = FRIDAY
): Promise<Trip[]> {
  const { body } = await server.staff
    .get('/staff/trips')
    .query({ lineCode, date })
    .expect(200);
  return body.items;
}

export async function fetchTrip(server: TestServer, trip: { id: string }) {
  const { body } = await server.staff
    .get(`/staff/trips/${trip.id}`)
    .expect(200);
  return body;
}

export async function fetchLine(server: TestServer, code: string) {
  const { body } = await server.staff.get(`/staff/lines/${code}`).expect(200);
  return body;
}

export async function editTrip(
  server: TestServer,
  trip: { id: string },
  request: UpdateTripRequest
): Promise<Trip> {
  const { body } = await server.staff
    .patch(`/staff/trips/${trip.id}`)
    .send(request)
    .expect(200);
  return body;
}

/** Each service defaults to outbound, Monday to Friday. */
export async function saveServices(
  server: TestServer,
  code: string,
  ...services: Partial<WeeklyService>[]
) {
  const items = services.map(service => ({
    direction: 'outbound',
    weekdays: WORKDAYS,
    ...service,
  }));
  await server.staff
    .put(`/staff/lines/${code}/services`)
    .send({ items })
    .expect(200);
}
