import { createJournalSession } from '@traccia/dev/testing/journal/createJournalSession';
import {
  calculateSeasonProgress,
  calculateVerticalChange,
  groupDaysIntoSeasons,
  groupSessionsIntoDays,
  type JournalSession,
  listWeeks,
} from '.';

function createSeasons(...sessions: JournalSession[]) {
  return groupDaysIntoSeasons(groupSessionsIntoDays(sessions));
}

describe('groupDaysIntoSeasons', () => {
  it('starts a new season on 1 July', () => {
    const seasons = createSeasons(
      createJournalSession('2026-06-30'),
      createJournalSession('2026-07-01'),
    );
    expect(seasons.map((season) => season.startYear)).toEqual([2026, 2025]);
  });

  it('totals the days of a season', () => {
    const [season] = createSeasons(
      createJournalSession('2026-12-22', { verticalM: 4_420, distanceM: 42_300, maxSpeedKmh: 62 }),
      createJournalSession('2027-01-09', { verticalM: 5_120, distanceM: 48_100, maxSpeedKmh: 58 }),
    );
    expect(season?.totals).toEqual({
      dayCount: 2,
      verticalM: 9_540,
      distanceM: 90_400,
      runCount: 6,
      maxSpeedKmh: 62,
    });
  });

  it('leaves a suspect speed out of the season maximum', () => {
    const [season] = createSeasons(
      createJournalSession('2026-12-22', { maxSpeedKmh: 62 }),
      createJournalSession('2027-01-09', { maxSpeedKmh: 143, isSuspect: true }),
    );
    expect(season?.totals.maxSpeedKmh).toBe(62);
  });
});

describe('calculateVerticalChange', () => {
  const seasons = createSeasons(
    createJournalSession('2026-01-10', { verticalM: 1_000 }),
    createJournalSession('2026-03-01', { verticalM: 2_000 }),
    createJournalSession('2027-01-09', { verticalM: 1_500 }),
  );

  it('compares a season under way with the same part of the previous one', () => {
    expect(calculateVerticalChange(seasons[0]!, seasons, '2027-01-10')).toBe(0.5);
  });

  it('compares a finished season with the whole previous one', () => {
    expect(calculateVerticalChange(seasons[0]!, seasons, '2027-08-01')).toBe(-0.5);
  });

  it('is null for the first season', () => {
    expect(calculateVerticalChange(seasons[1]!, seasons, '2027-01-10')).toBeNull();
  });
});

describe('listWeeks', () => {
  it('includes empty weeks and steps by 7 days across a daylight saving change', () => {
    const [season] = createSeasons(
      createJournalSession('2027-03-27'),
      createJournalSession('2027-03-28'),
      createJournalSession('2027-04-05'),
    );
    expect(listWeeks(season!, 1).map((week) => [week.startDate, week.totals.dayCount])).toEqual([
      ['2027-03-22', 2],
      ['2027-03-29', 0],
      ['2027-04-05', 1],
    ]);
  });

  it('pads a short season with earlier weeks', () => {
    const [season] = createSeasons(createJournalSession('2027-01-09'));
    expect(listWeeks(season!, 3).map((week) => week.startDate)).toEqual([
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
  });
});

describe('calculateSeasonProgress', () => {
  const [season] = createSeasons(
    createJournalSession('2026-07-01', { verticalM: 400, maxSpeedKmh: 60 }),
    createJournalSession('2026-07-11', { verticalM: 700, maxSpeedKmh: 45 }),
  );

  it('accumulates vertical', () => {
    expect(calculateSeasonProgress(season!, 'verticalM')).toEqual([
      { dayIndex: 0, value: 400 },
      { dayIndex: 10, value: 1_100 },
    ]);
  });

  it('keeps the running maximum of speed', () => {
    const points = calculateSeasonProgress(season!, 'maxSpeedKmh');
    expect(points.map((point) => point.value)).toEqual([60, 60]);
  });
});
