import type { Camera } from './camera';
import type { Files, Sharing } from './files';
import type { HealthStore } from './health';
import type { LocationProvider } from './location';
import type { MapComponents } from './map';
import type { Notifications } from './notifications';
import type { KeyValueStorage, SecureStorage, SqlConnection } from './storage';
import type { AppLifecycle, Clock, Connectivity, Device, Haptics, Links } from './system';
import type { WatchLink } from './watch';

/** Everything that the app needs from the phone. An entry point creates it. */
export interface PlatformServices {
  apiUrl: string;
  fetch: typeof fetch;
  clock: Clock;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  device: Device;
  links: Links;
  haptics: Haptics;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  openDatabase(): Promise<SqlConnection>;
  location: LocationProvider;
  camera: Camera;
  files: Files;
  sharing: Sharing;
  healthStore: HealthStore;
  notifications: Notifications;
  watchLink: WatchLink;
  map: MapComponents;
}
