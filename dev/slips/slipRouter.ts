// Stands in for the bank that hosts the slips. A slip's URL holds its terms, so
// the router keeps no state. As with many banks, the URL has no file extension.

import {
  invoiceReferenceSchema,
  issueInvoiceRequestSchema,
} from '@vaivem/shared';
import { Router } from 'express';
import { z } from 'zod';
import { renderHtmlSlip } from './htmlSlip';
import { renderPdfSlip } from './pdfSlip';
import { buildSlipContent, type SlipTerms } from './slipContent';

/** Where the preview's origin serves `createSlipRouter()`. */
export const SLIP_PATH = '/dev-api/slips';

const slipQuerySchema = issueInvoiceRequestSchema
  .pick({ dueDate: true })
  .extend({
    reference: invoiceReferenceSchema,
    amountCents: z.coerce
      .number()
      .pipe(issueInvoiceRequestSchema.shape.amountCents),
    format: z.enum(['pdf', 'html']),
  });

export type SlipFormat = z.infer<typeof slipQuerySchema>['format'];

export function buildSlipUrl(
  previewOrigin: string,
  { reference, amountCents, dueDate }: SlipTerms,
  format: SlipFormat
): string {
  const query = new URLSearchParams({
    format,
    reference,
    amountCents: String(amountCents),
    dueDate,
  });
  return `${previewOrigin}${SLIP_PATH}?${query.toString()}`;
}

export function createSlipRouter(): Router {
  return Router().get('/', async (request, response) => {
    // The preview can be opened as localhost or as 127.0.0.1.
    response.set('Access-Control-Allow-Origin', '*');
    const { data: query, error } = slipQuerySchema.safeParse(request.query);
    if (error) {
      response.status(400).type('text').send(z.prettifyError(error));
      return;
    }

    const content = await buildSlipContent(query);
    const renderSlip = query.format === 'pdf' ? renderPdfSlip : renderHtmlSlip;
    response.type(query.format).send(await renderSlip(content));
  });
}
