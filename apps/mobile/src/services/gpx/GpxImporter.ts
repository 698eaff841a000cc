import { calculateBounds } from '@traccia/domain/geo';
import { getLocalDate } from '@traccia/domain/time';
import {
  GpxParser,
  MAX_TRACK_FILE_BYTES,
  splitIntoRecordings,
  TrackFileError,
  type TrackFileErrorCode,
} from '@traccia/domain/trackFiles';
import { MAX_TRACK_POINT_COUNT, type Recording, type SessionStats } from '@traccia/domain/tracking';
import type { PickedFile } from '../../platform/files';
import type { Device } from '../../platform/system';
import type { Journal } from '../journal';
import { createSummary } from '../recording/createSummary';
import type { TrailMapCache } from '../trailMapCache';

/** Parsing yields to the event loop after this many characters. */
const CHUNK_LENGTH = 128 * 1024;
/** The share of a file's progress that parsing takes. Analysing and saving take the rest. */
const PARSING_SHARE = 0.8;

type ImportFailure =
  TrackFileErrorCode | 'too_large' | 'too_many_points' | 'no_skiing' | 'unreadable' | 'not_saved';

export type ImportResult =
  | { status: 'imported'; localDate: string; resortName: string | null; stats: SessionStats }
  | { status: 'duplicate'; localDate: string }
  | { status: 'failed'; reason: ImportFailure };

interface GpxImporterDependencies {
  journal: Journal;
  trailMapCache: TrailMapCache;
  device: Device;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readRecordings(
  file: PickedFile,
  onProgress: (share: number) => void,
): Promise<Recording[]> {
  const text = await file.readText();
  const parser = new GpxParser();
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    onProgress(offset / text.length);
    await yieldToEventLoop();
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  return splitIntoRecordings(parser.end());
}

export class GpxImporter {
  constructor(private readonly dependencies: GpxImporterDependencies) {}

  /** Resolves one result for each day in `file`, or one failure. It never rejects. */
  async importFile(
    userId: string,
    file: PickedFile,
    onProgress: (share: number) => void,
  ): Promise<ImportResult[]> {
    if (file.sizeBytes > MAX_TRACK_FILE_BYTES) return [{ status: 'failed', reason: 'too_large' }];
    let recordings;
    try {
      recordings = await readRecordings(file, (share) => onProgress(share * PARSING_SHARE));
    } catch (error) {
      return [
        { status: 'failed', reason: error instanceof TrackFileError ? error.code : 'unreadable' },
      ];
    }

    const results: ImportResult[] = [];
    for (const recording of recordings) {
      onProgress(PARSING_SHARE + ((1 - PARSING_SHARE) * results.length) / recordings.length);
      await yieldToEventLoop();
      results.push(
        await this.importRecording(userId, recording).catch((): ImportResult => ({
          status: 'failed',
          reason: 'not_saved',
        })),
      );
    }
    return results;
  }

  private async importRecording(userId: string, recording: Recording): Promise<ImportResult> {
    const { journal, trailMapCache, device } = this.dependencies;
    if (recording.points.length > MAX_TRACK_POINT_COUNT)
      return { status: 'failed', reason: 'too_many_points' };
    // Nobody skis two sessions at once, so an overlap is the same day, whichever app recorded it.
    const overlappingSession = (await journal.listSessions(userId)).find(
      ({ startT, endT }) => startT < recording.endT && endT > recording.startT,
    );
    if (overlappingSession) return { status: 'duplicate', localDate: overlappingSession.localDate };

    const trailMaps = await trailMapCache.loadWithin(calculateBounds(recording.points)!);
    const summary = createSummary(recording, trailMaps, device.getTimeZone());
    const { resortName, timeZone } = summary;
    const { stats } = summary.analysis;
    if (stats.runCount + stats.liftCount === 0) return { status: 'failed', reason: 'no_skiing' };

    await journal.saveSession({
      ...summary,
      id: device.createUuid(),
      userId,
      source: 'imported',
      hasMockLocation: false,
      photos: [],
    });
    return {
      status: 'imported',
      localDate: getLocalDate(recording.startT, timeZone),
      resortName,
      stats,
    };
  }
}
