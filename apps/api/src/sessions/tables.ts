import type { RouteOutline } from '@traccia/domain/journal';
import type { IneligibleReason, SessionSource } from '@traccia/domain/sessions';
import type { SessionAnalysis, TimeRange } from '@traccia/domain/tracking';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

export interface SessionTables {
  sessions: {
    id: string;
    userId: string;
    resortId: string | null;
    startedAt: Date;
    endedAt: Date;
    timeZone: string;
    localDate: string;
    source: SessionSource;
    hasMockLocations: boolean;
    pauses: JSONColumnType<TimeRange[]>;
    trim: JSONColumnType<TimeRange | null, string | null>;
    /** The statistics and the segments, slope times included. */
    analysis: JSONColumnType<SessionAnalysis>;
    outline: JSONColumnType<RouteOutline>;
    verticalM: GeneratedAlways<number>;
    runCount: GeneratedAlways<number>;
    ineligibleReason: IneligibleReason | null;
    receivedAt: Date;
    uploadOrder: GeneratedAlways<number>;
    /** The position of the session's latest change in its user's change feed. */
    version: number;
  };
  sessionTracks: {
    sessionId: string;
    track: Buffer;
  };
  sessionTombstones: {
    userId: string;
    id: string;
    version: number;
  };
}
