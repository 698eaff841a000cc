import type { Database } from '@traccia/api/src/db/database';
import type { Clock } from '@traccia/api/src/dependencies';
import { sql } from 'kysely';

export interface DevClock extends Clock {
  /** Moves the clock forward to `time`. An earlier time changes nothing. */
  advanceTo(time: number): Promise<void>;
}

/** Real time plus an offset. The offset only grows, and the database keeps it across restarts. */
export async function loadDevClock(db: Database): Promise<DevClock> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.clock as select 0::bigint as offset_ms;
  `.execute(db);
  const { rows } = await sql<{ offsetMs: number }>`select offset_ms from dev.clock`.execute(db);
  let offsetMs = rows[0]?.offsetMs ?? 0;

  return {
    getTime: () => Date.now() + offsetMs,
    async advanceTo(time) {
      offsetMs = Math.max(offsetMs, Math.ceil(time - Date.now()));
      await sql`update dev.clock set offset_ms = greatest(offset_ms, ${offsetMs})`.execute(db);
    },
  };
}
