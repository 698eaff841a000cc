import { createSocialStore, type SocialStore } from '../../store/socialStore';
import type { CoreServices } from '../createCoreServices';
import type { JournalServices } from '../journal';
import type { Recorder } from '../recording/Recorder';
import { ChallengeQueue } from './ChallengeQueue';
import { Friends } from './Friends';
import { NotificationPoller } from './NotificationPoller';
import { PositionSharing } from './PositionSharing';

export interface SocialServices {
  store: SocialStore;
  friends: Friends;
  challengeQueue: ChallengeQueue;
  notificationPoller: NotificationPoller;
  /** Sends queued challenges and shows new messages. It never rejects. */
  synchronize(): Promise<void>;
}

/** Call it while the entry module loads: it defines the background task. */
export function createSocialServices(
  core: CoreServices,
  { journal, journalSync }: JournalServices,
  recorder: Recorder,
): SocialServices {
  const { platform, account, accountStore, queryCache } = core;
  const store = createSocialStore(platform.keyValueStorage);
  const friends = new Friends(core, store);
  const challengeQueue = new ChallengeQueue(core, store, journal);
  const notificationPoller = new NotificationPoller(core, store);
  const positionSharing = new PositionSharing(core);
  const restored = Promise.all([core.restored, store.hydrated]);

  async function synchronize(): Promise<void> {
    await restored;
    await Promise.all([challengeQueue.flush(), notificationPoller.poll()]);
  }

  /** Fetches the friends while there is a network, for a challenge from a day without one. */
  async function storeFriends(): Promise<void> {
    await restored;
    const { user } = accountStore.getState();
    if (user) await queryCache.client.prefetchQuery(friends.getQueryOptions(user.id));
    else if (store.getState().storedFriends) store.setState({ storedFriends: null });
  }

  function synchronizeIf(condition: boolean): void {
    if (!condition) return;
    void synchronize();
    void storeFriends();
  }

  platform.lifecycle.subscribe(synchronizeIf);
  platform.connectivity.subscribe(synchronizeIf);
  accountStore.subscribe(({ user }, previous) => {
    synchronizeIf(
      user?.id !== previous.user?.id || user?.shareLocation !== previous.user?.shareLocation,
    );
  });
  // An upload can release a queued challenge, or win one.
  journalSync.subscribeToPushes(() => void synchronize());

  recorder.subscribeToBatches(async (batch) => {
    await restored;
    const isInVehicle = recorder.store.getState().live?.currentSegment?.type === 'vehicle';
    await Promise.all([
      positionSharing.handleBatch(batch, isInVehicle),
      notificationPoller.pollIfDue(),
    ]);
  });
  platform.notifications.setBackgroundHandler(async () => {
    await synchronize();
    await journalSync.synchronize();
    await synchronize();
  });
  account.addDeletionHandler(async (userId) => challengeQueue.discardAll(userId));

  synchronizeIf(platform.lifecycle.isForeground());

  return { store, friends, challengeQueue, notificationPoller, synchronize };
}
