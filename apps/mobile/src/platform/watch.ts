import type { Unsubscribe } from './system';

/** Carries the text messages of `@traccia/domain/watch`. */
export interface WatchLink {
  /** Drops the message when no watch is reachable. */
  send(message: string): void;
  subscribe(listener: (message: string) => void): Unsubscribe;
}
