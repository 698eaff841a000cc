import { sql, type Migration } from 'kysely';

export const trophyMigration: Migration = {
  async up(db) {
    await sql`
      create table trophy_seasons (
        id uuid primary key default gen_random_uuid(),
        name text not null,
        starts_at timestamptz not null,
        ends_at timestamptz not null,
        check (starts_at < ends_at),
        constraint trophy_seasons_no_overlap
          exclude using gist (tstzrange(starts_at, ends_at) with &&)
      );

      create table prizes (
        id uuid primary key default gen_random_uuid(),
        season_id uuid not null references trophy_seasons on delete cascade,
        scope text not null check (scope in ('resort', 'country', 'world')),
        rank_from integer not null,
        rank_to integer not null,
        description text not null,
        sponsor text not null,
        rules_url text not null,
        check (1 <= rank_from and rank_from <= rank_to)
      );

      create table trophy_sessions (
        session_id uuid primary key references sessions on delete cascade,
        season_id uuid not null references trophy_seasons on delete cascade
      );

      create table pin_entries (
        id bigint generated always as identity primary key,
        session_id uuid not null references trophy_sessions on delete cascade,
        reason text not null,
        pins integer not null check (pins > 0)
      );
      create index on pin_entries (session_id);

      create table trophy_totals (
        user_id uuid not null references users on delete cascade,
        season_id uuid not null references trophy_seasons on delete cascade,
        pins integer not null check (pins > 0),
        negated_pins integer not null generated always as (-pins) stored,
        reached_at timestamptz not null,
        resort_id text references resorts on delete set null,
        country_code text not null,
        primary key (user_id, season_id)
      );
      create index on trophy_totals (season_id, negated_pins, reached_at, user_id);
      create index on trophy_totals (season_id, country_code, negated_pins, reached_at, user_id);
      create index on trophy_totals (season_id, resort_id, negated_pins, reached_at, user_id);
    `.execute(db);
  },
};
