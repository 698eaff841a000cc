import { getElapsedS } from '../../services/recording/recordingHeader';
import { useFormatters } from '../useFormatters';
import { useLiveTime } from './useLiveTime';
import { useRecordingState } from './useRecordingState';

/** The time spent recording, such as "2:47:12". It stands still unless points are being recorded. */
export function useElapsedTimer(): string {
  const { formatTimer } = useFormatters();
  const nowT = useLiveTime();
  const elapsedS = useRecordingState(({ status, session, live }) => {
    if (!session) return 0;
    return getElapsedS(
      session,
      status === 'interrupted' ? (live?.lastPoint?.t ?? session.startT) : nowT,
    );
  });
  return formatTimer(elapsedS);
}
