import { notificationListSchema } from '@traccia/domain/social';
import { MINUTE_MS } from '@traccia/domain/time';
import PQueue from 'p-queue';
import type { SocialStore } from '../../store/socialStore';
import { CHALLENGES_QUERY_KEY, FRIENDS_QUERY_KEY } from '../api/queryKeys';
import type { CoreServices } from '../createCoreServices';

const RECORDING_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Raises each of the server's messages once as a local notification. */
export class NotificationPoller {
  private readonly pollQueue = new PQueue({ concurrency: 1 });
  private lastPollT = -Infinity;

  constructor(
    private readonly core: CoreServices,
    private readonly store: SocialStore,
  ) {}

  /** Never rejects: a message stays on the server until a later poll acknowledges it. */
  poll(): Promise<void> {
    this.lastPollT = this.core.platform.clock.getTime();
    if (this.pollQueue.size === 0) {
      this.pollQueue.add(() => this.showPendingNotifications()).catch(() => undefined);
    }
    return this.pollQueue.onIdle();
  }

  /** For each batch of points, since timers do not fire in the background. */
  async pollIfDue(): Promise<void> {
    const elapsedMs = Math.abs(this.core.platform.clock.getTime() - this.lastPollT);
    if (elapsedMs >= RECORDING_POLL_INTERVAL_MS) await this.poll();
  }

  /** Shows the system prompt on the first call on this phone, and only reads the answer later. */
  checkAccess(): Promise<boolean> {
    const { notifications } = this.core.platform;
    if (this.store.getState().hasRequestedNotificationAccess) return notifications.hasAccess();
    this.store.setState({ hasRequestedNotificationAccess: true });
    return notifications.requestAccess();
  }

  private async showPendingNotifications(): Promise<void> {
    const { accountStore, api, platform, queryCache } = this.core;
    const userId = accountStore.getState().user?.id;
    if (userId === undefined) return;

    const { notifications } = await api.requestJson(
      'GET',
      '/notifications',
      notificationListSchema,
      { userId },
    );
    if (notifications.length === 0 || accountStore.getState().user?.id !== userId) return;

    void queryCache.invalidateQueries(FRIENDS_QUERY_KEY);
    void queryCache.invalidateQueries(CHALLENGES_QUERY_KEY);
    for (const notification of notifications) {
      const { shownNotificationIds } = this.store.getState();
      if (shownNotificationIds.includes(notification.id)) continue;
      await platform.notifications.show(notification);
      this.store.setState({ shownNotificationIds: [...shownNotificationIds, notification.id] });
    }

    const ids = notifications.map(({ id }) => id);
    await api.send('POST', '/notifications/acknowledge', { body: { ids }, userId });
    this.store.setState(({ shownNotificationIds }) => ({
      shownNotificationIds: shownNotificationIds.filter((id) => !ids.includes(id)),
    }));
  }
}
