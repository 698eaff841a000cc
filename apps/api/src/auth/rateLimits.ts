import { HOUR_MS } from '@traccia/domain/time';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { hashSecret } from './secrets';

const WINDOW_MS = HOUR_MS;

export interface RateLimit {
  key: string;
  maxPerHour: number;
}

/**
 * Counts one request against each limit in PostgreSQL, so that the limits hold across instances.
 * Throws 429 if one is exceeded, and the refused request then counts against none of them.
 */
export async function consumeRateLimits(
  db: Database,
  limits: RateLimit[],
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + WINDOW_MS);
  const isExpired = sql`rate_limits.expires_at <= ${now}`;
  await db.transaction().execute(async (transaction) => {
    for (const { key, maxPerHour } of limits) {
      const counter = await transaction
        .insertInto('rateLimits')
        .values({ keyHash: hashSecret(key), requestCount: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('keyHash').doUpdateSet({
            requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
            expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
          }),
        )
        .returning(['requestCount', 'expiresAt'])
        .executeTakeFirstOrThrow();
      if (counter.requestCount > maxPerHour) {
        const retryAt = counter.expiresAt.toISOString();
        throw new ApiError(429, 'rate_limited', `Too many requests; retry at ${retryAt}`);
      }
    }
  });
}

/** Reverts `consumeRateLimits` for a request that failed through no fault of the client. */
export async function refundRateLimits(db: Database, limits: RateLimit[]): Promise<void> {
  for (const { key } of limits) {
    await db
      .updateTable('rateLimits')
      .set({ requestCount: sql`greatest(request_count - 1, 0)` })
      .where('keyHash', '=', hashSecret(key))
      .execute();
  }
}

export async function deleteExpiredRateLimits(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('rateLimits').where('expiresAt', '<=', now).execute();
}
