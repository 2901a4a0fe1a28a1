// Lines, stops, stop patterns and trips.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type direction as enum ('outbound', 'return');

    create table lines (
      id uuid primary key default gen_random_uuid(),
      code text not null unique,
      name text not null,
      destination text not null,
      itinerary_summary text not null,
      status text not null default 'normal'
        check (status in ('normal', 'delayed', 'suspended', 'altered')),
      status_note text,
      districts text[] not null,
      search_terms text not null,
      version integer not null default 1,
      archived_at timestamptz
    );

    create table stops (
      id uuid primary key default gen_random_uuid(),
      line_id uuid not null references lines,
      direction direction not null,
      name text not null,
      street text not null,
      district text,
      lat double precision,
      lng double precision,
      archived_at timestamptz,
      check ((lat is null) = (lng is null))
    );
    create index on stops (line_id, direction);

    create table stop_patterns (
      id uuid primary key default gen_random_uuid(),
      stop_ids uuid[] not null,
      offset_minutes integer[] not null
    );

    create table trips (
      id uuid primary key default gen_random_uuid(),
      line_id uuid not null references lines,
      direction direction not null,
      stop_pattern_id uuid not null references stop_patterns,
      scheduled_departure timestamptz not null,
      delay_minutes integer not null default 0 check (delay_minutes >= 0),
      progress text not null default 'scheduled' check (progress in
        ('scheduled', 'boarding', 'departed', 'in_transit', 'completed')),
      is_cancelled boolean not null default false,
      last_stop_sequence integer check (last_stop_sequence >= 1),
      version integer not null default 1,
      archived_at timestamptz
    );
    create index on trips (direction, scheduled_departure);
    create index on trips (line_id, direction, scheduled_departure);
  `.execute(db);
}
