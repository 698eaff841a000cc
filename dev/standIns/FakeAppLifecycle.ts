import type { AppLifecycle, Unsubscribe } from '@traccia/mobile/src/platform/system';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();
  private isActive = true;

  isForeground(): boolean {
    return this.isActive;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isActive) return;
    this.isActive = isForeground;
    this.listeners.emit(isForeground);
  }
}
