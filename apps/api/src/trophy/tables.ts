import type { PinReason, RankingScope } from '@traccia/domain/trophy';
import type { Generated, GeneratedAlways } from 'kysely';

export interface TrophyTables {
  trophySeasons: {
    id: Generated<string>;
    name: string;
    startsAt: Date;
    endsAt: Date;
  };
  prizes: {
    id: Generated<string>;
    seasonId: string;
    scope: RankingScope;
    rankFrom: number;
    rankTo: number;
    description: string;
    sponsor: string;
    rulesUrl: string;
  };
  /** The sessions that count for a season. This is decided once, when a session is received. */
  trophySessions: {
    sessionId: string;
    seasonId: string;
  };
  /** An entry's user, season, resort and time are those of its session. */
  pinEntries: {
    id: GeneratedAlways<number>;
    sessionId: string;
    reason: PinReason;
    pins: number;
  };
  /** Derived from `pinEntries`, with one row for each user who has pins in a season. */
  trophyTotals: {
    userId: string;
    seasonId: string;
    pins: number;
    /** Makes the whole ranking order ascending, so that one row comparison can use the index. */
    negatedPins: GeneratedAlways<number>;
    /** When the server received the session of the latest entry. */
    reachedAt: Date;
    /** The resort where the user earned the most pins. */
    resortId: string | null;
    countryCode: string;
  };
}
