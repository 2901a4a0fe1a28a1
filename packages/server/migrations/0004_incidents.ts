// Incident reports, their state changes and their replies.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type incident_state as enum
      ('open', 'in_review', 'answered', 'closed');
    create type author_role as enum ('operator', 'passenger');

    create table incidents (
      id uuid primary key,
      user_id uuid references users on delete set null,
      type text not null check (type in (
        'delay', 'missed_bus', 'overcrowding', 'air_conditioning',
        'driver', 'cleanliness', 'security', 'accessibility')),
      severity text not null check (severity in ('low', 'medium', 'high')),
      description text not null,
      line_ids uuid[] not null check (cardinality(line_ids) > 0),
      trip_id uuid references trips on delete set null,
      occurred_at timestamptz not null,
      state incident_state not null,
      unseen_reply_version integer,
      created_at timestamptz not null,
      version integer not null default 1,
      constraint anonymous_incident_has_no_text
        check (user_id is not null or description = '')
    );
    create index on incidents (user_id, created_at, id);
    create index on incidents (created_at, id);
    create index on incidents (created_at, id) where state <> 'closed';
    create index on incidents (trip_id) where trip_id is not null;

    create table incident_state_changes (
      incident_id uuid not null references incidents,
      incident_version integer not null,
      state incident_state not null,
      author_role author_role not null,
      created_at timestamptz not null,
      primary key (incident_id, incident_version)
    );

    create table incident_replies (
      id uuid primary key,
      incident_id uuid not null references incidents,
      incident_version integer not null,
      author_role author_role not null,
      body text not null,
      created_at timestamptz not null,
      unique (incident_id, incident_version)
    );
  `.execute(db);
}
