import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { createTestApp, TEST_USER } from '@traccia/dev/testing/mobile/createTestApp';
import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { START_T, startRoute } from '@traccia/dev/testing/tracks';
import { writeGpx } from '@traccia/domain/trackFiles';
import type { PickedFile } from '../../platform/files';
import { GpxImporter } from './GpxImporter';

const session = createNewSession(TEST_USER.id, { startedAt: '2027-01-05T09:00:00Z' });
const GPX = writeGpx('Day', [session.recording]);

async function createImporter() {
  const { services, platform } = await createTestApp({ user: TEST_USER });
  jest
    .spyOn(services.trailMapCache, 'loadWithin')
    .mockResolvedValue([getSampleTrailMap('zoncolan')]);
  const importer = new GpxImporter({ ...services, device: platform.device });
  const onProgress = jest.fn();
  const importText = (text: string, overrides: Partial<PickedFile> = {}) =>
    importer.importFile(
      TEST_USER.id,
      { name: 'day.gpx', sizeBytes: text.length, readText: async () => text, ...overrides },
      onProgress,
    );
  return { journal: services.journal, importText, onProgress };
}

describe('GpxImporter', () => {
  it('saves an exported day with the same figures, marked as imported', async () => {
    const { journal, importText } = await createImporter();

    await importText(GPX);

    expect(await journal.listSessions(TEST_USER.id)).toMatchObject([
      {
        localDate: '2027-01-05',
        resortName: 'Zoncolan',
        stats: session.analysis.stats,
        ineligibleReason: 'imported',
      },
    ]);
  });

  it('adds nothing the second time', async () => {
    const { journal, importText } = await createImporter();
    await importText(GPX);

    expect(await importText(GPX)).toEqual([{ status: 'duplicate', localDate: '2027-01-05' }]);
    expect(await journal.listSessions(TEST_USER.id)).toHaveLength(1);
  });

  it('adds nothing for a day that was also recorded here', async () => {
    const { journal, importText } = await createImporter();
    await journal.saveSession(
      createNewSession(TEST_USER.id, { startedAt: '2027-01-05T09:10:00Z' }),
    );

    expect(await importText(GPX)).toMatchObject([{ status: 'duplicate' }]);
  });

  it('imports a deleted day again', async () => {
    const { journal, importText } = await createImporter();
    await importText(GPX);
    await journal.deleteDay(TEST_USER.id, '2027-01-05');

    expect(await importText(GPX)).toMatchObject([{ status: 'imported' }]);
  });

  it('imports each day of a file', async () => {
    const { importText } = await createImporter();
    const nextDay = createNewSession(TEST_USER.id, { startedAt: '2027-01-06T09:00:00Z' });

    const results = await importText(writeGpx('Holiday', [session.recording, nextDay.recording]));

    expect(results).toMatchObject([{ localDate: '2027-01-05' }, { localDate: '2027-01-06' }]);
  });

  it('reports rising progress', async () => {
    const { importText, onProgress } = await createImporter();

    await importText(GPX.padEnd(300_000));

    expect(onProgress.mock.calls.flat()).toEqual([
      0,
      expect.closeTo(0.35),
      expect.closeTo(0.7),
      0.8,
    ]);
  });

  const { points, lastPoint } = startRoute().moveBy(0, 500, { speedMs: 1.3 });
  const walk = { startT: START_T, endT: lastPoint.t, points, pauses: [], trim: null };

  it.each([
    ['no_times', GPX.replace(/<time>.*?<\/time>/g, ''), {}],
    ['unknown_format', 'a shopping list', {}],
    ['incomplete_file', GPX.slice(0, 5000), {}],
    ['no_skiing', writeGpx('Walk', [walk]), {}],
    ['too_large', GPX, { sizeBytes: 50 * 1024 * 1024 + 1 }],
    ['unreadable', GPX, { readText: () => Promise.reject(new Error('EACCES')) }],
  ])('fails with %s and saves nothing', async (reason, text, overrides) => {
    const { journal, importText } = await createImporter();

    expect(await importText(text, overrides)).toEqual([{ status: 'failed', reason }]);
    expect(await journal.listSessions(TEST_USER.id)).toEqual([]);
  });

  it('reports a failed save', async () => {
    const { journal, importText } = await createImporter();
    jest.spyOn(journal, 'saveSession').mockRejectedValue(new Error('SQLITE_FULL'));

    expect(await importText(GPX)).toEqual([{ status: 'failed', reason: 'not_saved' }]);
  });
});
