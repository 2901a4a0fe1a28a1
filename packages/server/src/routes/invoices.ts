// The passenger's invoices. They are read-only: only staff record a payment.

import {
  idParamsSchema,
  invoiceListSchema,
  invoiceSchema,
} from '@vaivem/shared';
import {
  getPassengerInvoice,
  listPassengerInvoices,
} from '../services/invoices/invoiceQueries';
import { definePassengerRoute, type Route } from './defineRoute';

export const invoiceRoutes: Route[] = [
  definePassengerRoute({
    method: 'get',
    path: '/invoices',
    summary: "List the passenger's invoices, newest month first",
    response: invoiceListSchema,
    handle: async ({ context, session }) => ({
      items: await listPassengerInvoices(context, session.userId),
    }),
  }),
  definePassengerRoute({
    method: 'get',
    path: '/invoices/:id',
    summary: 'Get an invoice',
    params: idParamsSchema,
    response: invoiceSchema,
    handle: ({ context, session, params }) =>
      getPassengerInvoice(context, session.userId, params.id),
  }),
];
