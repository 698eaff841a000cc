import { groupBy, sumBy } from '../collections';
import { calculateAvgSpeedKmh, type SessionStats, type TimeRange } from '../tracking';

/** The part of a saved session that the journal's totals depend on. */
export interface JournalSession extends TimeRange {
  id: string;
  localDate: string;
  resortId: string | null;
  resortName: string | null;
  stats: SessionStats;
  isSuspect: boolean;
}

export interface TrackedDay<Session extends JournalSession = JournalSession> {
  localDate: string;
  /** The resort with most of the day's vertical. */
  resortId: string | null;
  resortName: string | null;
  stats: SessionStats;
  /** In time order. */
  sessions: Session[];
}

export function mergeStats(statsList: readonly SessionStats[]): SessionStats {
  const sumField = (field: keyof SessionStats): number => sumBy(statsList, (stats) => stats[field]);
  const distanceM = sumField('distanceM');
  const movingS = sumField('movingS');
  return {
    distanceM,
    skiDistanceM: sumField('skiDistanceM'),
    durationS: sumField('durationS'),
    movingS,
    maxSpeedKmh: Math.max(0, ...statsList.map((stats) => stats.maxSpeedKmh)),
    avgSpeedKmh: calculateAvgSpeedKmh(distanceM, movingS),
    verticalM: sumField('verticalM'),
    liftCount: sumField('liftCount'),
    runCount: sumField('runCount'),
  };
}

function findMainResortSession(sessions: readonly JournalSession[]): JournalSession | undefined {
  const resortSessions = sessions.filter((session) => session.resortId !== null);
  const getResortVerticalM = ({ resortId }: JournalSession): number =>
    sumBy(resortSessions, (session) =>
      session.resortId === resortId ? session.stats.verticalM : 0,
    );
  return [...resortSessions].sort((a, b) => getResortVerticalM(b) - getResortVerticalM(a))[0];
}

/** Merges the sessions of each date into one day. The latest day comes first. */
export function groupSessionsIntoDays<Session extends JournalSession>(
  sessions: readonly Session[],
): TrackedDay<Session>[] {
  const sortedSessions = [...sessions].sort((a, b) => a.startT - b.startT);
  return [...groupBy(sortedSessions, (session) => session.localDate)]
    .map(([localDate, daySessions]) => {
      const mainSession = findMainResortSession(daySessions);
      return {
        localDate,
        resortId: mainSession?.resortId ?? null,
        resortName: mainSession?.resortName ?? null,
        stats: mergeStats(daySessions.map((session) => session.stats)),
        sessions: daySessions,
      };
    })
    .sort((a, b) => (a.localDate < b.localDate ? 1 : -1));
}
