import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { SortKey } from './rankingRepository';

/** The last row of a page. It carries its rank, so that the next page needs no count. */
export interface RankingCursor extends SortKey {
  rank: number;
}

const countSchema = z.coerce.number<string>().int().min(1).max(1e9);
const cursorSchema = z.tuple([countSchema, countSchema, z.iso.datetime(), z.uuid()]);

export function encodeRankingCursor({ rank, pins, reachedAt, userId }: RankingCursor): string {
  return Buffer.from([rank, pins, reachedAt.toISOString(), userId].join()).toString('base64url');
}

export function decodeRankingCursor(cursor: string): RankingCursor {
  const fields = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(','));
  if (!fields.success) {
    throw new ApiError(400, 'invalid_request', 'cursor must be the nextCursor of a ranking page');
  }
  const [rank, pins, reachedAt, userId] = fields.data;
  return { rank, pins, reachedAt: new Date(reachedAt), userId };
}
