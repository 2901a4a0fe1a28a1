// Staff issue invoices and record payments under their own references.

import {
  invoiceReferenceSchema,
  issueInvoiceRequestSchema,
  staffInvoicePageSchema,
  staffInvoiceQuerySchema,
  staffInvoiceSchema,
  updateInvoiceRequestSchema,
} from '@vaivem/shared';
import { z } from 'zod';
import {
  getInvoiceByReference,
  listStaffInvoices,
} from '../../services/invoices/invoiceQueries';
import {
  issueInvoice,
  setPaymentStatus,
} from '../../services/invoices/invoiceWrites';
import { defineStaffRoute, type Route } from '../defineRoute';

const referenceParamsSchema = z.object({ reference: invoiceReferenceSchema });

export const staffInvoiceRoutes: Route[] = [
  defineStaffRoute({
    method: 'get',
    path: '/staff/invoices',
    summary: 'List invoices, newest month first',
    query: staffInvoiceQuerySchema,
    response: staffInvoicePageSchema,
    handle: ({ context, query }) => listStaffInvoices(context, query),
  }),
  defineStaffRoute({
    method: 'get',
    path: '/staff/invoices/:reference',
    summary: 'Get an invoice by its reference',
    params: referenceParamsSchema,
    response: staffInvoiceSchema,
    handle: ({ context, params }) =>
      getInvoiceByReference(context, params.reference),
  }),
  defineStaffRoute({
    method: 'put',
    path: '/staff/invoices/:reference',
    summary: 'Issue an invoice, or replace its amount, due date, code or slip',
    lockName: 'invoices',
    params: referenceParamsSchema,
    body: issueInvoiceRequestSchema,
    response: staffInvoiceSchema,
    getAuditDetails: ({ month, amountCents, dueDate }) => ({
      month,
      amountCents,
      dueDate,
    }),
    handle: ({ context, params, body }) =>
      issueInvoice(context, { ...body, reference: params.reference }),
  }),
  defineStaffRoute({
    method: 'patch',
    path: '/staff/invoices/:reference',
    summary: 'Mark an invoice as paid, or reverse its payment',
    lockName: 'invoices',
    params: referenceParamsSchema,
    body: updateInvoiceRequestSchema,
    response: staffInvoiceSchema,
    getAuditDetails: body => body,
    handle: ({ context, params, body }) =>
      setPaymentStatus(context, params.reference, body.status),
  }),
];
