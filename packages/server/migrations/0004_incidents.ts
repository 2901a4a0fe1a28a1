// Incident reports and their replies.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table incidents (
      id uuid primary key,
      user_id uuid references users on delete set null,
      type text not null,
      severity text not null check (severity in ('low', 'medium', 'high')),
      description text not null,
      line_ids uuid[] not null,
      trip_id uuid references trips on delete set null,
      occurred_at timestamptz not null,
      state text not null
        check (state in ('open', 'in_review', 'answered', 'closed')),
      created_at timestamptz not null,
      version integer not null default 1
    );
    create index on incidents (user_id, created_at);
    create index on incidents (trip_id) where trip_id is not null;

    create table incident_replies (
      id uuid primary key,
      incident_id uuid not null references incidents,
      author_role text not null check (author_role in ('operator', 'passenger')),
      body text not null,
      created_at timestamptz not null
    );
    create index on incident_replies (incident_id);
  `.execute(db);
}
