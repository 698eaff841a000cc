import type { ReactElement } from 'react';
import { BlockerView, OtherAccountView } from '../components/track/BlockedViews';
import { LiveView } from '../components/track/LiveView';
import { ReadyView } from '../components/track/ReadyView';
import { TrackDialogs } from '../components/track/TrackDialogs';
import { UnsavedView } from '../components/track/UnsavedView';
import { useRecordingState } from '../hooks/track/useRecordingState';
import { useTrack } from '../hooks/track/useTrack';

export function TrackScreen(): ReactElement {
  const track = useTrack();
  const summary = useRecordingState((state) => state.summary);
  const { status, blocker, isStarting } = track;
  const onSos = (): void => track.setDialog('emergency');
  const onStop = (): void => track.setDialog('stop');

  function renderContent(): ReactElement {
    if (summary) return <UnsavedView summary={summary} onSos={onSos} />;
    if (status === 'otherAccount') return <OtherAccountView onStop={onStop} onSos={onSos} />;
    if (blocker && status !== 'recording') {
      return (
        <BlockerView
          blocker={blocker}
          onRetry={track.start}
          onDismiss={track.dismissBlocker}
          onSos={onSos}
        />
      );
    }
    if (status === 'recording' || status === 'paused' || status === 'interrupted') {
      return (
        <LiveView
          status={status}
          isResuming={isStarting}
          onPause={track.pause}
          onResume={track.start}
          onStop={onStop}
          onSos={onSos}
        />
      );
    }
    return <ReadyView isStarting={isStarting} onStart={track.start} onSos={onSos} />;
  }

  return (
    <>
      {renderContent()}
      <TrackDialogs track={track} />
    </>
  );
}
