import { createTrailIndex, type TrackPoint } from '@traccia/domain/tracking';
import type { Slope } from '@traccia/domain/trailMaps';
import { useMemo, useState } from 'react';
import { useNearbyTrailMaps } from '../track/useNearbyTrailMaps';
import { useRecordingState } from '../track/useRecordingState';
import { useCurrentPosition } from '../useCurrentPosition';
import { useCurrentTime } from '../useCurrentTime';
import { useServices } from '../useServices';

const EMERGENCY_URL = 'tel:112';
const SLOPE_SEARCH_RADIUS_M = 2000;

interface Emergency {
  position: TrackPoint | null;
  ageS: number;
  hasAccess: boolean;
  nearestSlope: { slope: Slope; resortName: string; distanceM: number } | null;
  hasCallFailed: boolean;
  call(): void;
  /** Shows the system prompt, or opens the settings when it cannot help. */
  enableLocation(): Promise<void>;
}

/** The recording's last point, with its time on the phone's clock. */
function useRecordedPosition(): TrackPoint | null {
  const point = useRecordingState(({ live }) => live?.lastPoint ?? null);
  const clockOffsetMs = useRecordingState(({ session }) => session?.clockOffsetMs ?? 0);
  return point && { ...point, t: point.t - clockOffsetMs };
}

/** Needs neither a network nor an account. */
export function useEmergency(): Emergency {
  const { links } = useServices().platform;
  const { position: watchedPosition, hasAccess, requestAccess } = useCurrentPosition(true);
  const recordedPosition = useRecordedPosition();
  const isRecordedNewer = (recordedPosition?.t ?? 0) > (watchedPosition?.t ?? 0);
  const position = isRecordedNewer ? recordedPosition : watchedPosition;
  const nowT = useCurrentTime(1000);
  const [hasCallFailed, setHasCallFailed] = useState(false);

  const trailMaps = useNearbyTrailMaps(position);
  const trailIndex = useMemo(() => createTrailIndex(trailMaps), [trailMaps]);
  const match = position && trailIndex.slopes.findNearest(position, SLOPE_SEARCH_RADIUS_M);
  const trailMap = match && trailMaps.find(({ slopes }) => slopes.includes(match.feature));

  return {
    position,
    ageS: position ? Math.max(0, (nowT - position.t) / 1000) : 0,
    hasAccess,
    nearestSlope:
      match && trailMap
        ? { slope: match.feature, resortName: trailMap.resortName, distanceM: match.distanceM }
        : null,
    hasCallFailed,
    call: () => void links.openUrl(EMERGENCY_URL).catch(() => setHasCallFailed(true)),
    enableLocation: async () => {
      if (!(await requestAccess())) await links.openSystemSettings();
    },
  };
}
