import type { GeoBounds } from '@traccia/domain/geo';
import { MINUTE_MS } from '@traccia/domain/time';
import type { Run } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { calculateRouteBounds, listRuns } from '../../components/session/sessionRoutes';
import type { LoadedDay } from '../../services/journal';
import {
  createReplayTimeline,
  getReplayFrame,
  type ReplayFrame,
  type ReplayTimeline,
} from '../../services/replay/replayTimeline';
import { createReplayStore, type ReplayStore } from '../../store/replayStore';
import { useNearbyTrailMaps } from '../track/useNearbyTrailMaps';

export const PLAYBACK_RATES = [1, 10, 60] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** About 30 frames per second, since each one moves a native map marker. */
const MIN_FRAME_INTERVAL_MS = 30;
/** A longer wait means that the app was in the background, and the replay does not jump ahead. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface ReplayPlayer {
  timeline: ReplayTimeline;
  store: ReplayStore;
}

interface Replay {
  player: ReplayPlayer;
  bounds: GeoBounds;
  trailMaps: readonly TrailMap[];
  timeZone: string;
  runs: Run[];
  /** `undefined` for the whole day. */
  runStartT: number | undefined;
  selectRun(runStartT: number | undefined): void;
  rate: PlaybackRate;
  setRate(rate: PlaybackRate): void;
}

function getDefaultRate(runStartT: number | undefined): PlaybackRate {
  return runStartT === undefined ? 60 : 10;
}

function usePlayback(store: ReplayStore, rate: PlaybackRate): void {
  const isAdvancing = useStore(store, ({ isPlaying, isScrubbing }) => isPlaying && !isScrubbing);
  useEffect(() => {
    if (!isAdvancing) return undefined;
    let previousMs: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(nowMs) {
      frameId = requestAnimationFrame(drawFrame);
      previousMs ??= nowMs;
      if (nowMs - previousMs < MIN_FRAME_INTERVAL_MS) return;
      store.getState().advance(Math.min(nowMs - previousMs, MAX_FRAME_INTERVAL_MS) * rate);
      previousMs = nowMs;
    });
    return () => cancelAnimationFrame(frameId);
  }, [store, rate, isAdvancing]);
}

/** Returns `null` for a day without movement. */
export function useReplay(day: LoadedDay, initialRunStartT: number | undefined): Replay | null {
  // A sync reloads the day, which must not restart the replay.
  const [sessions] = useState(day.sessions);
  const [runStartT, setRunStartT] = useState(initialRunStartT);
  const [rate, setRate] = useState(getDefaultRate(initialRunStartT));
  const isMotionReduced = useReducedMotion();

  const { timeline, store, bounds, runs } = useMemo(() => {
    const timeline = createReplayTimeline(sessions, runStartT);
    const segments = [...new Set(timeline?.keyframes.map(({ segment }) => segment))];
    return {
      timeline,
      store: createReplayStore(timeline?.durationMs ?? 0, !isMotionReduced),
      bounds: calculateRouteBounds(sessions, segments),
      runs: listRuns(sessions),
    };
  }, [sessions, runStartT, isMotionReduced]);
  const player = useMemo(() => timeline && { timeline, store }, [timeline, store]);
  const trailMaps = useNearbyTrailMaps(timeline?.keyframes[0]?.point ?? null);
  usePlayback(store, rate);

  function selectRun(startT: number | undefined): void {
    setRunStartT(startT);
    setRate(getDefaultRate(startT));
  }

  const { timeZone } = sessions[0]!;
  return (
    player &&
    bounds && { player, bounds, trailMaps, timeZone, runs, runStartT, selectRun, rate, setRate }
  );
}

/** Renders again only when the selected part of the current frame changes. */
export function useReplayFrame<Value>(
  { timeline, store }: ReplayPlayer,
  select: (frame: ReplayFrame) => Value,
): Value {
  return useStore(store, ({ positionMs }) => select(getReplayFrame(timeline, positionMs)));
}

/** The recorded time of the current frame, rounded down to the minute. */
export function useReplayMinute(player: ReplayPlayer): number {
  return useReplayFrame(player, ({ t }) => t - (t % MINUTE_MS));
}
