import { sql, type Migration } from 'kysely';

export const operatorsMigration: Migration = {
  async up(db) {
    await sql`
      create table operators (
        user_id uuid primary key references users on delete cascade
      );

      create table feed_tokens (
        id uuid primary key default gen_random_uuid(),
        name text not null,
        token_hash text not null unique,
        created_at timestamptz not null,
        last_used_at timestamptz
      );
    `.execute(db);
  },
};
