import type { TrackPoint } from '@traccia/domain/tracking';
import { useEffect, useState } from 'react';
import type { LocationAccess } from '../platform/location';
import { useLocationAccess } from './useLocationAccess';
import { useServices } from './useServices';

interface CurrentPosition {
  position: TrackPoint | null;
  hasAccess: boolean;
  /** Shows the system prompt if it can, and resolves whether positions are available. */
  requestAccess(): Promise<boolean>;
}

function isUsable(access: LocationAccess | null): boolean {
  if (!access?.areServicesEnabled) return false;
  return access.permission === 'whileUsing' || access.permission === 'always';
}

/** Follows the phone's position while `isEnabled`, if the user has allowed location. */
export function useCurrentPosition(isEnabled: boolean): CurrentPosition {
  const { location } = useServices().platform;
  const { access, requestAccess } = useLocationAccess(isEnabled);
  const hasAccess = isUsable(access);
  const [position, setPosition] = useState<TrackPoint | null>(null);

  useEffect(
    () => (isEnabled && hasAccess ? location.watchPosition(setPosition) : undefined),
    [isEnabled, hasAccess, location],
  );

  return {
    position,
    hasAccess,
    requestAccess: async () => isUsable(await requestAccess()),
  };
}
