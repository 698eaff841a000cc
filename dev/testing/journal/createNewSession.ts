import { randomUUID } from 'node:crypto';
import { analyzeSession, createTrailIndex } from '@traccia/domain/tracking';
import type { NewSession } from '@traccia/mobile/src/services/journal';
import { generateSkiDay, type SkiDayOptions } from '../../sampleData/generateSkiDay';
import { getSampleTrailMap } from '../../sampleData/resorts';

interface NewSessionOptions extends Partial<Omit<SkiDayOptions, 'trailMap' | 'startT'>> {
  startedAt?: string;
  /** Photos along the route. The caller writes their files. */
  photoCount?: number;
  /** False analyses the day as a phone without a cached trail map does. */
  hasTrailMap?: boolean;
}

/** A generated session at Zoncolan, of two runs on 9 January 2027 by default, ready to save. */
export function createNewSession(userId: string, options: NewSessionOptions = {}): NewSession {
  const { startedAt = '2027-01-09T08:00:00Z', photoCount = 0, hasTrailMap = true } = options;
  const trailMap = getSampleTrailMap('zoncolan');
  const recording = generateSkiDay({
    runCount: 2,
    intervalS: 3,
    ...options,
    trailMap,
    startT: Date.parse(startedAt),
  });
  const photos = Array.from({ length: photoCount }, (_, index) => {
    const id = randomUUID();
    const pointIndex = Math.floor((recording.points.length * (index + 0.5)) / photoCount);
    const { t, lat, lon } = recording.points[pointIndex]!;
    return { id, lat, lon, takenT: t, path: `photos/${id}.jpg` };
  });
  return {
    id: randomUUID(),
    userId,
    source: 'recorded',
    recording,
    analysis: analyzeSession(recording, createTrailIndex(hasTrailMap ? [trailMap] : [])),
    timeZone: trailMap.timeZone,
    resortName: hasTrailMap ? trailMap.resortName : null,
    hasMockLocation: false,
    photos,
  };
}
