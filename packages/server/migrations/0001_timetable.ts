// Lines, stops, weekly schedules and the trips generated from them. The columns
// are described in src/database/tables/timetable.ts.

import { sql, type Kysely } from 'kysely';

// A generated column needs an immutable expression, which `timestamptz +
// interval` is not.
const estimatedDeparture = sql`(
  (scheduled_departure at time zone 'UTC') + make_interval(mins => delay_minutes)
) at time zone 'UTC'`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type direction as enum ('outbound', 'return');

    create table stop_patterns (
      id uuid primary key,
      stop_ids uuid[] not null check (cardinality(stop_ids) > 0),
      offset_minutes integer[] not null,
      last_stop_id uuid not null
        generated always as (stop_ids[cardinality(stop_ids)]) stored,
      duration_minutes integer not null
        generated always as (offset_minutes[cardinality(stop_ids)]) stored,
      check (cardinality(offset_minutes) = cardinality(stop_ids))
    );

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
      outbound_pattern_id uuid references stop_patterns,
      return_pattern_id uuid references stop_patterns,
      version integer not null default 1,
      archived_at timestamptz
    );
    create index on lines (lower(code));

    create table stops (
      id uuid primary key default gen_random_uuid(),
      line_id uuid not null references lines,
      direction direction not null,
      source_id text,
      visit_number integer not null default 1,
      name text not null,
      street text not null,
      district text,
      lat double precision,
      lng double precision,
      archived_at timestamptz,
      check ((lat is null) = (lng is null))
    );
    create index on stops (line_id, direction);

    create table calendars (
      id uuid primary key,
      weekdays integer[] not null,
      start_date date,
      end_date date,
      added_dates date[] not null,
      removed_dates date[] not null
    );

    create table schedules (
      id uuid primary key,
      line_id uuid not null references lines,
      direction direction not null,
      departure_seconds integer not null check (departure_seconds >= 0),
      calendar_id uuid not null references calendars,
      stop_pattern_id uuid not null references stop_patterns,
      archived_at timestamptz
    );
    create index on schedules (line_id);

    create table days_without_service (
      service_date date not null,
      line_id uuid references lines
    );
    create unique index on days_without_service (service_date, line_id);
    create unique index on days_without_service (service_date)
      where line_id is null;

    create table imported_lines (
      id uuid primary key
    );

    -- line_id and stop_pattern_id have no foreign key: their targets are never
    -- deleted, and the checks would take a third of a bulk insert's time.
    create table trips (
      id uuid primary key default gen_random_uuid(),
      line_id uuid not null,
      direction direction not null,
      schedule_id uuid references schedules,
      service_date date not null,
      stop_pattern_id uuid not null,
      scheduled_departure timestamptz not null,
      delay_minutes integer not null default 0 check (delay_minutes >= 0),
      progress text not null default 'scheduled' check (progress in
        ('scheduled', 'boarding', 'departed', 'in_transit', 'completed')),
      last_stop_sequence integer check (last_stop_sequence >= 1),
      cancelled_by text
        check (cancelled_by in ('trip_edit', 'line_status', 'timetable')),
      estimated_departure timestamptz not null
        generated always as (${estimatedDeparture}) stored,
      board_time timestamptz not null generated always as (
        case when cancelled_by is null then ${estimatedDeparture}
        else scheduled_departure end
      ) stored,
      is_edited boolean not null default false,
      is_removed boolean not null default false,
      version integer not null default 1,
      archived_at timestamptz,
      unique (schedule_id, service_date),
      check (
        (last_stop_sequence is null) = (progress in ('scheduled', 'boarding'))
      )
    );
    create index on trips (direction, board_time);
    create index on trips (line_id, direction, scheduled_departure);
  `.execute(db);
}
