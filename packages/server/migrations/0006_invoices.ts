// Monthly invoices.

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
  `.execute(db);
}
