// A passenger with a record in every area, for access and deletion tests.

import { randomInt, randomUUID } from 'node:crypto';
import { createTestInvoice } from './invoiceFixtures';
import type { TestServer } from './testServer';
import { createTestLine } from './timetableFixtures';

/** Each of `personalValues` is unique, so that a search finds no other row. */
export async function createPassengerWithRecords(server: TestServer) {
  const suffix = randomUUID();
  const name = `Marina ${suffix}`;
  const phone = `+55119${randomInt(10_000_000, 100_000_000)}`;
  const address = {
    addressStreet: `Street ${suffix}`,
    addressDistrict: `District ${suffix}`,
    addressCity: `City ${suffix}`,
  };
  const pushToken = `token-${suffix}`;
  const passenger = await server.createPassenger({ name, phone });
  const { api, email } = passenger;

  const line = await createTestLine(server);
  await api
    .put('/me')
    .send({ ...address, boardingStopId: line.stops.outbound[1].id })
    .expect(200);
  await api.put(`/favorites/${line.id}`).expect(200);
  await api.put('/me/preferences').send({ emailDigest: true }).expect(200);
  await api
    .put('/me/push-token')
    .send({ token: pushToken, platform: 'android' })
    .expect(204);

  const { body: incident } = await api
    .post('/incidents')
    .send({
      type: 'delay',
      severity: 'high',
      description: `I am ${name}; call me on ${phone}.`,
      lineIds: [line.id],
    })
    .expect(201);
  await server.staff
    .post(`/staff/incidents/${incident.id}/replies`)
    .send({ body: `Hello ${name}, we wrote to ${email}.` })
    .expect(201);
  await api
    .post(`/incidents/${incident.id}/replies`)
    .send({ body: `I waited at ${address.addressStreet}.` })
    .expect(201);

  const { body: announcement } = await server.staff
    .post('/staff/announcements')
    .send({ category: 'general', title: 'Title', body: 'Body', lineIds: [] });
  await api.put(`/announcements/${announcement.id}/read`).expect(200);

  const invoice = await createTestInvoice(server, { email });
  const { body: sessions } = await api.get('/me/sessions');

  return {
    ...passenger,
    line,
    incident,
    announcement,
    invoice,
    sessionId: sessions.items[0].id,
    personalValues: [
      passenger.id,
      email,
      name,
      phone,
      pushToken,
      ...Object.values(address),
    ],
  };
}
