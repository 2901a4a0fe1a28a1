import { MINUTE_MS } from '@vaivem/shared';
import { createTestIncident } from '../packages/server/test/incidentFixtures';
import type {
  TestPassenger,
  TestServer,
} from '../packages/server/test/testServer';
import {
  createTestLine,
  createTestTrip,
  type TestLine,
} from '../packages/server/test/timetableFixtures';
import type { AppDriver } from './support/appDriver';
import { test as baseTest, expect } from './support/fixtures';

const DESCRIPTION = 'Eight people stood all the way.';
const OPERATOR_REPLY = 'That bus is in the workshop.';

const test = baseTest.extend<{ line: TestLine }>({
  /** Line A, starred by the passenger. */
  line: [
    async ({ server, passenger }, provide) => {
      const line = await createTestLine(server, { code: 'A' });
      await passenger.api.put(`/favorites/${line.id}`);
      await provide(line);
    },
    { auto: true },
  ],
});

function getRow({ page }: AppDriver) {
  return page.getByTestId(/^incident-/);
}

function getLineChip({ page }: AppDriver) {
  return page.getByRole('checkbox', { name: 'Line A' });
}

function getDescriptionField({ page }: AppDriver) {
  return page.getByRole('textbox', { name: 'Description' });
}

function getTimelineItems({ page }: AppDriver) {
  return page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
}

async function openForm(app: AppDriver) {
  await app.openTab('Incidents');
  await app.pressButton('New incident');
}

async function fillForm(app: AppDriver) {
  await openForm(app);
  await getLineChip(app).click();
  await getDescriptionField(app).fill(DESCRIPTION);
}

async function openIncident(app: AppDriver) {
  await app.openTab('Incidents');
  await getRow(app).click();
}

async function listIncidents(passenger: TestPassenger) {
  return (await passenger.api.get('/incidents')).body.items;
}

function postOperatorReply(
  server: TestServer,
  { id }: { id: string },
  body = OPERATOR_REPLY
) {
  return server.staff
    .post(`/staff/incidents/${id}/replies`)
    .send({ body })
    .expect(201);
}

test('acceptance check 7: a report made in airplane mode is pending, then open', async ({
  app,
  passenger,
  line,
}) => {
  await app.open(passenger);
  await fillForm(app);
  await app.setNetwork('offline');
  await app.chooseOption('Overcrowding');
  await app.chooseOption('High');
  await app.pressButton('Send report');
  await expect(getRow(app)).toHaveAccessibleName(
    /^Overcrowding, Line A, Pending send, Today 06:0\d, High severity$/
  );

  await app.setNetwork('online');
  await expect(getRow(app)).toHaveAccessibleName(
    /^Overcrowding, Line A, Open,/
  );
  expect(await listIncidents(passenger)).toMatchObject([
    {
      type: 'overcrowding',
      severity: 'high',
      description: DESCRIPTION,
      lineIds: [line.id],
      state: 'open',
    },
  ]);
});

test('a toast does not cover the + button', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await fillForm(app);
  await app.pressButton('Send report');
  await getRow(app).waitFor();
  await page.getByRole('status').click({ trial: true });

  const toast = await page.getByRole('status').boundingBox();
  const button = await page
    .getByRole('button', { name: 'New incident' })
    .boundingBox();
  expect(toast!.y + toast!.height).toBeLessThan(button!.y);
});

test('acceptance check 8: no line and 5 characters give two errors and send nothing', async ({
  app,
  page,
  passenger,
}) => {
  const reportRequests = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().endsWith('/incidents')) {
      reportRequests.push(request);
    }
  });
  await app.open(passenger);
  await openForm(app);
  await getDescriptionField(app).fill('Full!');
  await app.pressButton('Send report');

  await expect(page.getByRole('alert')).toHaveText([
    'Select at least one line.',
    'Write at least 10 characters.',
  ]);
  expect(reportRequests).toEqual([]);
});

test("acceptance check 9: the operator's reply appears and the state becomes answered", async ({
  app,
  page,
  server,
  passenger,
  line,
}) => {
  const incident = await createTestIncident(passenger, line);
  await app.open(passenger);
  await openIncident(app);
  await expect(page.getByTestId('reported-incident')).toContainText('Open');

  await postOperatorReply(server, incident, '<b>Fixed</b> 🚌 {{body}}');
  await expect(page.getByTestId('reported-incident')).toContainText('Answered');
  await expect(getTimelineItems(app)).toHaveText([
    /^Opened/,
    /^Operator replied.*<b>Fixed<\/b> 🚌 {{body}}$/,
  ]);
});

test('600 typed characters survive the app being killed', async ({
  app,
  page,
  passenger,
}) => {
  const description = 'Too warm. '.repeat(60);
  await app.open(passenger);
  await openForm(app);
  await getDescriptionField(app).fill(description);

  // Unlike app.restart(), this gives the app no time in the background.
  await page.reload();
  await openForm(app);
  await expect(getDescriptionField(app)).toHaveValue(description);
});

test("a report survives a captive portal's HTML and a restart, and leaves no draft", async ({
  app,
  passenger,
}) => {
  await app.open(passenger);
  await fillForm(app);
  await app.setNetwork('captivePortal');
  await app.pressButton('Send report');
  await expect(
    app.getVisibleText("Report saved. We'll keep trying to send it.")
  ).toBeVisible();

  await app.restart();
  await openForm(app);
  await expect(getDescriptionField(app)).toBeEmpty();
  await app.setNetwork('online');
  await expect
    .poll(() => listIncidents(passenger))
    .toMatchObject([{ description: DESCRIPTION }]);
});

