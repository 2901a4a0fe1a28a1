import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createUniqueEmail } from '../../../test/testServer';

test('an e-mailed code signs in to a new, empty account', async ({
  server,
}) => {
  const email = createUniqueEmail();
  await server.anonymous.post('/auth/email').send({ email }).expect(202);
  const { body } = await server.anonymous
    .post('/auth/email/verify')
    .send({ email, code: server.getLatestCode(email) })
    .expect(200);

  const profile = await server.createClient(body.token).get('/me').expect(200);
  expect(profile.body).toMatchObject({ email, name: '', phone: null });
});
