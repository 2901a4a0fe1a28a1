// Staff keys and the audit trail.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table staff_keys (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      key_hash text not null unique,
      created_at timestamptz not null,
      revoked_at timestamptz
    );
    create unique index on staff_keys (name) where revoked_at is null;

    create table audit_entries (
      id bigint generated always as identity primary key,
      actor text not null,
      action text not null,
      details jsonb not null,
      created_at timestamptz not null
    );
    create index on audit_entries (created_at);
  `.execute(db);
}
