// Sample invoices in all three states, dated relative to today.

import type { PaymentStatus } from '@vaivem/shared';
import { sql } from 'kysely';
import type { ServiceContext } from '../../packages/server/src/services/context';
import {
  issueInvoice,
  setPaymentStatus,
} from '../../packages/server/src/services/invoices/invoiceWrites';
import { getOperatorNow } from '../../packages/server/src/services/operator/operatorTime';
import { createSamplePixCode } from '../slips/samplePixCode';
import { buildSlipUrl, SLIP_PATH, type SlipFormat } from '../slips/slipRouter';

const DAYS_UNTIL_NEXT_DUE_DATE = 25;

interface SampleInvoice {
  amountCents: number;
  status: PaymentStatus;
  slipFormat: SlipFormat;
}

/** One a month, newest first, so the second one is a few days overdue. */
const SAMPLE_INVOICES: SampleInvoice[] = [
  { amountCents: 68900, status: 'open', slipFormat: 'html' },
  { amountCents: 68900, status: 'open', slipFormat: 'pdf' },
  { amountCents: 68900, status: 'paid', slipFormat: 'pdf' },
  { amountCents: 68900, status: 'paid', slipFormat: 'pdf' },
  { amountCents: 64950, status: 'paid', slipFormat: 'pdf' },
  { amountCents: 64950, status: 'paid', slipFormat: 'pdf' },
];

function getPreviewOrigin({ plainHttpSlipOrigins }: ServiceContext): string {
  const [previewOrigin] = plainHttpSlipOrigins;
  if (!previewOrigin) {
    throw new Error("plainHttpSlipOrigins must list the preview's origin.");
  }
  return previewOrigin;
}

export async function seedSampleInvoices(
  context: ServiceContext,
  { email }: { email: string }
): Promise<void> {
  const nextDueTime = getOperatorNow(context).plus({
    days: DAYS_UNTIL_NEXT_DUE_DATE,
  });

  for (const [index, sample] of SAMPLE_INVOICES.entries()) {
    const dueTime = nextDueTime.minus({ months: index });
    const terms = {
      reference: `SAMPLE-${dueTime.toFormat('yyyyMM')}`,
      amountCents: sample.amountCents,
      dueDate: dueTime.toFormat('yyyy-MM-dd'),
    };
    await issueInvoice(context, {
      ...terms,
      email,
      month: dueTime.toFormat('yyyy-MM'),
      pixCode: createSamplePixCode(sample.amountCents),
      slipUrl: buildSlipUrl(
        getPreviewOrigin(context),
        terms,
        sample.slipFormat
      ),
    });

    // Backdates the payment to the day before it was due.
    const clock = { now: () => dueTime.minus({ days: 1 }).toJSDate() };
    await setPaymentStatus(
      { ...context, clock },
      terms.reference,
      sample.status
    );
  }
}

/** Points the stored sample slips at the preview, whose port can change. */
export async function updateSampleSlipOrigin(
  context: ServiceContext
): Promise<void> {
  await context.db
    .updateTable('invoices')
    .set({
      slipUrl: sql`regexp_replace(slip_url, '^http://[^/]+', ${getPreviewOrigin(context)})`,
    })
    .where('slipUrl', 'like', `http://%${SLIP_PATH}?%`)
    .execute();
}
