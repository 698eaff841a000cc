import { useCurrentTime } from '../useCurrentTime';
import { useRecordingState } from './useRecordingState';

/** The current time, updated every second and never older than the newest point. */
export function useLiveTime(): number {
  const pointT = useRecordingState(({ live }) => live?.lastReceivedPoint?.t ?? 0);
  return Math.max(useCurrentTime(1000), pointT);
}
