import { DAY_MS, HOUR_MS } from '@vaivem/shared';
import type { Page } from '@playwright/test';
import { publishTestAnnouncement } from '../packages/server/test/announcementFixtures';
import type {
  TestPassenger,
  TestServer,
} from '../packages/server/test/testServer';
import { createTestLine } from '../packages/server/test/timetableFixtures';
import { signInWithCode } from './support/accountSteps';
import { test as baseTest, expect } from './support/fixtures';
import { startSystemDriver, type SystemDriver } from './support/systemDriver';

const HOLIDAY = {
  category: 'holiday',
  title: 'Reduced service on 25 January',
  body: 'Only the first outbound and the last return trip will run.',
} as const;

const test = baseTest.extend<{ system: SystemDriver }>({
  system: async ({ context, stack }, provide) => {
    await provide(await startSystemDriver(context, stack.previewUrl));
  },
});

const getBanners = (page: Page) =>
  page.getByRole('button', { name: /^New announcement/ });
const getRows = (page: Page) => page.getByTestId(/^announcement-/);
const getUnreadRows = (page: Page) =>
  page.getByRole('button', { name: /^Unread/ });
const getDetailHeading = (page: Page) =>
  page.getByRole('heading', { name: HOLIDAY.title });

async function expectBadge(page: Page, count: number) {
  await expect(page.getByRole('tab', { name: 'Announcements' })).toHaveText(
    `${count || ''}Announcements`
  );
}

async function expectServerUnreadCount(
  passenger: TestPassenger,
  count: number
) {
  await expect
    .poll(
      async () => (await passenger.api.get('/announcements')).body.unreadCount
    )
    .toBe(count);
}

/** Publishes an hour before the app opens, so that no banner appears. */
async function publishEarlier(server: TestServer, overrides = {}) {
  const announcement = await publishTestAnnouncement(server, overrides);
  server.clock.advanceBy(HOUR_MS);
  return announcement;
}

test.describe('with holiday push on', () => {
  test.beforeEach(async ({ app, page, passenger, system }) => {
    await passenger.api.put('/me/preferences').send({ pushHoliday: true });
    await system.setPushPermission('granted');
    await Promise.all([
      page.waitForResponse('**/me/push-token'),
      app.open(passenger),
    ]);
  });

  test('acceptance check 10: tapping a holiday notification opens it and marks it read', async ({
    app,
    page,
    server,
    passenger,
    system,
  }) => {
    await app.setForeground(false);
    await publishTestAnnouncement(server, HOLIDAY);
    await system.getNotification(HOLIDAY.title).click();
    await app.setForeground(true);

    await expect(getDetailHeading(page)).toBeVisible();
    await expect(app.getVisibleText(HOLIDAY.body)).toBeVisible();
    await expectServerUnreadCount(passenger, 0);
    await app.pressButton('Back');
    await expectBadge(page, 0);
  });

  test('arrival by push, socket and refetch gives one banner, one row and badge 1', async ({
    app,
    page,
    server,
    system,
  }) => {
    await app.openTab('Announcements');
    await publishTestAnnouncement(server, HOLIDAY);
    await expect(system.getNotification(HOLIDAY.title)).toBeVisible();
    await expect(getBanners(page)).toHaveCount(1);
    await app.pressButton('Dismiss');
    await expect(getBanners(page)).toHaveCount(0);

    await app.setForeground(false);
    await Promise.all([
      page.waitForResponse('**/api/announcements'),
      app.setForeground(true),
    ]);
    await expect(getRows(page)).toHaveCount(1);
    await expectBadge(page, 1);
    expect(await getBanners(page).count()).toBe(0);
  });

  test('a push shows its banner while the socket is silent', async ({
    app,
    page,
    server,
  }) => {
    await app.setNetwork('silent');
    await publishTestAnnouncement(server, HOLIDAY);
    await expect(getBanners(page)).toContainText(HOLIDAY.title);
  });

  for (const ending of ['expired', 'revoked']) {
    test(`a cold start by tap with the session ${ending} opens the announcement after sign-in`, async ({
      app,
      page,
      stack,
      server,
      passenger,
      system,
    }) => {
      await system.stopApp(page);
      await publishTestAnnouncement(server, HOLIDAY);
      await system.getNotification(HOLIDAY.title).click();
      if (ending === 'expired') server.clock.advanceBy(31 * DAY_MS);
      else await passenger.api.delete('/me/sessions').expect(204);

      await page.goto(stack.previewUrl);
      await signInWithCode(app, server, passenger.email);

      await expect(getDetailHeading(page)).toBeVisible();
      await expectServerUnreadCount(
        await server.createPassenger({ email: passenger.email }),
        0
      );
    });
  }
});

test('with the permission denied, the badge and the banner still work', async ({
  app,
  page,
  server,
  passenger,
  system,
}) => {
  await system.setPushPermission('denied');
  await app.open(passenger);
  await expectBadge(page, 0);
  await publishTestAnnouncement(server, HOLIDAY);
  await expectBadge(page, 1);
  await getBanners(page).click();
  await expect(getDetailHeading(page)).toBeVisible();
});

