import type { SessionStats } from '../tracking';
import type { RouteOutline } from './outline';
import { groupSessionsIntoDays, type JournalSession, type TrackedDay } from './days';

export const RECORD_METRICS = ['verticalM', 'maxSpeedKmh', 'distanceM', 'runCount'] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];

/** The best day for one metric. */
export interface PersonalRecord {
  metric: RecordMetric;
  value: number;
  localDate: string;
  resortName: string | null;
}

export interface NewRecord extends PersonalRecord {
  previous: PersonalRecord;
}

/** What a share card shows: a day, or the record `recordMetric` that the day set. */
export interface Achievement {
  localDate: string;
  resortName: string | null;
  stats: SessionStats;
  outline: RouteOutline;
  recordMetric?: RecordMetric;
}

export interface SessionComparison {
  /** The session merged with the other sessions of its date. */
  day: TrackedDay;
  /** The latest tracked day before the session's date. */
  previousDay: TrackedDay | null;
  /** The records of earlier days that the session takes its day past. A first day sets none. */
  newRecords: NewRecord[];
}

/** One record per metric above 0. The earlier day wins a tie, and suspect sessions set none. */
export function findPersonalRecords(sessions: readonly JournalSession[]): PersonalRecord[] {
  const days = groupSessionsIntoDays(sessions.filter((session) => !session.isSuspect));
  if (days.length === 0) {
    return [];
  }
  return RECORD_METRICS.map((metric) => {
    const { stats, localDate, resortName } = days.reduce((bestDay, earlierDay) =>
      earlierDay.stats[metric] >= bestDay.stats[metric] ? earlierDay : bestDay,
    );
    return { metric, value: stats[metric], localDate, resortName };
  }).filter((record) => record.value > 0);
}

/** Compares `session`, saved or not, with the journal as it was before the session. */
export function compareSession(
  session: JournalSession,
  savedSessions: readonly JournalSession[],
): SessionComparison {
  const otherSessions = savedSessions.filter(({ id }) => id !== session.id);
  const earlierSessions = otherSessions.filter(({ localDate }) => localDate < session.localDate);
  const sameDateSessions = otherSessions.filter(({ localDate }) => localDate === session.localDate);

  const previousRecords = findPersonalRecords(earlierSessions);
  const recordsWithoutSession = findPersonalRecords(sameDateSessions);
  const newRecords = findPersonalRecords([...sameDateSessions, session]).flatMap((record) => {
    const previous = previousRecords.find(({ metric }) => metric === record.metric);
    const valueWithoutSession =
      recordsWithoutSession.find(({ metric }) => metric === record.metric)?.value ?? 0;
    const isNewRecord = previous && record.value > Math.max(previous.value, valueWithoutSession);
    return isNewRecord ? [{ ...record, previous }] : [];
  });

  return {
    day: groupSessionsIntoDays([...sameDateSessions, session])[0]!,
    previousDay: groupSessionsIntoDays(earlierSessions)[0] ?? null,
    newRecords,
  };
}
