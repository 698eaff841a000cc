import type { PlatformServices } from '@traccia/mobile/src/platform/PlatformServices';
import { openDatabaseAsync } from 'expo-sqlite';
import { FakeAppLifecycle } from '../../standIns/FakeAppLifecycle';
import { FakeConnectivity } from '../../standIns/FakeConnectivity';
import { FakeDevice } from '../../standIns/FakeDevice';
import { FakeHaptics } from '../../standIns/FakeHaptics';
import { FakeHealthStore } from '../../standIns/FakeHealthStore';
import { FakeLinks } from '../../standIns/FakeLinks';
import { FakeLocationProvider } from '../../standIns/FakeLocationProvider';
import { FakeNotifications } from '../../standIns/FakeNotifications';
import { FakeWatchLink } from '../../standIns/FakeWatchLink';
import { DrawnCamera } from '../camera/DrawnCamera';
import { API_URL } from '../devApiClient';
import { svgMap } from '../map/svgMap';
import { BrowserFiles } from './BrowserFiles';
import { BrowserSharing } from './BrowserSharing';
import { BrowserStorage } from './BrowserStorage';
import { SharedClock } from './SharedClock';

export interface StandIns extends PlatformServices {
  clock: SharedClock;
  connectivity: FakeConnectivity;
  lifecycle: FakeAppLifecycle;
  device: FakeDevice;
  links: FakeLinks;
  location: FakeLocationProvider;
  camera: DrawnCamera;
  sharing: BrowserSharing;
  healthStore: FakeHealthStore;
  notifications: FakeNotifications;
  watchLink: FakeWatchLink;
}

function createBrowserDevice(): FakeDevice {
  const device = new FakeDevice();
  device.languageCode = new Intl.Locale(navigator.language).language;
  device.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return device;
}

export async function createStandIns(): Promise<StandIns> {
  const clock = new SharedClock();
  const connectivity = new FakeConnectivity();
  // Opened before the app starts, since a reload while SQLite creates its files corrupts them.
  const [database, files] = await Promise.all([
    openDatabaseAsync('traccia.db'),
    BrowserFiles.load(),
    clock.synchronize(),
  ]);
  return {
    apiUrl: API_URL,
    // The browser's HTTP cache does not follow the shared clock.
    fetch: connectivity.wrapFetch((input, init) => fetch(input, { cache: 'no-cache', ...init })),
    clock,
    connectivity,
    lifecycle: new FakeAppLifecycle(),
    device: createBrowserDevice(),
    links: new FakeLinks(),
    haptics: new FakeHaptics(),
    secureStorage: new BrowserStorage('keychain:'),
    keyValueStorage: new BrowserStorage('asyncStorage:'),
    openDatabase: async () => database,
    location: new FakeLocationProvider(),
    camera: new DrawnCamera(),
    files,
    sharing: new BrowserSharing(),
    healthStore: new FakeHealthStore(),
    notifications: new FakeNotifications(),
    watchLink: new FakeWatchLink(),
    map: svgMap,
  };
}
