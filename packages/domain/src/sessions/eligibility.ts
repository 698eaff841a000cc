import { MINUTE_MS } from '../time';
import type { IneligibleReason, SessionSource } from './schemas';

/** How far a phone's clock may run ahead of the server's. */
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

interface EligibilityFacts {
  source: SessionSource;
  hasMockLocations: boolean;
  isSuspect: boolean;
  endT: number;
  receivedT: number;
  overlapsEarlierSession: boolean;
}

/** Returns `null` for a session that can earn pins and set or answer a challenge. */
export function findIneligibleReason(facts: EligibilityFacts): IneligibleReason | null {
  if (facts.source === 'imported') return 'imported';
  if (facts.hasMockLocations) return 'mock_location';
  if (facts.isSuspect) return 'suspect';
  if (facts.endT > facts.receivedT + CLOCK_SKEW_TOLERANCE_MS) return 'future';
  if (facts.overlapsEarlierSession) return 'overlap';
  return null;
}
