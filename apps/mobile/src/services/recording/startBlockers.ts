import type { LocationAccess } from '../../platform/location';

export type LocationBlocker =
  'permissionUndetermined' | 'permissionDenied' | 'servicesDisabled' | 'impreciseLocation';

/** Why a recording cannot start or resume. */
export type StartBlocker =
  | LocationBlocker
  | 'signedOut'
  | 'batteryWarning'
  /** Android starts a foreground service only while the app is in the foreground. */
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
