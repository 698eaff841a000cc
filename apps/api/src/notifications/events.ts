import type { ChallengeMetric } from '@traccia/domain/social';

interface EventBase {
  recipientId: string;
  /** The other user, whom the text names. */
  actorId: string;
}

interface FriendEvent extends EventBase {
  type: 'friendRequestReceived' | 'friendRequestAccepted';
}

export interface ChallengeEvent extends EventBase {
  type: 'challengeReceived' | 'challengeWon' | 'challengeLost';
  challengeId: string;
  metric: ChallengeMetric;
  slopeName: string | null;
  /** The target of a received challenge, or the value that beat it. */
  value: number;
}

export type NotificationEvent = FriendEvent | ChallengeEvent;
