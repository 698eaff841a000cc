import type { Unsubscribe } from '@traccia/mobile/src/platform/system';
import type { WatchLink } from '@traccia/mobile/src/platform/watch';
import { ListenerSet } from './ListenerSet';

/** Both ends of the connection between the phone and a watch. */
export class FakeWatchLink implements WatchLink {
  isInRange = true;

  private readonly phoneListeners = new ListenerSet<string>();
  private readonly watchListeners = new ListenerSet<string>();

  send(message: string): void {
    if (this.isInRange) this.watchListeners.emit(message);
  }

  subscribe(listener: (message: string) => void): Unsubscribe {
    return this.phoneListeners.add(listener);
  }

  /** Returns whether the message was delivered. */
  sendFromWatch(message: string): boolean {
    if (this.isInRange) this.phoneListeners.emit(message);
    return this.isInRange;
  }

  subscribeOnWatch(listener: (message: string) => void): Unsubscribe {
    return this.watchListeners.add(listener);
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
  }
}
