import { useCallback, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../platform/system';
import type { RecordingState } from '../../store/recordingStore';
import { useServices } from '../useServices';

/** Subscribes to the recorder while the app is visible, so that a day in a pocket renders nothing. */
export function useRecordingSubscription(): (listener: () => void) => Unsubscribe {
  const { recorder, platform } = useServices();
  const { lifecycle } = platform;
  return useCallback(
    (listener) => {
      const notifyIfVisible = (): void => {
        if (lifecycle.isForeground()) listener();
      };
      const subscriptions = [
        recorder.store.subscribe(notifyIfVisible),
        lifecycle.subscribe(notifyIfVisible),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [recorder, lifecycle],
  );
}

/** Select as little as possible: the state changes with every point. */
export function useRecordingState<Value>(selector: (state: RecordingState) => Value): Value {
  const { store } = useServices().recorder;
  return useSyncExternalStore(useRecordingSubscription(), () => selector(store.getState()));
}
