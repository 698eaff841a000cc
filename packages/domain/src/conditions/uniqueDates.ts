import { hasUniqueValues } from '../collections';

export const DUPLICATE_DATE_MESSAGE = 'Each date must appear once';

export function hasUniqueDates(days: readonly { date: string }[]): boolean {
  return hasUniqueValues(days.map(({ date }) => date));
}
