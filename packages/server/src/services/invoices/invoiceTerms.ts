// What staff may and may not change about an invoice that already exists.

import { hash } from 'node:crypto';
import type { StaffInvoice } from '@vaivem/shared';
import type { InvoiceInput } from './invoiceInput';

/** The editable fields. A reference's address and month never change. */
const TERM_FIELDS = ['amountCents', 'dueDate', 'pixCode', 'slipUrl'] as const;

export type TermField = (typeof TERM_FIELDS)[number];

export function listChangedTerms(
  stored: StaffInvoice,
  input: InvoiceInput
): TermField[] {
  return TERM_FIELDS.filter(field => stored[field] !== input[field]);
}

/** Excludes the address, because the hash outlives account deletion. */
export function hashTerms(input: InvoiceInput): string {
  const terms = JSON.stringify(TERM_FIELDS.map(field => input[field]));
  return hash('sha256', terms, 'base64url');
}

interface IdentityConflict {
  field: 'email' | 'month';
  message: string;
}

/** Empty when `input` is new or describes the `stored` invoice. */
export function findIdentityConflicts(
  stored: StaffInvoice | undefined,
  input: InvoiceInput
): IdentityConflict[] {
  if (!stored) return [];
  const conflicts: IdentityConflict[] = [];
  // A deleted account's invoice has no address left to compare.
  if (stored.email !== null && stored.email !== input.email) {
    conflicts.push({
      field: 'email',
      message: `Invoice ${stored.reference} was issued to ${stored.email}. Use a new reference.`,
    });
  }
  if (stored.month !== input.month) {
    conflicts.push({
      field: 'month',
      message: `Invoice ${stored.reference} was issued for ${stored.month}. Use a new reference.`,
    });
  }
  return conflicts;
}
