// Monthly invoices, and the sheet rows that were imported for them.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table invoices (
      id uuid primary key default gen_random_uuid(),
      reference text not null unique,
      -- Attaches the invoice to the account with this address; null once that
      -- account is deleted.
      email text,
      month text not null,
      amount_cents integer not null check (amount_cents > 0),
      due_date date not null,
      pix_code text not null,
      slip_url text not null,
      paid_at timestamptz,
      version integer not null default 1
    );
    create index on invoices (email);
    create index on invoices (month desc, reference);

    -- Recognizes a row of an old sheet, so that it cannot undo later edits.
    create table imported_invoice_rows (
      reference text not null references invoices (reference),
      terms_hash text not null,
      status text not null check (status in ('open', 'paid')),
      primary key (reference, terms_hash, status)
    );
  `.execute(db);
}
