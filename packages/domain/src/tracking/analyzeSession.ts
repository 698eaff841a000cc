import { SessionAnalyzer } from './SessionAnalyzer';
import type { TrailIndex } from './trailIndex/TrailIndex';
import type { AnalyzedSession, Recording, RoutePoint } from './types';

/** Analyses the part of `recording` that its trim keeps. */
export function analyzeSession(recording: Recording, trailIndex: TrailIndex): AnalyzedSession {
  const startT = Math.max(recording.startT, recording.trim?.startT ?? -Infinity);
  const endT = Math.min(recording.endT, recording.trim?.endT ?? Infinity);
  const analyzer = new SessionAnalyzer(startT, trailIndex);
  for (const pause of [...recording.pauses].sort((a, b) => a.startT - b.startT)) {
    analyzer.pause(pause.startT);
    analyzer.resume(pause.endT);
  }
  analyzer.addPoints(recording.points, endT);

  let route: RoutePoint[] | undefined;
  return {
    ...analyzer.getAnalysisWithoutRoute(endT),
    // Built on first use: it is one object per point, and only maps and charts read it.
    get route() {
      return (route ??= analyzer.createRoute());
    },
  };
}
