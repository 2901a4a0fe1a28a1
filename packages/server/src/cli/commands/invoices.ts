// `ops invoice`: lists invoices and records their payment.

import {
  formatAmount,
  invoiceReferenceSchema,
  staffInvoiceQuerySchema,
  type PaymentStatus,
  type StaffInvoice,
} from '@vaivem/shared';
import type { Command } from 'commander';
import { listStaffInvoices } from '../../services/invoices/invoiceQueries';
import { setPaymentStatus } from '../../services/invoices/invoiceWrites';
import type { Page } from '../../services/pagination';
import { parseInput } from '../../services/validation';
import type { CommandRunner } from '../commandRunner';
import { appendNextPageHint } from '../formats';
import { formatExamples, formatTable } from '../terminal';

function describePassenger({ email, userId }: StaffInvoice): string {
  if (email === null) return '(account deleted)';
  return userId === null ? `${email} (no account yet)` : email;
}

function formatInvoiceTable(invoices: StaffInvoice[]): string {
  return formatTable(
    ['Reference', 'Passenger', 'Month', 'Amount', 'Due', 'Status'],
    invoices.map(invoice => [
      invoice.reference,
      describePassenger(invoice),
      invoice.month,
      formatAmount(invoice.amountCents),
      invoice.dueDate,
      invoice.status,
    ])
  );
}

function formatInvoicePage({ items, nextCursor }: Page<StaffInvoice>): string {
  if (items.length === 0) return 'No invoices match.';
  return appendNextPageHint(formatInvoiceTable(items), nextCursor);
}

export function addInvoiceCommands(
  program: Command,
  runner: CommandRunner
): void {
  const group = program
    .command('invoice')
    .description('list invoices, mark them paid and reverse payments');

  async function changeStatuses(
    action: string,
    referenceArguments: string[],
    status: PaymentStatus
  ): Promise<void> {
    const references = referenceArguments.map(argument =>
      parseInput(invoiceReferenceSchema, argument, 'reference')
    );
    const result = await runner.runWrite(
      action,
      { references },
      async context => {
        const invoices: StaffInvoice[] = [];
        for (const reference of references) {
          invoices.push(await setPaymentStatus(context, reference, status));
        }
        return invoices;
      }
    );
    runner.printResult(result, formatInvoiceTable);
  }

  group
    .command('list')
    .description('list invoices, newest month first')
    .option('--status <status>', 'open, overdue or paid')
    .option('--month <month>', 'the month of the fee, as YYYY-MM')
    .option('--email <address>', "the passenger's e-mail address")
    .option('--cursor <cursor>', 'continue after an earlier page')
    .addHelpText(
      'after',
      formatExamples(
        'invoice list --status overdue',
        'invoice list --month 2027-02 --email marina@example.com'
      )
    )
    .action(async (options: unknown) => {
      const query = parseInput(staffInvoiceQuerySchema, options, 'options');
      const page = await listStaffInvoices(await runner.getContext(), query);
      runner.printResult(page, formatInvoicePage);
    });

  group
    .command('paid <reference...>')
    .description('mark invoices as paid: all of them, or none')
    .addHelpText('after', formatExamples('invoice paid 000102 000103'))
    .action((references: string[]) =>
      changeStatuses('invoice paid', references, 'paid')
    );

  group
    .command('reopen <reference...>')
    .description('reverse payments: all of them, or none')
    .addHelpText('after', formatExamples('invoice reopen 000102'))
    .action((references: string[]) =>
      changeStatuses('invoice reopen', references, 'open')
    );
}
