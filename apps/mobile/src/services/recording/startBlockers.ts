import type { LocationAccess } from '../../platform/location';

export type LocationBlocker =
  'permissionUndetermined' | 'permissionDenied' | 'servicesDisabled' | 'impreciseLocation';

/** Why a recording cannot start or resume. */
export type StartBlocker =
  | LocationBlocker
  | 'signedOut'
  | 'batteryWarning'
  /** From the background, Android starts no location service, and iOS none without "always". */
  | 'backgroundRestricted'
  | 'trackingFailed'
  | 'storageFull'
  | 'sessionInProgress'
  | 'unsavedSession'
  | 'otherAccount';

export function findLocationBlocker(access: LocationAccess): LocationBlocker | null {
  // iOS reports a denied permission for every app while location services are off.
  if (!access.areServicesEnabled) return 'servicesDisabled';
  if (access.permission === 'undetermined') return 'permissionUndetermined';
  if (access.permission === 'denied') return 'permissionDenied';
  return access.isPrecise ? null : 'impreciseLocation';
}
