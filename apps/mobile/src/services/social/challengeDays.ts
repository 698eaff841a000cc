import { groupBy } from '@traccia/domain/collections';
import { groupSessionsIntoDays } from '@traccia/domain/journal';
import type { IneligibleReason } from '@traccia/domain/sessions';
import { listResults, selectBestResults, type ChallengeResult } from '@traccia/domain/social';
import type { SavedRun, SavedSession } from '../journal';

export interface SessionResult extends ChallengeResult {
  sessionId: string;
}

/** A tracked day, with the results that can be the target of a challenge. */
export interface ChallengeDay {
  localDate: string;
  resortName: string | null;
  sessionIds: string[];
  /** The best speed and the best time on each slope. Empty for an unusable day. */
  results: SessionResult[];
  unusableReason: IneligibleReason | 'no_runs' | null;
}

/** Latest first. */
export function listChallengeDays(
  sessions: readonly SavedSession[],
  runs: readonly SavedRun[],
): ChallengeDay[] {
  const runsBySessionId = groupBy(runs, (run) => run.sessionId);

  function listSessionResults({ id, ineligibleReason }: SavedSession): SessionResult[] {
    if (ineligibleReason) return [];
    const sessionRuns = runsBySessionId.get(id) ?? [];
    return listResults(sessionRuns).map((result) => ({ ...result, sessionId: id }));
  }

  return groupSessionsIntoDays(sessions).map((day) => {
    const results = selectBestResults(day.sessions.flatMap(listSessionResults));
    const ineligibleReason = day.sessions.find(
      (session) => session.ineligibleReason,
    )?.ineligibleReason;
    return {
      localDate: day.localDate,
      resortName: day.resortName,
      sessionIds: day.sessions.map(({ id }) => id),
      results,
      unusableReason: results.length > 0 ? null : (ineligibleReason ?? 'no_runs'),
    };
  });
}
