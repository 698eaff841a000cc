import type { Connectivity, Unsubscribe } from '@traccia/mobile/src/platform/system';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new ListenerSet<boolean>();

  constructor(private isConnected = true) {}

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    this.listeners.emit(isOnline);
  }

  /** Returns a `fetch` that rejects while offline, as it does on a phone in airplane mode. */
  wrapFetch(onlineFetch: typeof fetch): typeof fetch {
    return (input, init) =>
      this.isConnected
        ? onlineFetch(input, init)
        : Promise.reject(new TypeError('Network request failed'));
  }
}
