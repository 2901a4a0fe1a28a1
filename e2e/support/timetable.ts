// Timetable set-up and locators that the board, line and map tests share.

import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../packages/server/test/testServer';

export { createTestLine } from '../../packages/server/test/timetableFixtures';

/** `time` is `HH:MM` on the tests' Friday, or `YYYY-MM-DDTHH:MM`. */
export function toInstant(time: string) {
  const localTime = time.includes('T') ? time : `2027-01-08T${time}`;
  return new Date(`${localTime}:00-03:00`).toISOString();
}

export async function createTripAt(
  server: TestServer,
  line: { id: string },
  time: string,
  direction = 'outbound'
) {
  const response = await server.staff
    .post('/staff/trips')
    .send({ lineId: line.id, direction, scheduledDeparture: toInstant(time) })
    .expect(201);
  return response.body;
}

export async function updateTrip(
  server: TestServer,
  trip: { id: string },
  changes: object
) {
  await server.staff.patch(`/staff/trips/${trip.id}`).send(changes).expect(200);
}

export function getDepartureRow(page: Page, trip: { id: string }) {
  return page.getByTestId(`departure-${trip.id}`);
}

export async function waitForLiveBoard(page: Page) {
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}
