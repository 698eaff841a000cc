import { analyzeSession, createTrailIndex, type Recording } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import type { SessionSummary } from '../../store/recordingStore';

/** Analyses a finished recording, and finds the name and the time zone of its resort. */
export function createSummary(
  recording: Recording,
  trailMaps: readonly TrailMap[],
  deviceTimeZone: string,
): SessionSummary {
  const analysis = analyzeSession(recording, createTrailIndex(trailMaps));
  const trailMap = trailMaps.find(({ resortId }) => resortId === analysis.resortId);
  return {
    recording,
    analysis,
    resortName: trailMap?.resortName ?? null,
    timeZone: trailMap?.timeZone ?? deviceTimeZone,
  };
}
