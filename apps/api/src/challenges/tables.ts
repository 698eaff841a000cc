import type { ChallengeMetric } from '@traccia/domain/social';
import type { Generated } from 'kysely';

export interface ChallengeTables {
  challenges: {
    id: string;
    senderId: string;
    recipientId: string;
    metric: ChallengeMetric;
    slopeId: string | null;
    slopeName: string | null;
    /** The slope's resort, or for `maxSpeed` the resort of the sender's session. */
    resortId: string | null;
    targetValue: number;
    /** The stored outcome. Deleting the session resets it to `null`. */
    winningSessionId: string | null;
    /** The pins awarded for `winningSessionId`. */
    pins: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
  };
  /** The best value of each session that the recipient uploaded before the expiry. */
  challengeAttempts: {
    challengeId: string;
    sessionId: string;
    value: number;
  };
}
