import { useStore } from 'zustand';
import type { RecordingState } from '../../store/recordingStore';
import { useServices } from '../useServices';

/** Select as little as possible: the state changes with every point. */
export function useRecordingState<Value>(selector: (state: RecordingState) => Value): Value {
  return useStore(useServices().recorder.store, selector);
}
