import type { User } from '@traccia/domain/accounts';
import type {
  RankingEntry,
  RankingPage,
  RankingQuery,
  RankingScope,
  Standing,
} from '@traccia/domain/trophy';
import type { Database } from '../db/database';
import { decodeRankingCursor, encodeRankingCursor } from './rankingCursor';
import {
  calculateAllRanks,
  calculateRank,
  findRowAhead,
  findTotal,
  listRowsBehind,
  type Ranking,
  type RankingRow,
} from './rankingRepository';

/** Returns `null` for the resort scope of a user who has earned no pins at a resort. */
function selectRanking(
  seasonId: string,
  scope: RankingScope,
  { resortId, countryCode }: { resortId?: string | null; countryCode: string },
): Ranking | null {
  if (scope === 'world') return { seasonId };
  if (scope === 'country') return { seasonId, countryCode };
  return resortId ? { seasonId, resortId } : null;
}

function createEntry(row: RankingRow, rank: number, viewer: User): RankingEntry {
  const { username, countryCode, pins, userId } = row;
  return { rank, username, countryCode, pins, isViewer: userId === viewer.id };
}

async function listViewerEntries(
  db: Database,
  ranking: Ranking,
  viewerRow: RankingRow,
  viewer: User,
): Promise<RankingEntry[]> {
  const rank = await calculateRank(db, ranking, viewerRow);
  const rowAhead = await findRowAhead(db, ranking, viewerRow);
  const viewerEntry = createEntry(viewerRow, rank, viewer);
  return rowAhead ? [createEntry(rowAhead, rank - 1, viewer), viewerEntry] : [viewerEntry];
}

export async function getRankingPage(
  db: Database,
  viewer: User,
  seasonId: string,
  scope: RankingScope,
  query: RankingQuery,
): Promise<RankingPage> {
  const cursor = query.cursor ? decodeRankingCursor(query.cursor) : null;
  const total = await findTotal(db, seasonId, viewer.id);
  const ranking = selectRanking(seasonId, scope, total ?? viewer);
  if (!ranking) return { entries: [], nextCursor: null, viewerEntries: [] };

  const remainingRows = await listRowsBehind(db, ranking, cursor, query.limit + 1);
  const rows = remainingRows
    .slice(0, query.limit)
    .map((row, index) => ({ ...row, rank: (cursor?.rank ?? 0) + index + 1 }));
  const lastRow = rows.at(-1);

  return {
    entries: rows.map((row) => createEntry(row, row.rank, viewer)),
    nextCursor: lastRow && remainingRows.length > rows.length ? encodeRankingCursor(lastRow) : null,
    viewerEntries: total
      ? await listViewerEntries(db, ranking, { ...total, username: viewer.username }, viewer)
      : [],
  };
}

export async function getStanding(db: Database, user: User, seasonId: string): Promise<Standing> {
  const total = await findTotal(db, seasonId, user.id);
  if (!total) {
    const ranks = { resort: null, country: null, world: null };
    return { pins: 0, resortName: null, countryCode: user.countryCode, ranks };
  }
  const { pins, resortName, countryCode } = total;
  return { pins, resortName, countryCode, ranks: await calculateAllRanks(db, total) };
}
