// Builds and reports incidents for tests.

import { randomUUID } from 'node:crypto';
import type { CreateIncidentRequest, Incident } from '@vaivem/shared';
import type { TestPassenger } from './testServer';

export function buildIncidentRequest(
  line: { id: string },
  overrides: Partial<CreateIncidentRequest> = {}
): CreateIncidentRequest {
  return {
    id: randomUUID(),
    type: 'air_conditioning',
    severity: 'medium',
    description: 'No cold air in the back half of the bus.',
    lineIds: [line.id],
    ...overrides,
  };
}

export async function createTestIncident(
  passenger: TestPassenger,
  line: { id: string },
  overrides?: Partial<CreateIncidentRequest>
): Promise<Incident> {
  const response = await passenger.api
    .post('/incidents')
    .send(buildIncidentRequest(line, overrides))
    .expect(201);
  return response.body;
}
