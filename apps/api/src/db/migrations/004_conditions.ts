import { sql, type Migration } from 'kysely';

export const conditionsMigration: Migration = {
  async up(db) {
    await sql`
      create table weather_reports (
        resort_id text not null references resorts on delete cascade,
        point text not null,
        current jsonb not null,
        hourly jsonb not null,
        daily jsonb not null,
        fetched_at timestamptz not null,
        primary key (resort_id, point)
      );

      create table snow_reports (
        resort_id text primary key references resorts on delete cascade,
        base_cm integer not null,
        summit_cm integer not null,
        fresh24h_cm integer not null,
        forecast jsonb not null,
        reported_at timestamptz not null
      );

      create table cameras (
        id text primary key default gen_random_uuid(),
        resort_id text not null references resorts on delete cascade,
        name text not null,
        altitude_m integer,
        image_url text not null,
        captured_at timestamptz
      );
      create index on cameras (resort_id);

      create table bulletins (
        id uuid primary key default gen_random_uuid(),
        external_id text,
        region_ids text[] not null,
        headline text not null,
        text text not null,
        ratings jsonb not null,
        problems jsonb not null,
        source_name text not null,
        source_url text,
        issued_at timestamptz not null,
        valid_from timestamptz not null,
        valid_until timestamptz not null,
        unique (external_id, valid_until)
      );
      create index on bulletins using gin (region_ids);
    `.execute(db);
  },
};
