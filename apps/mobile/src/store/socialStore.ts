import type { ChallengeRequest, Friend } from '@traccia/domain/social';
import type { KeyValueStorage } from '../platform/storage';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

/** A challenge that the server has not accepted yet. */
export interface QueuedChallenge {
  id: string;
  userId: string;
  request: ChallengeRequest;
  /** For display only, like `slopeName` and `value`. */
  friendUsername: string;
  slopeName: string | null;
  value: number;
  /** The API's error code, once the challenge has been refused for good. */
  rejectionCode: string | null;
}

interface StoredFriends {
  userId: string;
  /** Without their locations, which are never stored on the phone. */
  friends: Omit<Friend, 'location'>[];
  receivedT: number;
}

interface SocialState {
  /** Of every account on this phone, since a sign-out must not lose them. */
  queuedChallenges: QueuedChallenge[];
  /** Lets the signed-in user choose a friend after a launch without a network. */
  storedFriends: StoredFriends | null;
  /** Shown on this phone, and not yet acknowledged to the server. */
  shownNotificationIds: string[];
  hasRequestedNotificationAccess: boolean;
}

export type SocialStore = PersistedStore<SocialState>;

export function createSocialStore(storage: KeyValueStorage): SocialStore {
  return createPersistedStore<SocialState>(storage, 'social', {
    queuedChallenges: [],
    storedFriends: null,
    shownNotificationIds: [],
    hasRequestedNotificationAccess: false,
  });
}
