import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestPlatformServices } from '@traccia/dev/testing/mobile/createTestPlatformServices';
import { groupDaysIntoSeasons, groupSessionsIntoDays, listWeeks } from '@traccia/domain/journal';
import { Database } from '../../db/Database';
import { Journal } from './Journal';

const USER_ID = 'anna';
const OTHER_USER_ID = 'bruno';
const LOCAL_DATE = '2027-01-09';

function createJournal({ isHealthSyncOn = false, platform = createTestPlatformServices() } = {}) {
  const journal = new Journal({
    ...platform,
    database: new Database(platform.openDatabase),
    isHealthSyncOn: () => isHealthSyncOn,
  });
  return { journal, platform };
}

async function createJournalWithPhoto() {
  const { journal, platform } = createJournal();
  const session = createNewSession(USER_ID, { photoCount: 1 });
  const photo = session.photos[0]!;
  await platform.files.writeBytes(photo.path, new Uint8Array([1]));
  await journal.saveSession(session);
  return { journal, platform, session, photo };
}

describe('saveSession', () => {
  it('gives the same analysis back after a relaunch', async () => {
    const { journal, platform } = createJournal();
    const session = createNewSession(USER_ID);
    await journal.saveSession(session);

    const day = await createJournal({ platform }).journal.loadDay(USER_ID, LOCAL_DATE);

    expect(day?.sessions).toMatchObject([session.analysis]);
  });

  it('keeps a trim, and the points outside it', async () => {
    const { journal } = createJournal();
    const session = createNewSession(USER_ID);
    const { startT, endT, points } = session.recording;
    const trim = { startT: startT + 60_000, endT };
    await journal.saveSession({ ...session, recording: { ...session.recording, trim } });

    const { recording, route } = (await journal.loadDay(USER_ID, LOCAL_DATE))!.sessions[0]!;

    expect(recording?.points).toHaveLength(points.length);
    expect(route[0]?.t).toBeGreaterThanOrEqual(trim.startT);
  });

  it('adds nothing when it is repeated', async () => {
    const { journal } = createJournal();
    const session = createNewSession(USER_ID);

    await Promise.all([journal.saveSession(session), journal.saveSession(session)]);

    expect(await journal.listSessions(USER_ID)).toHaveLength(1);
  });

  it('does not restore a deleted session when it is repeated', async () => {
    const { journal, session } = await createJournalWithPhoto();
    await journal.deleteDay(USER_ID, LOCAL_DATE);

    await journal.saveSession(session);

    expect(await journal.listSessions(USER_ID)).toEqual([]);
  });

  it.each([1, 2, 3, 4, 5, 6, 7])('stores nothing when write %d fails', async (writeNumber) => {
    const { journal, platform } = createJournal();
    const runAsync = platform.database.runAsync.bind(platform.database);
    let writeCount = 0;
    platform.database.runAsync = (...parameters) =>
      ++writeCount === writeNumber
        ? Promise.reject(new Error('disk full'))
        : runAsync(...parameters);

    await expect(journal.saveSession(createNewSession(USER_ID, { photoCount: 1 }))).rejects.toThrow(
      'disk full',
    );

    expect(await journal.listSessions(USER_ID)).toEqual([]);
  });

  it('hides the session from another user', async () => {
    const { journal } = await createJournalWithPhoto();

    expect(await journal.listSessions(OTHER_USER_ID)).toEqual([]);
    expect(await journal.listRuns(OTHER_USER_ID)).toEqual([]);
    expect(await journal.loadDay(OTHER_USER_ID, LOCAL_DATE)).toBeNull();
    expect(await journal.getDayOutline(OTHER_USER_ID, LOCAL_DATE)).toEqual([]);
  });
});

describe('calendar boundaries', () => {
  it.each([
    ['Europe/Rome', '2027-01-10T22:59:00Z', '2027-01-10', '2027-01-04', 2026],
    ['Europe/Rome', '2027-01-10T23:00:00Z', '2027-01-11', '2027-01-11', 2026],
    ['America/Vancouver', '2027-01-11T02:00:00Z', '2027-01-10', '2027-01-04', 2026],
    // Summer time starts on 28 March 2027, so that Sunday ends at 22:00 UTC.
    ['Europe/Rome', '2027-03-27T22:30:00Z', '2027-03-27', '2027-03-22', 2026],
    ['Europe/Rome', '2027-03-28T21:59:00Z', '2027-03-28', '2027-03-22', 2026],
    ['Europe/Rome', '2027-03-28T22:00:00Z', '2027-03-29', '2027-03-29', 2026],
    ['Pacific/Auckland', '2027-06-30T21:00:00Z', '2027-07-01', '2027-06-28', 2027],
    ['America/Santiago', '2027-07-01T01:00:00Z', '2027-06-30', '2027-06-28', 2026],
  ])(
    'puts a start in %s at %s on %s, in the week of %s and the season %d',
    async (timeZone, startedAt, expectedDate, expectedWeek, expectedStartYear) => {
      const { journal } = createJournal();
      await journal.saveSession({ ...createNewSession(USER_ID, { startedAt }), timeZone });

      const days = groupSessionsIntoDays(await journal.listSessions(USER_ID));
      const season = groupDaysIntoSeasons(days)[0]!;

      expect(days[0]?.localDate).toBe(expectedDate);
      expect(listWeeks(season, 1)[0]?.startDate).toBe(expectedWeek);
      expect(season.startYear).toBe(expectedStartYear);
    },
  );
});

