import { DAY_MS, MINUTE_MS } from '@vaivem/shared';
import {
  decodeJwt,
  decodeProtectedHeader,
  errors,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  startGoogleIssuer,
  type GoogleIssuer,
} from '../../../../../dev/google/googleIssuer';
import { TestClock } from '../../../test/testClock';
import {
  createUniqueEmail,
  startTestServer,
  type TestServer,
} from '../../../test/testServer';
import { createGoogleVerifier } from '../../adapters/googleVerifier';
import { signInWithGoogle } from '../../services/auth/signIn';

let server: TestServer;
let issuer: GoogleIssuer;

beforeAll(async () => {
  const clock = new TestClock();
  issuer = await startGoogleIssuer(clock);
  server = await startTestServer({
    clock,
    dependencies: { googleVerifier: issuer.verifier },
  });
  return () => server.stop();
});

afterEach(() => {
  server.clock.reset();
  vi.restoreAllMocks();
});

function postEmail(email: string, fields = {}) {
  return server.anonymous.post('/auth/email').send({ email, ...fields });
}

function postCode(email: string, code: string, fields = {}) {
  return server.anonymous
    .post('/auth/email/verify')
    .send({ email, code, ...fields });
}

function postIdToken(idToken: string) {
  return server.anonymous.post('/auth/google').send({ idToken });
}

async function requestCode(email: string) {
  await postEmail(email).expect(202);
  return server.getLatestCode(email);
}

function postWrongCodes(email: string, code: string, guessCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: guessCount }, () => postCode(email, wrongCode))
  );
}

function createGmailAddress() {
  return createUniqueEmail().replace('example.com', 'gmail.com');
}

