// Monthly invoices.

import { z } from 'zod';
import { dateSchema, idSchema, versionSchema } from './common';

export const invoiceStatusSchema = z.enum(['open', 'paid', 'overdue']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

export const invoiceSchema = z.object({
  id: idSchema,
  /** Null until the address is verified, and after account deletion. */
  userId: idSchema.nullable(),
  reference: z.string(),
  month: z.string(),
  amountCents: z.int(),
  dueDate: dateSchema,
  status: invoiceStatusSchema,
  pixCode: z.string(),
  slipUrl: z.string(),
  version: versionSchema,
});
export type Invoice = z.infer<typeof invoiceSchema>;
