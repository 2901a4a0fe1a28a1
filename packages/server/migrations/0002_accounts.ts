// Passengers, their sessions, e-mail codes and rate limits.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_id text not null unique default gen_random_uuid(),
      email text not null unique,
      google_subject text unique,
      name text not null default '',
      phone text,
      language text not null check (language in ('en', 'pt-BR')),
      boarding_stop_id uuid references stops,
      return_boarding_stop_id uuid references stops,
      address_street text not null default '',
      address_number text not null default '',
      address_district text not null default '',
      address_city text not null default '',
      created_at timestamptz not null
    );

    create table preferences (
      user_id uuid primary key references users on delete cascade,
      push_delay boolean not null default false,
      push_route_change boolean not null default false,
      push_holiday boolean not null default false,
      push_general boolean not null default false,
      email_digest boolean not null default false
    );

    create table favorite_lines (
      user_id uuid not null references users on delete cascade,
      line_id uuid not null references lines,
      created_at timestamptz not null,
      primary key (user_id, line_id)
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      device_name text,
      method text not null check (method in ('email', 'google')),
      created_at timestamptz not null,
      last_used_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table email_codes (
      email_hash text not null,
      purpose text not null check (purpose in ('sign_in', 'delete_account')),
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null,
      primary key (email_hash, purpose)
    );

    -- The layout that rate-limiter-flexible's PostgreSQL store expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