describe('e-mail codes', () => {
  test('a code signs in to a new, empty account', async () => {
    const email = createUniqueEmail();
    const { body } = await postCode(email, await requestCode(email));

    const profile = await server.createClient(body.token).get('/me');
    expect(profile.body).toMatchObject({
      email,
      name: '',
      phone: null,
      addressStreet: '',
    });
  });

  test('an address is trimmed and lower-cased', async () => {
    const { id, email } = await server.createPassenger();
    const typedEmail = ` ${email.toUpperCase()} `;
    await postEmail(typedEmail).expect(202);

    const { body } = await postCode(typedEmail, server.getLatestCode(email));
    expect(body.user.id).toBe(id);
  });

  test('the reply does not reveal whether an account exists', async () => {
    const known = await postEmail((await server.createPassenger()).email);
    const unknown = await postEmail(createUniqueEmail());
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test('the mail is in the requested language', async () => {
    const email = createUniqueEmail();
    await postEmail(email, { language: 'pt-BR' });
    expect(server.listMails(email)[0].subject).toMatch(
      /^\d{6} é o seu código de acesso/
    );
  });

  test('a wrong code is a 400 with a field error', async () => {
    const email = createUniqueEmail();
    const [response] = await postWrongCodes(email, await requestCode(email), 1);
    expect(response.status).toBe(400);
    expect(response.body.error).toMatchObject({
      code: 'invalid_code',
      fields: { code: 'That code is wrong or has expired.' },
    });
  });

  test('a code does not work for another address', async () => {
    const otherEmail = createUniqueEmail();
    await postCode(otherEmail, await requestCode(createUniqueEmail())).expect(
      400
    );
  });

  test.for([
    { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { ageMs: 10 * MINUTE_MS, expectedStatus: 400 },
  ])(
    'a code aged $ageMs ms gets $expectedStatus',
    async ({ ageMs, expectedStatus }) => {
      const email = createUniqueEmail();
      server.clock.freezeAt('2027-03-01T08:00:00Z');
      const code = await requestCode(email);
      server.clock.advanceBy(ageMs);
      await postCode(email, code).expect(expectedStatus);
    }
  );

  test('a resend replaces the earlier code', async () => {
    const email = createUniqueEmail();
    const firstCode = await requestCode(email);
    const secondCode = await requestCode(email);
    await postCode(email, firstCode).expect(400);
    await postCode(email, secondCode).expect(200);
  });

  test.for([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 400 },
  ])(
    'the right code gets $expectedStatus after $guessCount parallel guesses',
    async ({ guessCount, expectedStatus }) => {
      const email = createUniqueEmail();
      const code = await requestCode(email);
      await postWrongCodes(email, code, guessCount);
      await postCode(email, code).expect(expectedStatus);
    }
  );

  test('only 5 of 40 parallel guesses are compared with the code', async () => {
    const { db } = server.context;
    await db.deleteFrom('emailCodes').execute();
    const email = createUniqueEmail();
    await postWrongCodes(email, await requestCode(email), 40);

    expect(
      await db.selectFrom('emailCodes').select('attemptCount').execute()
    ).toEqual([{ attemptCount: 5 }]);
  });

  test('a code works once under a race', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postCode(email, code))
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 400, 400, 400, 400,
    ]);
  });

  test("a resend does not reset the address's failure budget", async () => {
    const email = createUniqueEmail();
    await postWrongCodes(email, await requestCode(email), 5);
    await postWrongCodes(email, await requestCode(email), 5);
    await postCode(email, await requestCode(email)).expect(429);
  });

  test('the sixth code for one address is rate limited', async () => {
    const email = createUniqueEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
    await postEmail(email).expect(429).expect('retry-after', /^\d+$/);
    await postEmail(createUniqueEmail()).expect(202);
  });

  test('the database holds neither the code nor the address', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    const rows = JSON.stringify(
      await server.context.db.selectFrom('emailCodes').selectAll().execute()
    );
    expect(rows).not.toContain(code);
    expect(rows).not.toContain(email);
  });

  test('the log holds no address, code or token', async () => {
    const email = createUniqueEmail();
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(
      new Error(`550 Mailbox ${email} is unavailable`)
    );
    await postEmail(email).expect(503);
    const code = await requestCode(email);
    const { body } = await postCode(email, code);

    const log = server.logLines.join('');
    expect(log).toContain('550 Mailbox');
    expect(log).not.toContain(email);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(log).not.toContain(body.token);
  });

  test('a failed resend leaves the earlier code valid', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('421'));
    await postEmail(email).expect(503);
    await postCode(email, code).expect(200);
  });

  test('failed deliveries do not count towards the send limit', async () => {
    const email = createUniqueEmail();
    const send = vi
      .spyOn(server.context.mailer, 'send')
      .mockRejectedValue(new Error('connect ECONNREFUSED'));
    for (let attempt = 0; attempt < 6; attempt += 1) {
      await postEmail(email).expect(503);
    }
    send.mockRestore();
    await postEmail(email).expect(202);
  });

  test('an SMTP server that never answers gives a 503', async () => {
    vi.spyOn(server.context.mailer, 'send').mockReturnValue(
      new Promise(() => {})
    );
    const { body } = await postEmail(createUniqueEmail()).expect(503);
    expect(body.error.code).toBe('mail_unavailable');
  });
});

describe('session renewal', () => {
  test('a renewed session outlives its first 30 days', async () => {
    const passenger = await server.createPassenger();
    server.clock.advanceBy(29 * DAY_MS);
    const { body } = await passenger.api.post('/auth/refresh').expect(200);
    server.clock.advanceBy(29 * DAY_MS);
    await server.createClient(body.token).get('/me').expect(200);
  });

  test('the old token stays valid when the response is lost', async () => {
    const passenger = await server.createPassenger();
    server.clock.advanceBy(DAY_MS);
    await passenger.api.post('/auth/refresh').expect(200);
    await passenger.api.get('/me').expect(200);
  });
});

