// Validates one invoice from a sheet or a staff request, without the database.

import {
  invoiceReferenceSchema,
  issueInvoiceRequestSchema,
} from '@vaivem/shared';
import type { z } from 'zod';
import type { ServiceContext } from '../context';
import { findPixCodeProblem } from './pixCode';

const fieldsSchema = issueInvoiceRequestSchema.extend({
  reference: invoiceReferenceSchema,
});
const paymentFieldsSchema = fieldsSchema.pick({
  pixCode: true,
  amountCents: true,
});
export const invoiceIdentitySchema = fieldsSchema.pick({
  reference: true,
  email: true,
  month: true,
});

export type InvoiceInput = z.infer<typeof fieldsSchema>;

function findSlipUrlProblem(
  slipUrl: string,
  plainHttpOrigins: readonly string[]
): string | null {
  const httpsProblem = 'Must be a URL that starts with https://.';
  if (!URL.canParse(slipUrl)) return httpsProblem;

  const { origin, username, password } = new URL(slipUrl);
  if (!/^https:\/\//i.test(slipUrl) && !plainHttpOrigins.includes(origin)) {
    return httpsProblem;
  }
  if (username || password) return 'Must not contain a user name or password.';
  return null;
}

export function createInvoiceInputSchema({
  plainHttpSlipOrigins,
}: ServiceContext): z.ZodType<InvoiceInput> {
  const slipUrlSchema = fieldsSchema.shape.slipUrl
    .superRefine((slipUrl, refinement) => {
      const problem = findSlipUrlProblem(slipUrl, plainHttpSlipOrigins);
      if (problem) refinement.addIssue(problem);
    })
    // The phones' URL loaders reject unescaped spaces and accents.
    .transform(slipUrl => new URL(slipUrl).href);

  return fieldsSchema.extend({ slipUrl: slipUrlSchema }).superRefine(
    ({ pixCode, amountCents }, refinement) => {
      const message = findPixCodeProblem(pixCode, amountCents);
      if (message) {
        refinement.addIssue({ code: 'custom', path: ['pixCode'], message });
      }
    },
    // By default, another invalid field would hide this problem.
    { when: ({ value }) => paymentFieldsSchema.safeParse(value).success }
  );
}
