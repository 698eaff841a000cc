import type {
  AnalyzedSession,
  LiveSnapshot,
  Recording,
  TrackPoint,
} from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage';
import type { RecordingHeader } from '../services/recording/recordingHeader';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

export type RecordingStatus =
  | 'loading'
  | 'idle'
  | 'recording'
  | 'paused'
  /** The app was killed while recording, and no point has arrived since. */
  | 'interrupted'
  /** Waiting for Save or Discard. */
  | 'stopped'
  /** A session is running that belongs to a user who is not signed in. */
  | 'otherAccount';

export interface LiveState extends LiveSnapshot {
  /** The newest point from the phone, however inaccurate, and during a pause too. */
  lastReceivedPoint: TrackPoint | null;
  /**
   * The session up to `tail`. The result changes about twice a minute, and is computed on demand
   * because its cost grows with the day.
   */
  getOverview(): AnalyzedSession;
  tail: readonly TrackPoint[];
}

export interface SessionSummary {
  recording: Recording;
  analysis: AnalyzedSession;
  resortName: string | null;
  /** The resort's time zone, or the device's without a resort. */
  timeZone: string;
}

/** Holds only what the signed-in user may see. */
export interface RecordingState {
  status: RecordingStatus;
  session: RecordingHeader | null;
  /** Set until the session stops. */
  live: LiveState | null;
  /** Set once the session has stopped. */
  summary: SessionSummary | null;
  trailMaps: readonly TrailMap[];
  /** The latest write failed. What it held is in memory and is written with the next change. */
  hasStorageError: boolean;
  /** Part of the stored session was unreadable. */
  isDamaged: boolean;
}

export const EMPTY_RECORDING_STATE: Omit<RecordingState, 'status'> = {
  session: null,
  live: null,
  summary: null,
  trailMaps: [],
  hasStorageError: false,
  isDamaged: false,
};

export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore<RecordingState>(() => ({ ...EMPTY_RECORDING_STATE, status: 'loading' }));
}

/** The one-time explanations that this phone has shown. */
export interface RecordingPrompts {
  hasSeenBatteryWarning: boolean;
  hasSeenAlwaysOffer: boolean;
}

export function createRecordingPromptsStore(
  storage: KeyValueStorage,
): PersistedStore<RecordingPrompts> {
  return createPersistedStore<RecordingPrompts>(storage, 'recordingPrompts', {
    hasSeenBatteryWarning: false,
    hasSeenAlwaysOffer: false,
  });
}
