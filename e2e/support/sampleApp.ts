// Opens the app as the sample passenger during the sample operator's rush hour.

import { seedSample } from '../../dev/sample/seedSample';
import type { TestServer } from '../../packages/server/test/testServer';
import type { AppDriver } from './appDriver';
import { toInstant } from './timetable';

export async function openSampleApp(app: AppDriver, server: TestServer) {
  server.clock.setTime(toInstant('06:28'));
  const { email } = await seedSample(server.context);
  await app.open(await server.createPassenger({ email }));
  await app.page.getByText('At your stop').waitFor();
}
