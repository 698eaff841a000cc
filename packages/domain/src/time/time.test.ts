import {
  addDays,
  countDaysBetween,
  formatSkiSeason,
  getLocalDateTime,
  getSkiSeason,
  getWeekStart,
} from '.';

describe('getLocalDateTime', () => {
  it.each([
    ['2027-01-10T22:59:00Z', 'Europe/Rome', { date: '2027-01-10', hour: 23, minute: 59 }],
    ['2027-01-10T23:00:00Z', 'Europe/Rome', { date: '2027-01-11', hour: 0, minute: 0 }],
    ['2027-03-28T22:00:00Z', 'Europe/Rome', { date: '2027-03-29', hour: 0, minute: 0 }],
    ['2027-01-10T04:00:00Z', 'America/Vancouver', { date: '2027-01-09', hour: 20, minute: 0 }],
  ])('reads %s in %s as %j', (instant, timeZone, expected) => {
    expect(getLocalDateTime(Date.parse(instant), timeZone)).toEqual(expected);
  });
});

describe('calendar dates', () => {
  it('adds days across a year boundary', () => {
    expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
  });

  it.each([
    ['2027-01-10', '2027-01-04'],
    ['2027-01-11', '2027-01-11'],
  ])('starts the week of %s on %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });
});

describe('ski seasons', () => {
  it.each([
    ['2027-06-30', '2026/27'],
    ['2027-07-01', '2027/28'],
  ])('puts %s in %s', (date, expected) => {
    expect(formatSkiSeason(getSkiSeason(date))).toBe(expected);
  });
});
