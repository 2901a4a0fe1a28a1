// Monthly invoices.

import { z } from 'zod';
import {
  createSingleLineSchema,
  cursorSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from './common';

const invoiceStatusSchema = z.enum(['open', 'paid', 'overdue']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

/** The operator's own key. It is text: `000101` and `101` differ. */
export const invoiceReferenceSchema = createSingleLineSchema({ max: 80 });

const monthSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Must be a month as YYYY-MM.');

export const invoiceSchema = z.object({
  id: idSchema,
  /** Null until the address is verified, and after account deletion. */
  userId: idSchema.nullable(),
  reference: z.string(),
  month: monthSchema,
  amountCents: z.int(),
  dueDate: dateSchema,
  status: invoiceStatusSchema,
  /** When staff confirmed the payment, not when the passenger made it. */
  paidAt: instantSchema.nullable(),
  pixCode: z.string(),
  slipUrl: z.string(),
  version: versionSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceListSchema = z.object({ items: z.array(invoiceSchema) });

export const staffInvoiceSchema = invoiceSchema.extend({
  /** Null after account deletion. */
  email: z.string().nullable(),
});
export type StaffInvoice = z.infer<typeof staffInvoiceSchema>;

export const staffInvoicePageSchema = z.object({
  items: z.array(staffInvoiceSchema),
  nextCursor: z.string().optional(),
});

export const staffInvoiceQuerySchema = z.object({
  status: invoiceStatusSchema.optional(),
  month: monthSchema.optional(),
  email: emailSchema.optional(),
  cursor: cursorSchema,
});
export type StaffInvoiceQuery = z.infer<typeof staffInvoiceQuerySchema>;

export const issueInvoiceRequestSchema = z.object({
  email: emailSchema,
  month: monthSchema,
  amountCents: z.int32().positive('Must be greater than zero.'),
  dueDate: dateSchema,
  pixCode: createSingleLineSchema({ max: 512 }),
  slipUrl: createSingleLineSchema({ max: 2048 }),
});

/** Staff cannot set `overdue`: it follows from the due date. */
const paymentStatusSchema = invoiceStatusSchema.exclude(['overdue']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const updateInvoiceRequestSchema = z.object({
  status: paymentStatusSchema,
});
