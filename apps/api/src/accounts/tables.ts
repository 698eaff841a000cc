import type { Language, SignUpRequest, Units } from '@traccia/domain/accounts';
import type { Generated, JSONColumnType } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    username: string;
    email: string;
    countryCode: string;
    units: Generated<Units>;
    language: Generated<Language>;
    shareLocation: Generated<boolean>;
    healthSync: Generated<boolean>;
    notifyChallenges: Generated<boolean>;
    notifyFriendRequests: Generated<boolean>;
    trophyJoined: Generated<boolean>;
    /** The version of the user's latest entry in the session change feed. */
    journalVersion: Generated<number>;
    createdAt: Date;
  };
  authCodes: {
    id: string;
    username: string;
    /** Exactly one of `userId` and `signUp` is set. */
    userId: string | null;
    signUp: JSONColumnType<SignUpRequest | null, string | null>;
    codeHash: string;
    clientAddress: string;
    attemptCount: Generated<number>;
    /** The attempts that came from an address other than `clientAddress`. */
    foreignAttemptCount: Generated<number>;
    expiresAt: Date;
  };
  authTokens: {
    tokenHash: string;
    userId: string;
    createdAt: Date;
  };
  rateLimits: {
    keyHash: string;
    requestCount: number;
    expiresAt: Date;
  };
}
