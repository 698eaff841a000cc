import { sql, type Migration } from 'kysely';

export const sessionsMigration: Migration = {
  async up(db) {
    await sql`
      create table sessions (
        id uuid primary key,
        user_id uuid not null references users on delete cascade,
        resort_id text references resorts on delete set null,
        started_at timestamptz not null,
        ended_at timestamptz not null,
        time_zone text not null,
        local_date date not null,
        source text not null,
        has_mock_locations boolean not null,
        pauses jsonb not null,
        trim jsonb,
        analysis jsonb not null,
        outline jsonb not null,
        vertical_m double precision not null
          generated always as ((analysis #>> '{stats,verticalM}')::double precision) stored,
        run_count integer not null
          generated always as ((analysis #>> '{stats,runCount}')::integer) stored,
        ineligible_reason text,
        received_at timestamptz not null,
        upload_order bigint generated always as identity,
        version integer not null,
        unique (user_id, version)
      );
      create index on sessions (user_id, local_date);

      create table session_tracks (
        session_id uuid primary key references sessions on delete cascade,
        track bytea not null
      );
      -- The encoding is already compact, so compressing it would only cost time.
      alter table session_tracks alter track set storage external;

      create table session_tombstones (
        user_id uuid not null references users on delete cascade,
        id uuid not null,
        version integer not null,
        primary key (user_id, id),
        unique (user_id, version)
      );

      create table photos (
        id uuid primary key,
        session_id uuid not null references sessions on delete cascade,
        lat double precision,
        lon double precision,
        taken_at timestamptz not null,
        remote_key text not null
      );
      create index on photos (session_id);

      create table photo_tombstones (
        user_id uuid not null references users on delete cascade,
        id uuid not null,
        primary key (user_id, id)
      );
    `.execute(db);
  },
};
