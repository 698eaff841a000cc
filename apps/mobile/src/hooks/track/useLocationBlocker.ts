import { useEffect, useState } from 'react';
import { findLocationBlocker, type LocationBlocker } from '../../services/recording/startBlockers';
import { useServices } from '../useServices';

/** Why location is unusable, read on mount and on each return from the system's settings. */
export function useLocationBlocker(): LocationBlocker | null {
  const { location, lifecycle } = useServices().platform;
  const [blocker, setBlocker] = useState<LocationBlocker | null>(null);
  useEffect(() => {
    const updateBlocker = (): void =>
      void location.getAccess().then(findLocationBlocker).then(setBlocker);
    updateBlocker();
    return lifecycle.subscribe(updateBlocker);
  }, [location, lifecycle]);
  return blocker;
}
