import type { Page, Request } from '@playwright/test';
import type { StaffInvoice } from '@vaivem/shared';
import { renderHtmlSlip } from '../dev/slips/htmlSlip';
import { renderPdfSlip } from '../dev/slips/pdfSlip';
import { buildSlipContent } from '../dev/slips/slipContent';
import {
  createTestInvoice,
  setTestInvoiceStatus,
} from '../packages/server/test/invoiceFixtures';
import type { AppDriver } from './support/appDriver';
import { test as baseTest, expect } from './support/fixtures';

const SAMPLE_WARNING = 'SAMPLE SLIP. DO NOT PAY.';

/** The host of the invoice's slip. A test changes how it answers. */
interface Bank {
  format: 'pdf' | 'html';
  failingMethods: string[];
  requests: Request[];
}

const test = baseTest.extend<{ invoice: StaffInvoice; bank: Bank }>({
  permissions: ['clipboard-read', 'clipboard-write'],
  invoice: [
    async ({ server, passenger }, provide) => {
      await provide(
        await createTestInvoice(server, {
          email: passenger.email,
          dueDate: '2027-01-11',
          slipUrl: 'https://bank.invalid/slips/1.pdf',
        })
      );
    },
    { auto: true },
  ],
  bank: async ({ page, invoice }, provide) => {
    const bank: Bank = { format: 'pdf', failingMethods: [], requests: [] };
    const content = await buildSlipContent(invoice);
    const slips = {
      pdf: {
        contentType: 'application/pdf',
        body: await renderPdfSlip(content),
      },
      html: { contentType: 'text/html', body: renderHtmlSlip(content) },
    };
    await page.route(invoice.slipUrl, (route, request) => {
      bank.requests.push(request);
      return route.fulfill(
        bank.failingMethods.includes(request.method())
          ? { status: 403, contentType: 'text/html', body: 'Forbidden' }
          : slips[bank.format]
      );
    });
    await provide(bank);
  },
});

async function openFinance(app: AppDriver) {
  await app.pressButton(/^Finance/);
}

async function openInvoiceDetail(app: AppDriver) {
  await openFinance(app);
  await app.pressButton(/^January 2027/);
}

async function openSlip(app: AppDriver) {
  await openFinance(app);
  await app.pressButton('Open duplicate slip');
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test.beforeEach(({ app, passenger }) => app.open(passenger));

test('acceptance check 11: copying the code confirms it and leaves the invoice open', async ({
  app,
  page,
  passenger,
  invoice,
}) => {
  await openInvoiceDetail(app);
  await app.pressButton('Copy instant-transfer code');

  await expect(page.getByText('Code copied.')).toBeVisible();
  expect(await readClipboard(page)).toBe(invoice.pixCode);
  await expect(app.getVisibleText('Open')).toBeVisible();
  const { body } = await passenger.api.get(`/invoices/${invoice.id}`);
  expect(body.status).toBe('open');
});

test('the code can be copied after a restart with no connection', async ({
  app,
  page,
  invoice,
}) => {
  await openInvoiceDetail(app);
  await app.setNetwork('offline');
  await app.restart();

  await openInvoiceDetail(app);
  await expect(app.getVisibleText(/^Last updated 06:0\d$/)).toBeVisible();
  await app.pressButton('Copy instant-transfer code');
  await expect.poll(() => readClipboard(page)).toBe(invoice.pixCode);
});

test('a replaced code is the one that is copied', async ({
  app,
  page,
  server,
  invoice,
}) => {
  await openInvoiceDetail(app);
  const { pixCode } = await createTestInvoice(server, {
    reference: invoice.reference,
    email: invoice.email,
    amountCents: 102410,
  });

  await expect(app.getVisibleText('R$ 1.024,10')).toBeVisible();
  await app.pressButton('Copy instant-transfer code');
  await expect.poll(() => readClipboard(page)).toBe(pixCode);
});

test('a payment arrives live and removes both ways to pay', async ({
  app,
  page,
  server,
  invoice,
}) => {
  await openInvoiceDetail(app);
  await setTestInvoiceStatus(server, invoice, 'paid');

  await expect(app.getVisibleText('Paid')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Copy|Open) / })).toHaveCount(
    0
  );
});