describe('reading', () => {
  it('counts two pending sessions of one date as one day', async () => {
    const { journal } = await createJournalWithPhoto();
    await journal.saveSession(createNewSession(USER_ID, { startedAt: '2027-01-09T13:00:00Z' }));

    expect(await journal.countPendingDays(USER_ID)).toBe(1);
  });

  it('lists runs with their session id', async () => {
    const { journal, session } = await createJournalWithPhoto();
    const expectedRuns = session.analysis.segments
      .filter(({ type }) => type === 'run')
      .map((run) => ({ ...run, sessionId: session.id }));

    expect(await journal.listRuns(USER_ID)).toEqual(expectedRuns);
  });

  it('reuses the decoded route of a previous result', async () => {
    const { journal } = await createJournalWithPhoto();
    const previousDay = await journal.loadDay(USER_ID, LOCAL_DATE);

    const day = await journal.loadDay(USER_ID, LOCAL_DATE, previousDay);

    expect(day?.sessions[0]?.route).toBe(previousDay?.sessions[0]?.route);
  });
});

describe('deleting', () => {
  it('deletes every session of the date and no other', async () => {
    const { journal } = await createJournalWithPhoto();
    await journal.saveSession(createNewSession(USER_ID, { startedAt: '2027-01-09T13:00:00Z' }));
    await journal.saveSession(createNewSession(USER_ID, { startedAt: '2027-01-10T08:00:00Z' }));

    await journal.deleteDay(USER_ID, LOCAL_DATE);

    expect(await journal.listSessions(USER_ID)).toMatchObject([{ localDate: '2027-01-10' }]);
  });

  it('deletes the photo files of a deleted day', async () => {
    const { journal, platform } = await createJournalWithPhoto();

    await journal.deleteDay(USER_ID, LOCAL_DATE);

    expect(platform.files.contents.size).toBe(0);
  });

  it('keeps the photo files when deleting the day fails', async () => {
    const { journal, platform } = await createJournalWithPhoto();
    platform.database.writeError = new Error('disk full');

    await expect(journal.deleteDay(USER_ID, LOCAL_DATE)).rejects.toThrow('disk full');

    expect(platform.files.contents.size).toBe(1);
  });

  it('deletes one photo with its file', async () => {
    const { journal, platform, photo } = await createJournalWithPhoto();

    await journal.deletePhoto(USER_ID, photo.id);

    expect((await journal.loadDay(USER_ID, LOCAL_DATE))?.sessions[0]?.photos).toEqual([]);
    expect(platform.files.contents.size).toBe(0);
  });

  it('erases the local copy of one user only', async () => {
    const { journal, platform } = await createJournalWithPhoto();
    await journal.saveSession(createNewSession(OTHER_USER_ID));

    await journal.deleteLocalCopy(USER_ID);

    const owners = await platform.database.getAllAsync(
      ['sessions', 'routes', 'segments', 'photos', 'sync_operations', 'sync_cursors']
        .map((table) => `SELECT user_id FROM ${table}`)
        .join(' UNION '),
      [],
    );
    expect(owners).toEqual([{ user_id: OTHER_USER_ID }]);
    expect(platform.files.contents.size).toBe(0);
  });
});

describe('health store', () => {
  const session = createNewSession(USER_ID);

  it('writes a workout with the distance of the session', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });

    await journal.saveSession(session);

    expect(platform.healthStore.workouts.get(session.id)).toEqual({
      sessionId: session.id,
      startT: session.recording.startT,
      endT: session.recording.endT,
      distanceM: session.analysis.stats.distanceM,
    });
    expect(await journal.listSessions(USER_ID)).toMatchObject([{ healthWritten: true }]);
  });

  it('writes no workout while health sync is off', async () => {
    const { journal, platform } = createJournal();

    await journal.saveSession(session);

    expect(platform.healthStore.workouts.size).toBe(0);
  });

  it('writes no workout for an imported session', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });

    await journal.saveSession({ ...session, source: 'imported' });

    expect(platform.healthStore.workouts.size).toBe(0);
  });

  it('asks for access on a phone that has not granted it yet', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });
    jest.spyOn(platform.healthStore, 'writeWorkout').mockResolvedValueOnce(false);

    await journal.saveSession(session);

    expect(platform.healthStore.workouts.size).toBe(1);
  });

  it('saves with healthWritten false when access is denied', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });
    platform.healthStore.access = 'denied';

    await journal.saveSession(session);

    expect(await journal.listSessions(USER_ID)).toMatchObject([{ healthWritten: false }]);
  });

  it('saves with healthWritten false when the store throws', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });
    jest.spyOn(platform.healthStore, 'writeWorkout').mockRejectedValue(new Error('store locked'));

    await journal.saveSession(session);

    expect(await journal.listSessions(USER_ID)).toMatchObject([{ healthWritten: false }]);
  });

  it('deletes the workout with its day', async () => {
    const { journal, platform } = createJournal({ isHealthSyncOn: true });
    await journal.saveSession(session);

    await journal.deleteDay(USER_ID, LOCAL_DATE);

    expect(platform.healthStore.workouts.size).toBe(0);
  });
});
