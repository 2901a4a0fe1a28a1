// Imports an operator's invoice sheet. Cell formats are read here; the rules
// of an invoice belong to `importInvoices`. The problems of both are reported
// together.

import type { PaymentStatus } from '@vaivem/shared';
import { matchAny } from '../../database/expressions';
import { groupBy } from '../collections';
import type { ServiceContext } from '../context';
import {
  importInvoices,
  type InvoiceImportSummary,
  type InvoiceRowOutcome,
} from '../invoices/importInvoices';
import {
  InvoiceImportError,
  type InvoiceImportRow,
} from '../invoices/importValidation';
import type { SheetLayout } from './sheets/columns';
import { parseDueDate, parseMonth } from './sheets/dateCells';
import { parseAmountCents } from './sheets/numberCells';
import { describeIgnoredColumns, readSheet } from './sheets/readSheet';
import {
  getCell,
  type SheetProblems,
  type SheetRow,
} from './sheets/sheetProblems';
import {
  createKeywordParser,
  describeLostZeros,
  isBlank,
  parseCode,
  removeLeadingZeros,
} from './sheets/textCells';

/** What happened to a row, with the values that were read from it. */
export type InvoiceOutcome = Omit<
  InvoiceRowOutcome & InvoiceImportRow,
  'rowIndex' | 'location'
>;

export interface InvoiceSheetReport extends Omit<
  InvoiceImportSummary,
  'outcomes'
> {
  outcomes: InvoiceOutcome[];
  warnings: string[];
}

type InvoiceColumn = Exclude<keyof InvoiceImportRow, 'rowIndex' | 'location'>;

const INVOICE_LAYOUT: SheetLayout<InvoiceColumn> = {
  headerNames: {
    reference: ['reference', 'referência', 'ref', 'número da fatura'],
    email: ['email', 'e-mail', 'e-mail do passageiro', 'e-mail address'],
    month: ['month', 'mês', 'competência', 'mês de referência', 'mês/ano'],
    amountCents: ['amount', 'valor', 'mensalidade', 'valor da mensalidade'],
    dueDate: ['due date', 'vencimento', 'data de vencimento', 'venc'],
    pixCode: ['pix code', 'código pix', 'pix', 'pix copia e cola'],
    slipUrl: ['slip url', 'boleto', 'link do boleto', 'url do boleto', 'slip'],
    status: ['status', 'situação', 'paid', 'pago'],
  },
  requiredColumns: [
    'reference',
    'email',
    'month',
    'amountCents',
    'dueDate',
    'pixCode',
    'slipUrl',
  ],
};

// Overdue follows from the due date, so it is read as open.
const parseStatusKeyword = createKeywordParser<PaymentStatus>(
  {
    open: /^(?:open|unpaid|overdue|no|false|(?:em )?abert[ao]|pendente|a vencer|vencid[ao]|atrasad[ao]|em atraso|nao(?: pag[ao])?|falso)$/,
    paid: /^(?:paid|yes|true|pag[ao]|quitad[ao]|liquidad[ao]|sim|verdadeiro)$/,
  },
  'a status: open (em aberto) or paid (pago)'
);

function parseStatus(text: string): PaymentStatus {
  return isBlank(text) ? 'open' : parseStatusKeyword(text);
}

/** An unreadable cell gets an invalid value, so the others are still checked. */
function parseInvoiceRow(
  row: SheetRow<InvoiceColumn>,
  problems: SheetProblems<InvoiceColumn>
): InvoiceImportRow {
  const month = problems.parseCell(row, 'month', parseMonth);
  return {
    rowIndex: row.index,
    location: row.location,
    reference: problems.parseCell(row, 'reference', parseCode) ?? '',
    email: getCell(row, 'email').toLowerCase(),
    month: month ?? '',
    amountCents:
      problems.parseCell(row, 'amountCents', parseAmountCents) ?? NaN,
    dueDate:
      problems.parseCell(row, 'dueDate', text => parseDueDate(text, month)) ??
      '',
    pixCode: getCell(row, 'pixCode'),
    slipUrl: getCell(row, 'slipUrl'),
    status: problems.parseCell(row, 'status', parseStatus) ?? 'open',
  };
}

function getBillingKey({
  reference,
  month,
}: Pick<InvoiceImportRow, 'reference' | 'month'>): string {
  return `${month}:${removeLeadingZeros(reference)}`;
}

/** Keeps `101` from billing a month again that `000101` has billed. */
async function findLostZeros(
  { db }: ServiceContext,
  invoices: InvoiceImportRow[]
): Promise<InvoiceImportError['problems']> {
  const storedInvoices = await db
    .selectFrom('invoices')
    .select(['reference', 'month'])
    .where('month', '=', matchAny([...new Set(invoices.map(row => row.month))]))
    .execute();
  const storedByKey = groupBy(storedInvoices, getBillingKey);
  return invoices.flatMap(invoice => {
    const { rowIndex, reference } = invoice;
    const matches = storedByKey.get(getBillingKey(invoice));
    if (!matches || matches.some(match => match.reference === reference)) {
      return [];
    }
    return {
      rowIndex,
      field: 'reference',
      message: describeLostZeros(reference, matches[0].reference),
    };
  });
}

function addRowValues(
  outcomes: InvoiceRowOutcome[],
  invoices: InvoiceImportRow[]
): InvoiceOutcome[] {
  return outcomes.flatMap(outcome => {
    const invoice = invoices[outcome.rowIndex];
    if (!invoice) return [];
    const { rowIndex, location, ...fields } = { ...invoice, ...outcome };
    return fields;
  });
}

export async function importInvoiceSheet(
  context: ServiceContext,
  bytes: Buffer,
  { dryRun }: { dryRun?: boolean }
): Promise<InvoiceSheetReport> {
  const { rows, problems, warnings } = await readSheet(bytes, INVOICE_LAYOUT);
  const invoices = rows.map(row => parseInvoiceRow(row, problems));

  function addProblems(invoiceProblems: InvoiceImportError['problems']): void {
    for (const { rowIndex, field, message } of invoiceProblems) {
      const row = rows[rowIndex];
      if (row) problems.addProblem(row, field, message);
    }
  }

  addProblems(await findLostZeros(context, invoices));
  try {
    const summary = await importInvoices(context, invoices, {
      dryRun: dryRun || problems.hasProblems(),
    });
    problems.assertNoProblems();
    return {
      ...summary,
      outcomes: addRowValues(summary.outcomes, invoices),
      warnings: [...warnings, ...describeIgnoredColumns(rows)],
    };
  } catch (error) {
    if (error instanceof InvoiceImportError) {
      addProblems(error.problems);
      problems.assertNoProblems();
    }
    throw error;
  }
}
