import { getOpeningStatus, getWeekTime } from './openingHours';

const OPENING_HOURS = [
  { weekday: 1, opens: '15:00', closes: '19:00' },
  { weekday: 1, opens: '08:30', closes: '12:30' },
  { weekday: 4, opens: '09:00', closes: '18:00' },
];

describe('getOpeningStatus', () => {
  it.each([
    [1, '08:29', { type: 'closed', opens: '08:30', weekday: 1, daysUntilOpen: 0 }],
    [1, '08:30', { type: 'open', closes: '12:30' }],
    [1, '12:30', { type: 'closed', opens: '15:00', weekday: 1, daysUntilOpen: 0 }],
    [1, '18:59', { type: 'open', closes: '19:00' }],
    [1, '19:00', { type: 'closed', opens: '09:00', weekday: 4, daysUntilOpen: 3 }],
    [7, '10:00', { type: 'closed', opens: '08:30', weekday: 1, daysUntilOpen: 1 }],
  ])('on weekday %d at %s is %j', (weekday, time, expectedStatus) => {
    expect(getOpeningStatus(OPENING_HOURS, { weekday, time })).toEqual(expectedStatus);
  });

  it('finds next week for a shop that opens once a week', () => {
    const openingHours = [{ weekday: 6, opens: '09:00', closes: '12:00' }];

    expect(getOpeningStatus(openingHours, { weekday: 6, time: '13:00' })).toMatchObject({
      daysUntilOpen: 7,
    });
  });

  it('is unknown without hours', () => {
    expect(getOpeningStatus([], { weekday: 1, time: '10:00' })).toEqual({ type: 'unknown' });
  });
});

describe('getWeekTime', () => {
  it.each([
    ['2027-01-10T23:30:00Z', { weekday: 1, time: '00:30' }],
    ['2027-03-28T07:00:00Z', { weekday: 7, time: '09:00' }],
  ])('converts %s to the time in Rome', (instant, expectedWeekTime) => {
    expect(getWeekTime(Date.parse(instant), 'Europe/Rome')).toEqual(expectedWeekTime);
  });
});