test('the offer after the first star switches push on in one tap', async ({
  app,
  page,
  server,
  passenger,
  system,
}) => {
  const line = await createTestLine(server);
  await app.open(passenger);
  await app.openTab('Lines');
  await passenger.api.put(`/favorites/${line.id}`).expect(200);
  await Promise.all([
    page.waitForResponse('**/me/push-token'),
    page.waitForResponse(
      response =>
        response.url().endsWith('/me/preferences') &&
        response.request().method() === 'PUT'
    ),
    app.pressButton('Notify me'),
  ]);

  const { title } = await publishTestAnnouncement(server, {
    category: 'delay',
    lineIds: [line.id],
  });
  await expect(system.getNotification(title)).toBeVisible();
  await expect(app.getVisibleText('Notify me')).toBeHidden();
});

test('marks made offline survive a restart and leave later news unread', async ({
  app,
  page,
  server,
  passenger,
}) => {
  await publishEarlier(server);
  await publishEarlier(server, HOLIDAY);
  await app.open(passenger);
  await app.openTab('Announcements');
  await expect(getUnreadRows(page)).toHaveCount(2);

  await app.setNetwork('offline');
  await app.getVisibleText(HOLIDAY.title).click();
  await expect(getDetailHeading(page)).toBeVisible();
  await app.restart();
  await expectBadge(page, 1);
  await app.openTab('Announcements');
  await app.pressButton('Mark all read');
  await expectBadge(page, 0);

  const later = await publishEarlier(server);
  await app.setNetwork('online');
  await expectServerUnreadCount(passenger, 1);
  await expect(getUnreadRows(page)).toContainText(later.title);
});

test('a mark made on another device clears the badge', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const { id } = await publishEarlier(server);
  await app.open(passenger);
  await expectBadge(page, 1);
  const otherDevice = await server.createPassenger({ email: passenger.email });
  await otherDevice.api.put(`/announcements/${id}/read`).expect(200);
  await expectBadge(page, 0);
});

test.describe('with more than a page of history', () => {
  test.beforeEach(async ({ app, server, passenger }) => {
    await publishEarlier(server, HOLIDAY);
    for (let index = 0; index < 22; index++) await publishEarlier(server);
    await app.open(passenger);
    await app.openTab('Announcements');
  });

  test('scrolling loads the older announcements', async ({ app, page }) => {
    await getRows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(app.getVisibleText(HOLIDAY.title)).toBeInViewport({
        timeout: 500,
      });
    }).toPass();
  });

  test('a new announcement appears in view at the top', async ({
    page,
    server,
  }) => {
    await expect(getRows(page).first()).toBeVisible();
    const { id } = await publishTestAnnouncement(server);
    await expect(page.getByTestId(`announcement-${id}`)).toBeInViewport({
      ratio: 1,
    });
  });

  test('a category lists its announcements from any page', async ({ page }) => {
    await page.getByRole('radio', { name: 'Holiday' }).click();
    await expect(getRows(page)).toHaveText([new RegExp(HOLIDAY.title)]);
  });
});

test("a link opens Line detail with that line's announcements", async ({
  app,
  page,
  server,
  passenger,
  system,
}) => {
  const [line, otherLine] = [
    await createTestLine(server),
    await createTestLine(server),
  ];
  const { title } = await publishEarlier(server, { lineIds: [line.id] });
  await publishEarlier(server, { lineIds: [otherLine.id] });
  await system.openLink(`vaivem://lines/${line.id}`);
  await app.open(passenger);
  await expect(getRows(page)).toHaveText([new RegExp(title)]);
});

test('markup, emoji and control characters stay text', async ({
  app,
  page,
  server,
  passenger,
  system,
}) => {
  const title = '<b>Bold</b> 🚌 {{count}} $t(recent)';
  const body = '<script>alert(1)</script> \u001b[31m **red**';
  const { id } = await publishEarlier(server, { title, body });
  await app.open(passenger);
  await expectBadge(page, 1);
  await system.openLink(`vaivem://announcements/${id}`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(app.getVisibleText(body)).toBeVisible();
});

test('the announcement screens are accessible in both themes', async ({
  app,
  page,
  server,
  passenger,
}) => {
  const line = await createTestLine(server);
  await passenger.api.put(`/favorites/${line.id}`).expect(200);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(passenger);
  await app.openTab('Lines');
  await expect(app.getVisibleText('Notify me')).toBeVisible();
  await publishTestAnnouncement(server, { ...HOLIDAY, lineIds: [line.id] });
  await expect(getBanners(page)).toBeVisible();
  await app.expectNoAccessibilityViolations();

  await app.openTab('Announcements');
  await expect(getRows(page)).toBeVisible();
  await app.expectNoAccessibilityViolations();

  await getRows(page).click();
  await expect(getDetailHeading(page)).toBeVisible();
  await app.expectNoAccessibilityViolations();
});
