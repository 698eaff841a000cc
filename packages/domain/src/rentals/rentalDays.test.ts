import { calculateRentalSnowfall, NO_SNOWFALL, resolveFirstDate } from './rentalDays';

const REPORT = {
  baseCm: 40,
  summitCm: 120,
  fresh24hCm: 12,
  forecast: [
    { date: '2027-01-11', snowCm: 14 },
    { date: '2027-01-12', snowCm: 22 },
    { date: '2027-01-13', snowCm: 0 },
    { date: '2027-01-14', snowCm: 5 },
  ],
  reportedAt: '2027-01-10T06:00:00Z',
};

function calculateAt(instant: string, firstDate: string, dayCount: number) {
  return calculateRentalSnowfall(
    REPORT,
    { firstDate, dayCount, budget: 'balanced' },
    { t: Date.parse(instant), timeZone: 'Europe/Rome' },
  );
}

describe('resolveFirstDate', () => {
  it.each([
    [null, '13:59', '2027-01-10'],
    [null, '14:00', '2027-01-11'],
    ['2027-01-09', '08:00', '2027-01-10'],
    ['2027-01-10', '18:00', '2027-01-10'],
    ['2027-02-01', '08:00', '2027-02-01'],
  ])('resolves %s on 10 January at %s UTC to %s', (chosenDate, time, expectedDate) => {
    const now = { t: Date.parse(`2027-01-10T${time}:00Z`), timeZone: 'Europe/Rome' };

    expect(resolveFirstDate(chosenDate, now)).toBe(expectedDate);
  });
});

describe('calculateRentalSnowfall', () => {
  it.each([
    ['2027-01-10', 1, 12, null],
    ['2027-01-10', 2, 26, '2027-01-11'],
    ['2027-01-11', 3, 36, '2027-01-12'],
    ['2027-01-20', 7, 0, null],
  ])('from %s for %d days is %d cm', (firstDate, dayCount, totalCm, lastSnowDate) => {
    expect(calculateAt('2027-01-10T09:00:00Z', firstDate, dayCount)).toMatchObject({
      totalCm,
      lastSnowDate,
    });
  });

  it('ignores a stale report', () => {
    expect(calculateAt('2027-01-11T09:00:00Z', '2027-01-11', 3)).toEqual(NO_SNOWFALL);
  });
});
