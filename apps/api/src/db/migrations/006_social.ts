import { sql, type Migration } from 'kysely';

export const socialMigration: Migration = {
  async up(db) {
    await sql`
      create table friendships (
        requester_id uuid not null references users on delete cascade,
        addressee_id uuid not null references users on delete cascade,
        status text not null check (status in ('pending', 'accepted', 'declined')),
        created_at timestamptz not null,
        responded_at timestamptz,
        primary key (requester_id, addressee_id),
        check (requester_id <> addressee_id)
      );
      create index on friendships (addressee_id);
      create unique index friendships_pair_key
        on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
        where status <> 'declined';

      create table positions (
        user_id uuid primary key references users on delete cascade,
        resort_id text not null references resorts on delete cascade,
        lat double precision not null,
        lon double precision not null,
        recorded_at timestamptz not null
      );

      create table challenges (
        id uuid primary key,
        sender_id uuid not null references users on delete cascade,
        recipient_id uuid not null references users on delete cascade,
        metric text not null check (metric in ('maxSpeed', 'slopeTime')),
        slope_id text,
        slope_name text,
        resort_id text references resorts on delete set null,
        target_value double precision not null,
        winning_session_id uuid references sessions on delete set null,
        pins integer not null default 0,
        created_at timestamptz not null,
        expires_at timestamptz not null,
        check ((metric = 'slopeTime') = (slope_id is not null))
      );
      create index on challenges (sender_id, expires_at);
      create index on challenges (recipient_id, expires_at);
      create index on challenges (winning_session_id);

      create table challenge_attempts (
        challenge_id uuid not null references challenges on delete cascade,
        session_id uuid not null references sessions on delete cascade,
        value double precision not null,
        primary key (challenge_id, session_id)
      );
      create index on challenge_attempts (session_id);

      create table notifications (
        id uuid primary key default gen_random_uuid(),
        sequence_number bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        actor_id uuid not null references users on delete cascade,
        title text not null,
        body text not null,
        url text not null,
        expires_at timestamptz not null
      );
      create index on notifications (user_id, sequence_number);
      create index on notifications (actor_id);
    `.execute(db);
  },
};
