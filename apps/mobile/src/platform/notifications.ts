import type { Unsubscribe } from './system';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens, such as `traccia://track`. */
  url: string;
}

export interface Notifications {
  /** Resolves whether the user allows notifications. */
  requestAccess(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  hasAccess(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
  /** Sets the work that the system runs periodically while the app is closed. */
  setBackgroundHandler(handler: () => Promise<void>): void;
}
