import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AppLifecycle } from '../../platform/system';
import { findLocationBlocker, type StartBlocker } from '../../services/recording/startBlockers';
import type { RecordingStatus } from '../../store/recordingStore';
import { useServices } from '../useServices';
import { useRecordingState } from './useRecordingState';

/** The blockers that get a full-screen explanation. */
export type ExplainedBlocker = Extract<
  StartBlocker,
  'permissionDenied' | 'impreciseLocation' | 'servicesDisabled' | 'trackingFailed' | 'storageFull'
>;

export type TrackDialog = 'battery' | 'always' | 'stop' | 'emergency';

export interface Track {
  status: RecordingStatus;
  blocker: ExplainedBlocker | null;
  dialog: TrackDialog | null;
  isStarting: boolean;
  /** Starts a session, or resumes the current one, asking for whatever it needs first. */
  start(): void;
  pause(): void;
  stop(): void;
  acceptBatteryWarning(): void;
  answerAlwaysOffer(isAccepted: boolean): void;
  setDialog(dialog: TrackDialog | null): void;
  dismissBlocker(): void;
}

/** A system prompt puts the app in the background, and its answer can arrive before the app is back. */
function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isForeground()) return resolve();
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

export function useTrack(): Track {
  const navigation = useNavigation();
  const { recorder, platform } = useServices();
  const { location, lifecycle, notifications, haptics } = platform;
  const status = useRecordingState((state) => state.status);
  const [blocker, setBlocker] = useState<ExplainedBlocker | null>(null);
  const [dialog, setDialog] = useState<TrackDialog | null>(null);
  const [isStarting, setIsStarting] = useState(false);

  // The explanation goes away once the user has fixed its cause in the system's settings.
  useEffect(() => {
    if (blocker === null) return undefined;
    return lifecycle.subscribe(async (isForeground) => {
      if (!isForeground) return;
      const currentBlocker = await location.getAccess().then(findLocationBlocker, () => blocker);
      if (currentBlocker !== blocker) setBlocker(null);
    });
  }, [blocker, lifecycle, location]);

  async function startOrResume(): Promise<StartBlocker | null> {
    const run = (): Promise<StartBlocker | null> =>
      status === 'idle' ? recorder.start() : recorder.resume();
    const firstBlocker = await run();
    if (firstBlocker !== 'permissionUndetermined' && firstBlocker !== 'impreciseLocation')
      return firstBlocker;
    // Android asks again to upgrade an approximate location, where iOS answers at once.
    const access = await location.requestWhileUsingAccess();
    await waitForForeground(lifecycle);
    return findLocationBlocker(access) ?? run();
  }

  /** Recording has started by now, so neither question delays or blocks it. */
  async function offerOptionalAccess(): Promise<void> {
    await notifications.requestAccess();
    const { permission } = await location.getAccess();
    if (permission === 'whileUsing' && !recorder.promptsStore.getState().hasSeenAlwaysOffer)
      setDialog('always');
  }

  function handleStartResult(result: StartBlocker | null): void {
    setBlocker(null);
    switch (result) {
      case null:
        if (status === 'idle') void offerOptionalAccess().catch(() => undefined);
        return;
      case 'signedOut':
        return navigation.navigate('SignIn');
      case 'batteryWarning':
        return setDialog('battery');
      case 'permissionUndetermined':
        return setBlocker('permissionDenied');
      case 'backgroundRestricted':
        return setBlocker('trackingFailed');
      case 'sessionInProgress':
      case 'unsavedSession':
      case 'otherAccount':
        // The screen already shows these through `status`.
        return;
      default:
        return setBlocker(result);
    }
  }

  function start(): void {
    setIsStarting(true);
    void startOrResume()
      .then(handleStartResult, () => setBlocker('trackingFailed'))
      .finally(() => setIsStarting(false));
  }

  async function stop(): Promise<void> {
    setDialog(null);
    await recorder.stop();
    haptics.play('success');
    if (recorder.store.getState().summary) navigation.navigate('SessionSummary');
  }

  return {
    status,
    blocker,
    dialog,
    isStarting,
    start,
    pause: () => void recorder.pause(),
    stop: () => void stop(),
    acceptBatteryWarning: () => {
      setDialog(null);
      recorder.promptsStore.setState({ hasSeenBatteryWarning: true });
      start();
    },
    answerAlwaysOffer: (isAccepted) => {
      setDialog(null);
      recorder.promptsStore.setState({ hasSeenAlwaysOffer: true });
      if (isAccepted) location.requestAlwaysAccess().catch(() => undefined);
    },
    setDialog,
    dismissBlocker: () => setBlocker(null),
  };
}
