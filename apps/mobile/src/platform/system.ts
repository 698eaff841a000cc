export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. The app never reads `Date.now()` itself. */
  getTime(): number;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Device {
  os: 'ios' | 'android';
  appVersion: string;
  /** The preferred language as an ISO 639-1 code. */
  getLanguageCode(): string | null;
  /** The ISO 3166-1 alpha-2 code of the region setting. */
  getRegionCode(): string | null;
  getTimeZone(): string;
  createUuid(): string;
}

export interface Links {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface Haptics {
  play(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
}
