import { getElapsedS, getLastActiveT } from '../../services/recording/recordingHeader';
import { useFormatters } from '../useFormatters';
import { useLiveTime } from './useLiveTime';
import { useRecordingState } from './useRecordingState';

/** The time spent recording, such as "2:47:12". It stands still during a pause and after a kill. */
export function useElapsedTimer(): string {
  const { formatTimer } = useFormatters();
  const nowT = useLiveTime();
  const elapsedS = useRecordingState(({ status, session, live }) => {
    if (!session) return 0;
    return getElapsedS(
      session,
      status === 'interrupted' ? getLastActiveT(session, live?.lastPoint) : nowT,
    );
  });
  return formatTimer(elapsedS);
}
