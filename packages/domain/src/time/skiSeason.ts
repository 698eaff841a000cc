import type { LocalDate } from './localDate';

/** The journal's year, 1 July to 30 June, identified by the year in which it starts. */
export type SkiSeason = number;

export function getSkiSeason(date: LocalDate): SkiSeason {
  const year = Number(date.slice(0, 4));
  return date.slice(5) >= '07-01' ? year : year - 1;
}

/** Both dates are inclusive. */
export function getSkiSeasonDates(season: SkiSeason): { startDate: LocalDate; endDate: LocalDate } {
  return { startDate: `${season}-07-01`, endDate: `${season + 1}-06-30` };
}

/** For example `2026/27`. */
export function formatSkiSeason(season: SkiSeason): string {
  return `${season}/${String(season + 1).slice(2)}`;
}
