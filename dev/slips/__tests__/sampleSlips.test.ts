import { getBoletoInfo } from '@brazilian-utils/brazilian-utils';
import express from 'express';
import supertest from 'supertest';
import { expect } from 'vitest';
import { listPassengerInvoices } from '../../../packages/server/src/services/invoices/invoiceQueries';
import { test as baseTest } from '../../../packages/server/test/fixtures';
import {
  seedSampleInvoices,
  updateSampleSlipOrigin,
} from '../../sample/invoices';
import { buildBoletoNumbers } from '../boleto';
import { createSlipRouter, SLIP_PATH } from '../slipRouter';

const PREVIEW_ORIGIN = 'http://localhost:5173';

const test = baseTest.extend({
  sampleInvoices: async ({ server, passenger }, provide) => {
    const context = {
      ...server.context,
      plainHttpSlipOrigins: [PREVIEW_ORIGIN],
    };
    await seedSampleInvoices(context, passenger);
    await provide(await listPassengerInvoices(context, passenger.id));
    await context.db.deleteFrom('invoices').execute();
  },
});

test('the samples cover all three states', ({ sampleInvoices }) => {
  const statuses = new Set(sampleInvoices.map(invoice => invoice.status));
  expect([...statuses]).toEqual(['open', 'overdue', 'paid']);
});

test('the unpaid samples have an HTML and a PDF slip', async ({
  sampleInvoices,
}) => {
  const client = supertest(express().use(SLIP_PATH, createSlipRouter()));
  const mediaTypes = [];
  for (const { slipUrl } of sampleInvoices.filter(({ paidAt }) => !paidAt)) {
    const response = await client
      .get(slipUrl.replace(PREVIEW_ORIGIN, ''))
      .expect(200);
    mediaTypes.push(response.type);
  }
  expect(mediaTypes).toEqual(['text/html', 'application/pdf']);
});

test('sample slips follow the preview to another port', async ({
  server,
  passenger,
  sampleInvoices,
}) => {
  await updateSampleSlipOrigin({
    ...server.context,
    plainHttpSlipOrigins: ['http://localhost:6000'],
  });
  const [invoice] = await listPassengerInvoices(server.context, passenger.id);
  expect(invoice.slipUrl).toBe(
    sampleInvoices[0].slipUrl.replace(':5173', ':6000')
  );
});

test('a boleto due on 2027-01-10 has the factor 1687', () => {
  const { barcode } = buildBoletoNumbers(68900, '2027-01-10');
  expect(barcode.slice(5, 9)).toBe('1687');
});

test.for([1, 57995, 68900, 102410])(
  'an independent parser reads a boleto of %i cents',
  amountCents => {
    const { typeableLine } = buildBoletoNumbers(amountCents, '2027-01-10');
    expect(getBoletoInfo(typeableLine)).toMatchObject({
      amount: amountCents,
      bankCode: '000',
    });
  }
);
