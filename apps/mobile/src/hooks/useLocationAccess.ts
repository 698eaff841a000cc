import { useEffect, useState } from 'react';
import type { LocationAccess } from '../platform/location';
import { useServices } from './useServices';

interface LocationAccessState {
  /** `null` until it has been read. */
  access: LocationAccess | null;
  /** Shows the system prompt if it can. Resolves `null` when the request fails. */
  requestAccess(): Promise<LocationAccess | null>;
}

/** Reads the access while `isEnabled`: at once, and on each return from the system's settings. */
export function useLocationAccess(isEnabled = true): LocationAccessState {
  const { location, lifecycle } = useServices().platform;
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // A failed read keeps the previous value.
    const updateAccess = (): void => void location.getAccess().then(setAccess, () => undefined);
    updateAccess();
    return lifecycle.subscribe(updateAccess);
  }, [isEnabled, location, lifecycle]);

  return {
    access,
    requestAccess: async () => {
      const requestedAccess = await location.requestWhileUsingAccess().catch(() => null);
      if (requestedAccess) setAccess(requestedAccess);
      return requestedAccess;
    },
  };
}
