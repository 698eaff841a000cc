import type { LocalNotification, Notifications } from '@traccia/mobile/src/platform/notifications';
import type { Unsubscribe } from '@traccia/mobile/src/platform/system';
import { ListenerSet } from './ListenerSet';

export class FakeNotifications implements Notifications {
  /** The user's answer to the permission prompt. */
  isAllowed = true;
  promptCount = 0;
  readonly shownNotifications: LocalNotification[] = [];

  private readonly tapListeners = new ListenerSet<string>();
  private backgroundHandler: (() => Promise<void>) | null = null;

  async hasAccess(): Promise<boolean> {
    return this.isAllowed;
  }

  async requestAccess(): Promise<boolean> {
    this.promptCount++;
    return this.isAllowed;
  }

  async show(notification: LocalNotification): Promise<void> {
    if (this.isAllowed) this.shownNotifications.push(notification);
  }

  subscribeToTaps(listener: (url: string) => void): Unsubscribe {
    return this.tapListeners.add(listener);
  }

  setBackgroundHandler(handler: () => Promise<void>): void {
    this.backgroundHandler = handler;
  }

  /** Taps a notification whose deep link is `url`. */
  tapNotification(url: string): void {
    this.tapListeners.emit(url);
  }

  async runBackgroundTask(): Promise<void> {
    await this.backgroundHandler?.();
  }
}
