import { useState } from 'react';
import type { RecordingHeader } from '../../services/recording/recordingHeader';
import type { RecordingState, SessionSummary } from '../../store/recordingStore';
import { useRecordingState } from '../track/useRecordingState';

export type StoppedSession = RecordingState & { session: RecordingHeader; summary: SessionSummary };

function isStopped(state: RecordingState): state is StoppedSession {
  return state.session !== null && state.summary !== null;
}

/** The stopped session. It outlasts Save and Discard, so that a screen stays intact while it closes. */
export function useStoppedSession(): StoppedSession | null {
  const current = useRecordingState((state) => (isStopped(state) ? state : null));
  const [latest, setLatest] = useState(current);
  if (current && current !== latest) setLatest(current);
  return current ?? latest;
}
