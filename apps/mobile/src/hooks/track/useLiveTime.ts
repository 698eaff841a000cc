import { getSessionTime } from '../../services/recording/recordingHeader';
import { useCurrentTime } from '../useCurrentTime';
import { useRecordingState } from './useRecordingState';

/** The session's time, updated every second and never older than the newest point. */
export function useLiveTime(): number {
  const pointT = useRecordingState(({ live }) => live?.lastReceivedPoint?.t ?? 0);
  const session = useRecordingState((state) => state.session);
  return Math.max(getSessionTime(session, useCurrentTime(1000)), pointT);
}
