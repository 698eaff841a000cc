import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        username text not null,
        email text not null unique,
        country_code text not null,
        units text not null default 'metric',
        language text not null default 'en',
        share_location boolean not null default false,
        health_sync boolean not null default false,
        notify_challenges boolean not null default true,
        notify_friend_requests boolean not null default true,
        trophy_joined boolean not null default false,
        journal_version integer not null default 0,
        created_at timestamptz not null
      );
      create unique index users_username_key on users (lower(username));

      create table auth_codes (
        id uuid primary key,
        username text not null,
        user_id uuid references users on delete cascade,
        sign_up jsonb,
        code_hash text not null,
        client_address text not null,
        attempt_count integer not null default 0,
        foreign_attempt_count integer not null default 0,
        expires_at timestamptz not null,
        check ((user_id is null) <> (sign_up is null))
      );
      create index on auth_codes (lower(username));
      create index on auth_codes (user_id);

      create table auth_tokens (
        token_hash text primary key,
        user_id uuid not null references users on delete cascade,
        created_at timestamptz not null
      );
      create index on auth_tokens (user_id);

      create table rate_limits (
        key_hash text primary key,
        request_count integer not null,
        expires_at timestamptz not null
      );
    `.execute(db);
  },
};
