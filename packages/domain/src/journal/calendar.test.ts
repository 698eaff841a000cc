import { formatSeasonName, getSeasonDayIndex, getSeasonStartYear, getWeekStartDate } from '.';

describe('getSeasonStartYear', () => {
  it.each([
    ['2026-06-30', 2025],
    ['2026-07-01', 2026],
    ['2026-12-31', 2026],
    ['2027-01-01', 2026],
  ])('puts %s in the season that starts in %d', (localDate, expectedYear) => {
    expect(getSeasonStartYear(localDate)).toBe(expectedYear);
  });
});

describe('getSeasonDayIndex', () => {
  it.each([
    ['2026-07-01', 0],
    ['2027-06-30', 364],
    ['2028-06-30', 365],
  ])('gives %s the index %d', (localDate, expectedIndex) => {
    expect(getSeasonDayIndex(localDate)).toBe(expectedIndex);
  });
});

describe('getWeekStartDate', () => {
  it.each([
    ['a Monday', '2027-01-04', '2027-01-04'],
    ['a Sunday', '2027-01-10', '2027-01-04'],
    ['a week that spans two years', '2027-01-01', '2026-12-28'],
    ['the Sunday on which summer time starts', '2027-03-28', '2027-03-22'],
    ['the Monday after summer time starts', '2027-03-29', '2027-03-29'],
    ['the Sunday on which summer time ends', '2026-10-25', '2026-10-19'],
  ])('finds the Monday of %s', (_description, localDate, expectedDate) => {
    expect(getWeekStartDate(localDate)).toBe(expectedDate);
  });
});

describe('formatSeasonName', () => {
  it('shortens the second year', () => {
    expect(formatSeasonName(2026)).toBe('2026/27');
  });
});
