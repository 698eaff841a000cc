import { sql, type Migration } from 'kysely';

export const resortsMigration: Migration = {
  async up(db) {
    await sql`
      create table resorts (
        id text primary key,
        name text not null,
        other_names text[] not null default '{}',
        country text not null,
        valley text not null,
        lat double precision not null,
        lon double precision not null,
        base_alt_m integer,
        summit_alt_m integer,
        time_zone text not null,
        avalanche_region_ids text[] not null default '{}',
        attribution text,
        source_keys text[] not null default '{}',
        bounds jsonb,
        thumbnail jsonb not null default '[]',
        revision bigint not null default random() * 1e15,
        updated_at timestamptz not null
      );

      create table lifts (
        id text primary key,
        name text,
        type text not null,
        length_m integer not null,
        bottom_alt_m integer,
        top_alt_m integer,
        geometry jsonb not null,
        open boolean,
        status_reported_at timestamptz,
        source_keys text[] not null default '{}',
        is_edited boolean not null default false
      );

      create table slopes (
        id text primary key,
        name text,
        difficulty text,
        length_m integer not null,
        bottom_alt_m integer,
        top_alt_m integer,
        geometry jsonb not null,
        open boolean,
        status_reported_at timestamptz,
        source_keys text[] not null default '{}',
        is_edited boolean not null default false
      );

      create table resort_lifts (
        resort_id text not null references resorts on delete cascade,
        feature_id text not null references lifts on delete cascade,
        primary key (resort_id, feature_id)
      );
      create index on resort_lifts (feature_id);

      create table resort_slopes (
        resort_id text not null references resorts on delete cascade,
        feature_id text not null references slopes on delete cascade,
        primary key (resort_id, feature_id)
      );
      create index on resort_slopes (feature_id);
    `.execute(db);
  },
};