test('with full storage and no connection the form keeps the report and says so', async ({
  app,
  page,
  passenger,
}) => {
  await app.open(passenger);
  await fillForm(app);
  await app.setNetwork('offline');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
  await app.pressButton('Send report');

  await expect(page.getByRole('alert')).toContainText('this phone has no room');
  await expect(getDescriptionField(app)).toHaveValue(DESCRIPTION);
});

test('the 11th report in an hour shows "Try again later"', async ({
  app,
  page,
  passenger,
  line,
}) => {
  await Promise.all(
    Array.from({ length: 10 }, () => createTestIncident(passenger, line))
  );
  await app.open(passenger);
  await fillForm(app);
  await app.pressButton('Send report');

  await expect(
    page.getByRole('status').filter({ hasText: /^Try again later$/ })
  ).toBeVisible();
  await expect(
    getRow(app).filter({ hasText: 'Try again later' })
  ).toContainText(/07:0\d/);
});

test("a rejected report stays editable with the server's message", async ({
  app,
  page,
  server,
  passenger,
}) => {
  await app.open(passenger);
  await fillForm(app);
  await app.setNetwork('offline');
  await app.pressButton('Send report');
  await expect(getRow(app)).toContainText('Pending send');
  server.clock.advanceBy(-10 * MINUTE_MS);
  await app.setNetwork('online');

  await getRow(app).filter({ hasText: 'Not accepted' }).click();
  await expect(page.getByRole('alert')).toHaveText(
    'Must not be in the future.'
  );
  await app.pressButton(/^Occurred at/);
  await page
    .getByRole('dialog')
    .getByLabel('Occurred at')
    .fill('2027-01-08T05:30');
  await app.pressButton('Done');
  await app.pressButton('Send report');
  await expect
    .poll(() => listIncidents(passenger))
    .toMatchObject([
      { description: DESCRIPTION, occurredAt: '2027-01-08T08:30:00.000Z' },
    ]);
});

test('a report from Trip detail has its line and trip, and can add another line', async ({
  app,
  page,
  server,
  passenger,
  line,
}) => {
  const otherLine = await createTestLine(server, {
    code: 'B',
    name: 'Tatuapé – Alphaville',
  });
  const trip = await createTestTrip(server, line, { departsInMinutes: 40 });
  await app.open(passenger);
  await page.getByTestId(`departure-${trip.id}`).click();
  await app.pressButton('Report incident');
  await expect(getLineChip(app)).toBeChecked();
  await expect(app.getVisibleText('Outbound trip, 06:40')).toBeVisible();

  await app.pressButton('Other line');
  await page.getByRole('searchbox').fill('tatuape');
  await app.pressButton(/^Line B/);
  await getDescriptionField(app).fill(DESCRIPTION);
  await app.pressButton('Send report');
  await expect
    .poll(() => listIncidents(passenger))
    .toMatchObject([{ lineIds: [line.id, otherLine.id], tripId: trip.id }]);
});

test('a reply read offline clears the badge, and the server learns of it later', async ({
  app,
  page,
  server,
  passenger,
  line,
}) => {
  const incident = await createTestIncident(passenger, line);
  const tab = page.getByRole('tab', { name: 'Incidents' });
  await app.open(passenger);
  await postOperatorReply(server, incident);
  await expect(tab).toHaveAccessibleName('Incidents, 1 unread');

  await app.setNetwork('offline');
  await openIncident(app);
  await expect(getTimelineItems(app).last()).toContainText(OPERATOR_REPLY);
  await app.pressButton('Back');
  await expect(tab).toHaveAccessibleName('Incidents');

  await app.setNetwork('online');
  await expect
    .poll(() => listIncidents(passenger))
    .toMatchObject([{ hasUnseenReply: false }]);
});

test('a reply that failed keeps its text, and can be sent before closing', async ({
  app,
  page,
  passenger,
  line,
}) => {
  await createTestIncident(passenger, line);
  const replyField = page.getByRole('textbox', { name: 'Write a reply' });
  await app.open(passenger);
  await openIncident(app);
  await app.setNetwork('offline');
  await replyField.fill('It works now.');
  await app.pressButton('Send reply');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await app.setNetwork('online');
  await app.pressButton('Send reply');
  await expect(replyField).toBeEmpty();
  await app.pressButton('Close incident');
  await app.pressButton('Yes, close it');
  await expect(getTimelineItems(app)).toHaveText([
    /^Opened/,
    /^You replied.*It works now\.$/,
    /^Closed by you/,
  ]);
  await expect(replyField).toBeHidden();
});

test('the incident screens have no accessibility violations', async ({
  app,
  page,
  server,
  passenger,
  line,
}) => {
  await postOperatorReply(server, await createTestIncident(passenger, line));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(passenger);

  await app.openTab('Incidents');
  await expect(getRow(app)).toBeVisible();
  await app.expectNoAccessibilityViolations();

  await getRow(app).click();
  await expect(getTimelineItems(app)).toHaveCount(2);
  await app.expectNoAccessibilityViolations();

  await app.pressButton('Back');
  await app.pressButton('New incident');
  await app.pressButton('Send report');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await app.expectNoAccessibilityViolations();

  await app.pressButton('Other line');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.expectNoAccessibilityViolations();
});
