import { createJournalSession } from '@traccia/dev/testing/journal/createJournalSession';
import { groupSessionsIntoDays, mergeStats } from '.';

const AFTERNOON_T = Date.parse('2027-01-09T13:00:00Z');

describe('mergeStats', () => {
  const { stats } = createJournalSession('2027-01-09');

  it('adds counts and distances and keeps the highest speed', () => {
    expect(
      mergeStats([
        { ...stats, verticalM: 900, runCount: 2, maxSpeedKmh: 61 },
        { ...stats, verticalM: 1_300, runCount: 5, maxSpeedKmh: 48 },
      ]),
    ).toMatchObject({ verticalM: 2_200, runCount: 7, distanceM: 20_000, maxSpeedKmh: 61 });
  });

  it('weights the average speed by moving time', () => {
    const { avgSpeedKmh } = mergeStats([
      { ...stats, distanceM: 9_000, movingS: 900 },
      { ...stats, distanceM: 9_000, movingS: 2_700 },
    ]);
    expect(avgSpeedKmh).toBeCloseTo(18);
  });

  it('rounds the average speed to one decimal, as a session does', () => {
    expect(mergeStats([{ ...stats, distanceM: 6_795, movingS: 1_000 }]).avgSpeedKmh).toBe(24.5);
  });

  it('has an average speed of 0 without moving time', () => {
    expect(mergeStats([{ ...stats, distanceM: 0, movingS: 0 }]).avgSpeedKmh).toBe(0);
  });
});

describe('groupSessionsIntoDays', () => {
  it('merges the sessions of one date in time order', () => {
    const morning = createJournalSession('2027-01-09');
    const afternoon = createJournalSession('2027-01-09', { startT: AFTERNOON_T });

    expect(groupSessionsIntoDays([afternoon, morning])).toMatchObject([
      { localDate: '2027-01-09', stats: { verticalM: 2_000 }, sessions: [morning, afternoon] },
    ]);
  });

  it('lists the latest day first', () => {
    const localDates = ['2026-12-22', '2027-01-09', '2027-01-02'];
    const days = groupSessionsIntoDays(localDates.map((date) => createJournalSession(date)));

    expect(days.map((day) => day.localDate)).toEqual(['2027-01-09', '2027-01-02', '2026-12-22']);
  });

  it('names the day after the resort with most of its vertical', () => {
    const livigno = { resortId: 'livigno', resortName: 'Livigno', verticalM: 600 };
    const [day] = groupSessionsIntoDays([
      createJournalSession('2027-01-09', { verticalM: 1_000 }),
      createJournalSession('2027-01-09', { ...livigno, startT: AFTERNOON_T }),
      createJournalSession('2027-01-09', { ...livigno, startT: AFTERNOON_T + 3_600_000 }),
    ]);

    expect(day?.resortName).toBe('Livigno');
  });
});
