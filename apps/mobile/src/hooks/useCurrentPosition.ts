import type { TrackPoint } from '@traccia/domain/tracking';
import { useEffect, useState } from 'react';
import type { LocationAccess } from '../platform/location';
import { useServices } from './useServices';

interface CurrentPosition {
  position: TrackPoint | null;
  hasAccess: boolean;
  /** Shows the system prompt if it can, and resolves whether positions are available. */
  requestAccess(): Promise<boolean>;
}

function isUsable({ permission, areServicesEnabled }: LocationAccess): boolean {
  return areServicesEnabled && (permission === 'whileUsing' || permission === 'always');
}

/** Follows the phone's position while `isEnabled`, if the user has allowed location. */
export function useCurrentPosition(isEnabled: boolean): CurrentPosition {
  const { location, lifecycle } = useServices().platform;
  const [hasAccess, setHasAccess] = useState(false);
  const [position, setPosition] = useState<TrackPoint | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const updateAccess = (): void => void location.getAccess().then(isUsable).then(setHasAccess);
    updateAccess();
    // The user can change access in the system's settings and come back.
    return lifecycle.subscribe(updateAccess);
  }, [isEnabled, location, lifecycle]);

  useEffect(
    () => (isEnabled && hasAccess ? location.watchPosition(setPosition) : undefined),
    [isEnabled, hasAccess, location],
  );

  return {
    position,
    hasAccess,
    requestAccess: async () => {
      const isGranted = isUsable(await location.requestWhileUsingAccess());
      setHasAccess(isGranted);
      return isGranted;
    },
  };
}
