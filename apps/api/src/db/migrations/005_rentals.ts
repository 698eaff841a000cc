import { sql, type Migration } from 'kysely';

export const rentalsMigration: Migration = {
  async up(db) {
    await sql`
      create table rental_shops (
        id uuid primary key default gen_random_uuid(),
        resort_id text not null references resorts on delete cascade,
        name text not null,
        lat double precision not null,
        lon double precision not null,
        equipment text[] not null,
        price_band smallint not null check (price_band between 1 and 3),
        offers jsonb not null,
        opening_hours jsonb not null,
        services text[] not null,
        phone text,
        website text,
        updated_at timestamptz not null
      );
      create unique index rental_shops_name_key on rental_shops (resort_id, lower(name));
    `.execute(db);
  },
};
