import type { JournalSession } from '@traccia/domain/journal';
import type { SessionStats } from '@traccia/domain/tracking';

type Overrides = Partial<Omit<JournalSession, 'stats'> & SessionStats>;

/** A one-hour session from 09:00 UTC. `overrides` takes session fields and statistics alike. */
export function createJournalSession(localDate: string, overrides: Overrides = {}): JournalSession {
  const {
    startT = Date.parse(`${localDate}T09:00:00Z`),
    endT = startT + 3_600_000,
    id = `session-${startT}`,
    resortId = 'zoncolan',
    resortName = 'Zoncolan',
    isSuspect = false,
    ...stats
  } = overrides;
  return {
    id,
    localDate,
    startT,
    endT,
    resortId,
    resortName,
    isSuspect,
    stats: {
      distanceM: 10_000,
      skiDistanceM: 6_000,
      durationS: 3_600,
      movingS: 2_000,
      maxSpeedKmh: 50,
      avgSpeedKmh: 18,
      verticalM: 1_000,
      liftCount: 3,
      runCount: 3,
      ...stats,
    },
  };
}
