// Row types of the invoice tables.

import type { PaymentStatus } from '@vaivem/shared';
import type { Generated } from 'kysely';

export interface InvoiceTables {
  invoices: {
    id: Generated<string>;
    reference: string;
    email: string | null;
    month: string;
    amountCents: number;
    dueDate: string;
    pixCode: string;
    slipUrl: string;
    paidAt: string | null;
    version: Generated<number>;
  };
  importedInvoiceRows: {
    reference: string;
    termsHash: string;
    status: PaymentStatus;
  };
}
