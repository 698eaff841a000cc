export const DUPLICATE_DATE_MESSAGE = 'Each date must appear once';

export function hasUniqueDates(days: readonly { date: string }[]): boolean {
  return new Set(days.map(({ date }) => date)).size === days.length;
}
