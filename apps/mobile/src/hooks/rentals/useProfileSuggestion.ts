import { suggestProfile, type ProfileSuggestion } from '@traccia/domain/rentals';
import { useMemo } from 'react';
import { useSavedRuns } from '../journal/useSavedRuns';
import { useSavedSessions } from '../journal/useSavedSessions';

/** Older days say little about today's level. */
const RECENT_SESSION_COUNT = 10;

/** The level and terrain that the signed-in user's latest sessions suggest. */
export function useProfileSuggestion(): ProfileSuggestion | null {
  const { data: sessions } = useSavedSessions();
  const { data: runs } = useSavedRuns();
  return useMemo(() => {
    if (!sessions || !runs) return null;
    return suggestProfile(
      sessions.slice(-RECENT_SESSION_COUNT).map(({ id, resortId }) => ({
        resortId,
        runs: runs.filter((run) => run.sessionId === id),
      })),
    );
  }, [sessions, runs]);
}
