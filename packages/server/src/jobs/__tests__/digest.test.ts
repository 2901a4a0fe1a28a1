import { DateTime } from 'luxon';
import { beforeEach, describe, expect } from 'vitest';
import { publishTestAnnouncement } from '../../../test/announcementFixtures';
import { countActiveJobs } from '../../../test/databaseActivity';
import { startSecondInstance, test as baseTest } from '../../../test/fixtures';
import type { TestPassenger, TestServer } from '../../../test/testServer';
import { createTestLine } from '../../../test/timetableFixtures';
import { enqueueDigests } from '../../services/digest/digests';

// A day has one digest, so each test gets days of its own.
let today = DateTime.fromISO('2040-01-01', { zone: 'America/Sao_Paulo' });
beforeEach(() => {
  today = today.plus({ weeks: 1 });
});

const test = baseTest.extend<{ subscriber: TestPassenger }>({
  subscriber: async ({ server }, provide) => {
    server.clock.freezeAt(today.toISO());
    const subscriber = await server.createPassenger();
    await subscriber.api
      .put('/me/preferences')
      .send({ emailDigest: true })
      .expect(200);
    await provide(subscriber);
    await subscriber.api.put('/me/preferences').send({ emailDigest: false });
  },
});

async function runDigestJob(
  server: TestServer,
  time = today.set({ hour: 20 })
) {
  server.clock.freezeAt(time.toISO());
  await enqueueDigests(server.context);
  await expect.poll(() => countActiveJobs(server)).toBe(0);
}

async function receiveDigest(
  server: TestServer,
  subscriber: TestPassenger,
  announcement = {}
) {
  await publishTestAnnouncement(server, announcement);
  await runDigestJob(server);
  return server.listMails(subscriber.email)[0];
}

describe('sending', () => {
  test("one mail lists the day's announcements, newest first", async ({
    server,
    subscriber,
  }) => {
    await publishTestAnnouncement(server, { title: 'Older news' });
    await receiveDigest(server, subscriber, { title: 'Newer news' });
    expect(server.listMails(subscriber.email)).toMatchObject([
      {
        subject: 'Vaivém: 2 new announcements',
        text: expect.stringMatching(/Newer news.*Older news/s),
      },
    ]);
  });

  test('two instances send one mail', async ({ server, subscriber }) => {
    const otherInstance = await startSecondInstance(server, {
      SMTP_URL: server.context.settings.smtpUrl,
    });
    await publishTestAnnouncement(server);
    await Promise.all([runDigestJob(server), runDigestJob(otherInstance)]);
    expect(server.listMails(subscriber.email)).toHaveLength(1);
  });

  test("nothing is sent before 20:00 in the operator's zone", async ({
    server,
    subscriber,
  }) => {
    await publishTestAnnouncement(server);
    await runDigestJob(server, today.set({ hour: 19, minute: 59 }));
    expect(server.listMails(subscriber.email)).toEqual([]);
  });

  test("news after the day's mail goes into the next day's", async ({
    server,
    subscriber,
  }) => {
    await receiveDigest(server, subscriber);
    await publishTestAnnouncement(server, { title: 'Late news' });
    await runDigestJob(server, today.set({ hour: 23 }));
    expect(server.listMails(subscriber.email)).toHaveLength(1);

    await runDigestJob(server, today.plus({ days: 1, hours: 20 }));
    expect(server.listMails(subscriber.email)[1]).toMatchObject({
      subject: 'Vaivém: 1 new announcement',
      text: expect.stringContaining('Late news'),
    });
  });

  test('a day without news sends nothing', async ({ server, subscriber }) => {
    await runDigestJob(server);
    expect(server.listMails(subscriber.email)).toEqual([]);
  });

  test("another line's news sends nothing", async ({ server, subscriber }) => {
    const [line, starredLine] = [
      await createTestLine(server),
      await createTestLine(server),
    ];
    await subscriber.api.put(`/favorites/${starredLine.id}`).expect(200);
    expect(
      await receiveDigest(server, subscriber, { lineIds: [line.id] })
    ).toBeUndefined();
  });

  test('a passenger with the summary off gets nothing', async ({
    server,
    subscriber,
  }) => {
    await subscriber.api.put('/me/preferences').send({ emailDigest: false });
    expect(await receiveDigest(server, subscriber)).toBeUndefined();
  });

  test("the mail follows the passenger's language", async ({
    server,
    subscriber,
  }) => {
    await subscriber.api.put('/me').send({ language: 'pt-BR' });
    expect(
      await receiveDigest(server, subscriber, { category: 'holiday' })
    ).toMatchObject({
      subject: 'Vaivém: 1 novo aviso',
      text: expect.stringContaining(
        `Feriado · Todas as linhas · ${today.toFormat('dd/LL')}, 00:00`
      ),
    });
  });

  test('markup and emoji stay text, and control characters are dropped', async ({
    server,
    subscriber,
  }) => {
    const mail = await receiveDigest(server, subscriber, {
      title: '<img src=x> 🚌',
      body: '<b>Bold</b>\u001b[2J\u202e!',
    });
    expect(mail.html).toContain('&lt;img src=x&gt; 🚌');
    expect(mail.html).toContain('&lt;b&gt;Bold&lt;/b&gt;[2J!');
    expect(mail.text).toContain('<b>Bold</b>[2J!');
  });
});

describe('unsubscribing', () => {
  async function receiveUnsubscribePath(
    server: TestServer,
    subscriber: TestPassenger
  ) {
    const mail = await receiveDigest(server, subscriber);
    return new URL(mail.headers.get('list').unsubscribe.url).pathname;
  }

  async function isSubscribed(passenger: TestPassenger) {
    return (await passenger.api.get('/me/preferences')).body.emailDigest;
  }

  test('the mail has the RFC 8058 headers', async ({ server, subscriber }) => {
    const mail = await receiveDigest(server, subscriber);
    expect(mail.headerLines.map(header => header.line)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(
          /^List-Unsubscribe:\s+<https:\/\/api\.example\.com\/unsubscribe\/\S+>$/
        ),
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      ])
    );
  });

  test("a mail client's one-click POST unsubscribes", async ({
    server,
    subscriber,
  }) => {
    const path = await receiveUnsubscribePath(server, subscriber);
    const response = await server.anonymous
      .post(path)
      .field('List-Unsubscribe', 'One-Click')
      .expect(200);
    expect(response.text).toContain('You are unsubscribed');
    expect(await isSubscribed(subscriber)).toBe(false);
  });

  test('opening the link shows a form and changes nothing', async ({
    server,
    subscriber,
  }) => {
    const path = await receiveUnsubscribePath(server, subscriber);
    await server.anonymous.get(path).expect(200, /<form method="post">/);
    expect(await isSubscribed(subscriber)).toBe(true);
  });

  test('a link with an altered signature is a 404', async ({
    server,
    subscriber,
  }) => {
    const path = await receiveUnsubscribePath(server, subscriber);
    await server.anonymous
      .post(`${path.slice(0, -8)}AAAAAAAA`)
      .expect(404, /This link is not valid/);
    expect(await isSubscribed(subscriber)).toBe(true);
  });
});
