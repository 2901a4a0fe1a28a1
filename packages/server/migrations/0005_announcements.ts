// Announcements, read marks, push delivery and e-mail digests.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table announcements (
      id uuid primary key,
      sequence integer not null unique,
      category text not null
        check (category in ('delay', 'route_change', 'holiday', 'general')),
      title text not null,
      body text not null,
      line_ids uuid[] not null,
      line_codes text[] not null,
      published_at timestamptz not null,
      is_push_enqueued boolean not null default false
    );
    create index on announcements (category, sequence);
    create index on announcements (published_at, sequence);

    create table announcement_reads (
      user_id uuid not null references users on delete cascade,
      announcement_id uuid not null references announcements,
      read_at timestamptz not null,
      primary key (user_id, announcement_id)
    );

    -- "Mark all read" is one row per passenger, however much it covers.
    create table announcement_read_cursors (
      user_id uuid primary key references users on delete cascade,
      sequence integer not null
    );

    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      token text not null,
      platform text not null,
      updated_at timestamptz not null,
      -- A token can exceed the entry size of a B-tree index.
      exclude using hash (token with =)
    );
    create index on push_tokens (user_id);

    -- The devices that an announcement has yet to reach.
    create table pending_pushes (
      announcement_id uuid not null,
      batch_index integer not null,
      session_id uuid not null,
      primary key (announcement_id, batch_index, session_id)
    );

    -- One row per operator's calendar day whose digest has been enqueued.
    create table digests (
      date date primary key,
      after_sequence integer not null,
      through_sequence integer not null
    );
  `.execute(db);
}
