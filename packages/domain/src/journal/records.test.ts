import { createJournalSession } from '@traccia/dev/testing/journal/createJournalSession';
import { compareSession, findPersonalRecords, type JournalSession } from '.';

const AFTERNOON_T = Date.parse('2027-01-09T13:00:00Z');

function findSpeedRecord(...sessions: JournalSession[]) {
  return findPersonalRecords(sessions).find((record) => record.metric === 'maxSpeedKmh');
}

describe('findPersonalRecords', () => {
  it('gives a tie to the earlier day', () => {
    expect(
      findSpeedRecord(
        createJournalSession('2027-01-09', { maxSpeedKmh: 70 }),
        createJournalSession('2026-12-22', { maxSpeedKmh: 70 }),
        createJournalSession('2026-12-14', { maxSpeedKmh: 55 }),
      ),
    ).toMatchObject({ value: 70, localDate: '2026-12-22' });
  });

  it('ignores a suspect session', () => {
    expect(
      findSpeedRecord(
        createJournalSession('2027-01-09', { maxSpeedKmh: 143, isSuspect: true }),
        createJournalSession('2026-12-22', { maxSpeedKmh: 62 }),
      ),
    ).toMatchObject({ value: 62 });
  });

  it('has no record with the value 0', () => {
    expect(findSpeedRecord(createJournalSession('2027-01-09', { maxSpeedKmh: 0 }))).toBeUndefined();
  });
});

describe('compareSession', () => {
  const earlierSession = createJournalSession('2026-12-14', { verticalM: 3_810 });

  it('reports a beaten record with the previous one', () => {
    const session = createJournalSession('2027-01-09', { verticalM: 4_420 });

    expect(compareSession(session, [earlierSession]).newRecords).toMatchObject([
      { metric: 'verticalM', value: 4_420, previous: { value: 3_810, localDate: '2026-12-14' } },
    ]);
  });

  it('gives the same result after the session is saved', () => {
    const session = createJournalSession('2027-01-09', { verticalM: 4_420 });

    expect(compareSession(session, [earlierSession, session])).toEqual(
      compareSession(session, [earlierSession]),
    );
  });

  it('counts the other sessions of the date towards a record', () => {
    const morning = createJournalSession('2027-01-09', { verticalM: 2_000 });
    const afternoon = createJournalSession('2027-01-09', { verticalM: 2_000, startT: AFTERNOON_T });

    expect(compareSession(afternoon, [earlierSession, morning]).newRecords).toContainEqual(
      expect.objectContaining({ metric: 'verticalM', value: 4_000 }),
    );
  });

  it('does not repeat a speed record that another session of the date set', () => {
    const morning = createJournalSession('2027-01-09', { maxSpeedKmh: 80 });
    const afternoon = createJournalSession('2027-01-09', { maxSpeedKmh: 60, startT: AFTERNOON_T });

    const { newRecords } = compareSession(afternoon, [earlierSession, morning]);

    expect(newRecords.map((record) => record.metric)).not.toContain('maxSpeedKmh');
  });

  it('has no records and no previous day for a first day', () => {
    expect(compareSession(earlierSession, [])).toMatchObject({ newRecords: [], previousDay: null });
  });

  it('takes the latest earlier day as the previous day', () => {
    const savedSessions = ['2026-12-14', '2027-01-02', '2027-02-01'].map((localDate) =>
      createJournalSession(localDate),
    );

    const { previousDay } = compareSession(createJournalSession('2027-01-09'), savedSessions);

    expect(previousDay?.localDate).toBe('2027-01-02');
  });
});
