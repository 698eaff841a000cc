import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@traccia/domain/time';
import {
  analyzeSession,
  createTrailIndex,
  type AnalyzedSession,
  type TimeRange,
} from '@traccia/domain/tracking';
import { useDeferredValue, useMemo, useState } from 'react';
import { useServices } from '../useServices';
import type { StoppedSession } from './useStoppedSession';

export const TRIM_STEP_MS = MINUTE_MS;

interface TrimControls {
  range: TimeRange;
  isTrimmed: boolean;
  untrimmed: AnalyzedSession;
  /** Follows `range` as soon as the JavaScript thread is free. */
  preview: AnalyzedSession;
  setStartT(t: number): void;
  setEndT(t: number): void;
  reset(): void;
  apply(): Promise<void>;
}

export function useTrim({ summary: { recording }, trailMaps }: StoppedSession): TrimControls {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const fullRange = { startT: recording.startT, endT: recording.endT };
  const [range, setRange] = useState<TimeRange>(recording.trim ?? fullRange);
  const deferredRange = useDeferredValue(range);
  const trailIndex = useMemo(() => createTrailIndex(trailMaps), [trailMaps]);
  const untrimmed = useMemo(
    () => analyzeSession({ ...recording, trim: null }, trailIndex),
    [recording, trailIndex],
  );
  const preview = useMemo(
    () => analyzeSession({ ...recording, trim: deferredRange }, trailIndex),
    [recording, deferredRange, trailIndex],
  );
  const isTrimmed = range.startT > fullRange.startT || range.endT < fullRange.endT;

  return {
    range,
    isTrimmed,
    untrimmed,
    preview,
    setStartT: (t) =>
      setRange(({ endT }) => ({
        startT: Math.max(fullRange.startT, Math.min(t, endT - TRIM_STEP_MS)),
        endT,
      })),
    setEndT: (t) =>
      setRange(({ startT }) => ({
        startT,
        endT: Math.min(fullRange.endT, Math.max(t, startT + TRIM_STEP_MS)),
      })),
    reset: () => setRange(fullRange),
    apply: async () => {
      await recorder.setTrim(isTrimmed ? range : null);
      navigation.goBack();
    },
  };
}
