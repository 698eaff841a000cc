import { createStore, type StoreApi } from 'zustand/vanilla';

interface ReplayState {
  positionMs: number;
  isPlaying: boolean;
  /** The user holds the speed graph, which suspends playback. */
  isScrubbing: boolean;
  /** Playing at the end starts again. */
  togglePlayback(): void;
  seekTo(positionMs: number): void;
  advance(durationMs: number): void;
  setIsScrubbing(isScrubbing: boolean): void;
}

export type ReplayStore = StoreApi<ReplayState>;

/** The position changes on every frame, so each view subscribes to just the part that it shows. */
export function createReplayStore(totalMs: number, isInitiallyPlaying: boolean): ReplayStore {
  return createStore<ReplayState>((set) => ({
    positionMs: 0,
    isPlaying: isInitiallyPlaying,
    isScrubbing: false,
    togglePlayback: () =>
      set(({ isPlaying, positionMs }) => ({
        isPlaying: !isPlaying,
        positionMs: !isPlaying && positionMs === totalMs ? 0 : positionMs,
      })),
    seekTo: (positionMs) => set({ positionMs: Math.max(0, Math.min(totalMs, positionMs)) }),
    advance: (durationMs) =>
      set(({ positionMs }) => ({
        positionMs: Math.min(totalMs, positionMs + durationMs),
        isPlaying: positionMs + durationMs < totalMs,
      })),
    setIsScrubbing: (isScrubbing) => set({ isScrubbing }),
  }));
}