test("a payment made in the bank's app shows on return", async ({
  app,
  server,
  invoice,
}) => {
  await openFinance(app);
  await expect(app.getVisibleText('Due 11 Jan · in 3 days')).toBeVisible();
  await app.setForeground(false);
  await setTestInvoiceStatus(server, invoice, 'paid');
  await app.setForeground(true);

  await expect(app.getVisibleText("You're all paid up")).toBeVisible();
});

test('new invoices appear live, the most urgent first', async ({
  app,
  page,
  server,
  passenger: { email },
}) => {
  await openFinance(app);
  const issueMonth = (month: string) =>
    createTestInvoice(server, { email, month, dueDate: `${month}-10` });
  await setTestInvoiceStatus(server, await issueMonth('2026-11'), 'paid');
  await issueMonth('2027-02');
  await issueMonth('2026-12');

  await expect(page.getByRole('button', { name: /R\$ 689,00/ })).toHaveText([
    /^December 2026.*Overdue/,
    /^January 2027.*Open/,
    /^February 2027.*Open/,
    /^November 2026.*Paid/,
  ]);
});

test("an invoice turns overdue offline at the operator's midnight", async ({
  app,
  page,
  server,
}) => {
  async function setOperatorTime(instant: string) {
    const elapsedMs = Date.parse(instant) - server.clock.now().getTime();
    await page.clock.setSystemTime(Date.now() + elapsedMs);
  }
  await openFinance(app);
  await expect(app.getVisibleText('Open')).toBeVisible();
  await app.setNetwork('offline');

  await setOperatorTime('2027-01-11T23:55:00-03:00');
  await expect(app.getVisibleText('Due 11 Jan · today')).toBeVisible();
  await setOperatorTime('2027-01-12T00:01:00-03:00');
  await expect(app.getVisibleText('Was due 11 Jan · yesterday')).toBeVisible();

  await app.pressButton('Back');
  await expect(
    page.getByRole('button', { name: 'Finance, an invoice is overdue' })
  ).toBeVisible();
});

test('a PDF slip opens without the session token', async ({
  app,
  page,
  bank,
}) => {
  await openSlip(app);

  await expect(page.getByLabel('Payment slip for January 2027')).toContainText(
    SAMPLE_WARNING
  );
  const headerNames = bank.requests.flatMap(request =>
    Object.keys(request.headers())
  );
  expect(headerNames).not.toContain('authorization');
});

test('an HTML slip opens although its URL ends in .pdf', async ({
  app,
  page,
  bank,
}) => {
  bank.format = 'html';
  await openSlip(app);

  await expect(
    page.frameLocator('iframe').getByText(SAMPLE_WARNING)
  ).toBeVisible();
  await expect(page.getByText('Opening your slip…')).toBeHidden();
});

test('a slip that failed opens on retry, from a host that refuses HEAD', async ({
  app,
  page,
  bank,
}) => {
  bank.failingMethods = ['HEAD', 'GET'];
  await openSlip(app);
  await expect(page.getByText("We couldn't open the slip")).toBeVisible();

  bank.failingMethods = ['HEAD'];
  await app.pressButton('Retry');
  await expect(page.getByText(SAMPLE_WARNING)).toBeVisible();
});

test('an open slip closes when its invoice is paid', async ({
  app,
  page,
  server,
  invoice,
  bank: _bank,
}) => {
  await openSlip(app);
  await expect(page.getByText(SAMPLE_WARNING)).toBeVisible();
  await setTestInvoiceStatus(server, invoice, 'paid');

  await expect(page.getByText('This invoice is paid')).toBeVisible();
  await expect(page.getByText(SAMPLE_WARNING)).toBeHidden();
});

test('the finance screens have no accessibility violations', async ({
  app,
  page,
  server,
  invoice,
  bank: _bank,
}) => {
  await createTestInvoice(server, { ...invoice, dueDate: '2027-01-04' });
  await createTestInvoice(server, { email: invoice.email, month: '2027-02' });

  await openFinance(app);
  await expect(app.getVisibleText('February 2027')).toBeVisible();
  await app.expectNoAccessibilityViolations();
  await app.pressButton(/^January 2027, Overdue/);
  await app.expectNoAccessibilityViolations();
  await app.pressButton('Open duplicate slip');
  await expect(page.getByText(SAMPLE_WARNING)).toBeVisible();
  await app.expectNoAccessibilityViolations();
});