describe('Google sign-in', () => {
  async function signInWithClaims(claims) {
    return postIdToken(await issuer.issueIdToken(claims));
  }

  async function expectInvalidToken(idToken: string) {
    const { body } = await postIdToken(idToken).expect(400);
    expect(body.error.code).toBe('invalid_google_token');
  }

  test("a Gmail address creates an account with Google's name", async () => {
    const email = createGmailAddress();
    const { body } = await signInWithClaims({ email, name: 'Rafael Lima' });
    expect(body.user).toMatchObject({
      email,
      name: 'Rafael Lima',
      phone: null,
    });
  });

  test('a Workspace address opens its existing account unchanged', async () => {
    const { id, email } = await server.createPassenger({ name: 'Ana Reis' });
    const { body } = await signInWithClaims({
      email,
      hd: 'example.com',
      name: 'A. Reis',
    });
    expect(body.user).toMatchObject({ id, name: 'Ana Reis' });
  });

  test('the subject identifies the account after its address changes', async () => {
    const sub = 'subject-with-two-addresses';
    const first = await signInWithClaims({ sub, email: createGmailAddress() });
    const second = await signInWithClaims({ sub, email: createGmailAddress() });
    expect(second.body.user).toEqual(first.body.user);
  });

  test('parallel first sign-ins create one account', async () => {
    const idToken = await issuer.issueIdToken({ email: createGmailAddress() });
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postIdToken(idToken).expect(200))
    );
    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test.for([
    ["another provider's address", { email: 'ana@example.com' }],
    ['a lookalike domain', { email: 'ana@notgmail.com' }],
    [
      'an unverified address',
      { email: 'ana@gmail.com', email_verified: false },
    ],
  ])('%s needs an e-mailed code', async ([, claims]) => {
    const { status, body } = await signInWithClaims(claims);
    expect([status, body.error.code]).toEqual([
      409,
      'email_confirmation_required',
    ]);
  });

  test('an address confirmed once by code then signs in directly', async () => {
    const { id, email } = await server.createPassenger();
    const googleIdToken = await issuer.issueIdToken({ email });
    await postCode(email, await requestCode(email), { googleIdToken });

    const { body } = await postIdToken(googleIdToken).expect(200);
    expect(body.user.id).toBe(id);
  });

  test('a code does not link a token issued for another address', async () => {
    const email = createUniqueEmail();
    const googleIdToken = await issuer.issueIdToken({
      email: createUniqueEmail(),
    });
    await postCode(email, await requestCode(email), { googleIdToken }).expect(
      400
    );
    await postIdToken(googleIdToken).expect(409);
  });

  test('the session records the method', async () => {
    const { body } = await signInWithClaims({ email: createGmailAddress() });
    const sessions = await server.createClient(body.token).get('/me/sessions');
    expect(sessions.body.items).toMatchObject([{ method: 'google' }]);
  });

  test.for([
    ['a wrong audience', { aud: 'another-client' }],
    ['a wrong issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ] as const)('a token with %s is refused', async ([, claims]) => {
    await expectInvalidToken(
      await issuer.issueIdToken({ email: createGmailAddress(), ...claims })
    );
  });

  test('a token with a wrong algorithm is refused', async () => {
    const idToken = await issuer.issueIdToken({ email: createGmailAddress() });
    await expectInvalidToken(new UnsecuredJWT(decodeJwt(idToken)).encode());
    await expectInvalidToken(
      await new SignJWT(decodeJwt(idToken))
        .setProtectedHeader({ ...decodeProtectedHeader(idToken), alg: 'HS256' })
        .sign(new Uint8Array(32))
    );
  });

  test('a token signed by a key outside the key set is refused', async () => {
    const otherIssuer = await startGoogleIssuer();
    await expectInvalidToken(
      await otherIssuer.issueIdToken({ email: createGmailAddress() })
    );
  });

  test.for(['text', 'a.b.c', 'e30.e30.'])(
    'the malformed token %j is refused',
    expectInvalidToken
  );

  test('an unreachable key set gives a 503', async () => {
    const googleVerifier = createGoogleVerifier({
      keySet: () => Promise.reject(new errors.JWKSTimeout()),
      clientIds: ['client'],
      clock: server.clock,
    });
    const idToken = await issuer.issueIdToken({ email: createGmailAddress() });
    await expect(
      signInWithGoogle(
        { ...server.context, googleVerifier },
        { idToken },
        '::1'
      )
    ).rejects.toMatchObject({ status: 503, code: 'google_unavailable' });
  });

  test('a server without client ids refuses every token', async () => {
    const context = { ...server.context, googleVerifier: null };
    const idToken = await issuer.issueIdToken({ email: createGmailAddress() });
    await expect(
      signInWithGoogle(context, { idToken }, '::1')
    ).rejects.toMatchObject({ status: 400, code: 'google_sign_in_disabled' });
  });
});
