import type { PlatformServices } from '@traccia/mobile/src/platform/PlatformServices';
import { FakeAppLifecycle } from '../../standIns/FakeAppLifecycle';
import { FakeClock } from '../../standIns/FakeClock';
import { FakeConnectivity } from '../../standIns/FakeConnectivity';
import { FakeDevice } from '../../standIns/FakeDevice';
import { FakeHaptics } from '../../standIns/FakeHaptics';
import { FakeHealthStore } from '../../standIns/FakeHealthStore';
import { FakeLinks } from '../../standIns/FakeLinks';
import { FakeLocationProvider } from '../../standIns/FakeLocationProvider';
import { FakeNotifications } from '../../standIns/FakeNotifications';
import { FakeSharing } from '../../standIns/FakeSharing';
import { FakeWatchLink } from '../../standIns/FakeWatchLink';
import { InMemoryFiles } from '../../standIns/InMemoryFiles';
import { InMemoryStorage } from '../../standIns/InMemoryStorage';
import { FakeCamera } from './FakeCamera';
import { FakeMap } from './FakeMap';
import { InMemorySqlConnection } from './InMemorySqlConnection';

export interface TestPlatformServices extends PlatformServices {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  lifecycle: FakeAppLifecycle;
  device: FakeDevice;
  links: FakeLinks;
  haptics: FakeHaptics;
  secureStorage: InMemoryStorage;
  keyValueStorage: InMemoryStorage;
  /** The connection that `openDatabase` resolves. */
  database: InMemorySqlConnection;
  location: FakeLocationProvider;
  camera: FakeCamera;
  files: InMemoryFiles;
  sharing: FakeSharing;
  healthStore: FakeHealthStore;
  notifications: FakeNotifications;
  watchLink: FakeWatchLink;
  map: FakeMap;
}

function rejectRequest(): Promise<Response> {
  return Promise.reject(new TypeError('Network request failed'));
}

/**
 * A phone that is online and has every permission. Requests fail unless `overrides.fetch` answers
 * them, and always while `connectivity` is offline. To simulate a relaunch, pass the storage,
 * database, files and clock of the previous phone.
 */
export function createTestPlatformServices(
  overrides: Partial<TestPlatformServices> = {},
): TestPlatformServices {
  const connectivity = overrides.connectivity ?? new FakeConnectivity();
  const database = overrides.database ?? new InMemorySqlConnection();
  return {
    apiUrl: 'http://api.test',
    clock: new FakeClock(),
    connectivity,
    lifecycle: new FakeAppLifecycle(),
    device: new FakeDevice(),
    links: new FakeLinks(),
    haptics: new FakeHaptics(),
    secureStorage: new InMemoryStorage(),
    keyValueStorage: new InMemoryStorage(),
    database,
    openDatabase: async () => database,
    location: new FakeLocationProvider(),
    camera: new FakeCamera(),
    files: new InMemoryFiles(),
    sharing: new FakeSharing(),
    healthStore: new FakeHealthStore(),
    notifications: new FakeNotifications(),
    watchLink: new FakeWatchLink(),
    map: new FakeMap(),
    ...overrides,
    fetch: connectivity.wrapFetch(overrides.fetch ?? rejectRequest),
  };
}
