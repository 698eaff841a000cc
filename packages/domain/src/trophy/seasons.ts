import type { TimeRange } from '../tracking';
import type { TrophySeason } from './schemas';

export type SeasonStatus = 'upcoming' | 'open' | 'finished';

export function getSeasonStatus(season: TrophySeason, now: number): SeasonStatus {
  if (now < Date.parse(season.startsAt)) return 'upcoming';
  return now < Date.parse(season.endsAt) ? 'open' : 'finished';
}

export function isWithinSeason({ startT, endT }: TimeRange, season: TrophySeason): boolean {
  return Date.parse(season.startsAt) <= startT && endT <= Date.parse(season.endsAt);
}

export interface SeasonSelection<Season> {
  /** The open season, or between seasons the one that finished last. */
  latest: Season | null;
  /** The next season, unless one is open. */
  upcoming: Season | null;
}

/** `seasons` are oldest first and do not overlap. */
export function selectSeasons<Season extends TrophySeason>(
  seasons: readonly Season[],
  now: number,
): SeasonSelection<Season> {
  const latest = seasons.filter((season) => getSeasonStatus(season, now) !== 'upcoming').at(-1);
  if (latest && getSeasonStatus(latest, now) === 'open') return { latest, upcoming: null };

  const upcoming = seasons.find((season) => getSeasonStatus(season, now) === 'upcoming');
  return { latest: latest ?? null, upcoming: upcoming ?? null };
}
