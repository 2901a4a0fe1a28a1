// Announcements, read marks and push tokens.

import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table announcements (
      id uuid primary key,
      category text not null
        check (category in ('delay', 'route_change', 'holiday', 'general')),
      title text not null,
      body text not null,
      line_ids uuid[] not null,
      published_at timestamptz not null
    );
    create index on announcements (published_at, id);

    create table announcement_reads (
      user_id uuid not null references users on delete cascade,
      announcement_id uuid not null references announcements,
      read_at timestamptz not null,
      primary key (user_id, announcement_id)
    );

    create table push_tokens (
      session_id uuid primary key references sessions on delete cascade,
      user_id uuid not null references users on delete cascade,
      token text not null unique,
      platform text not null,
      updated_at timestamptz not null
    );
    create index on push_tokens (user_id);
  `.execute(db);
}
