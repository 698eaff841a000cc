import { DAY_MS } from '@traccia/domain/time';
import { parseTrackFile } from '@traccia/domain/trackFiles';
import type { SkiWorkout } from '@traccia/mobile/src/platform/health';
import type { LocalNotification } from '@traccia/mobile/src/platform/notifications';
import type { AppServices } from '@traccia/mobile/src/services/createAppServices';
import { get, set } from 'idb-keyval';
import { generateSkiDay } from '../sampleData/generateSkiDay';
import { FakeWatch } from '../standIns/FakeWatch';
import { type Route, RoutePlayer } from '../standIns/RoutePlayer';
import { devApiClient } from './devApiClient';
import type { SharedFile } from './standIns/BrowserSharing';
import type { StandIns } from './standIns/createStandIns';
import {
  applyPhoneSettings,
  type PhoneSettings,
  readPhoneSettings,
} from './standIns/phoneSettings';

const DEFAULT_RESORT_ID = 'zoncolan';
const CLOCK_SYNC_INTERVAL_MS = 3000;
const ROUTE_KEY = 'preview:route';
const ROUTE_INDEX_KEY = 'preview:routeIndex';

declare global {
  interface Window {
    /** Set once the app shows its first screen. */
    tracciaPreview?: Preview;
  }
}

/** What the app has handed to the operating system. Only workouts survive a relaunch. */
export interface PhoneOutput {
  workouts: SkiWorkout[];
  notifications: LocalNotification[];
  sharedFiles: SharedFile[];
  openedUrls: string[];
  settingsOpenCount: number;
}

/** The controls of one simulated phone, for the control panel and the end-to-end tests. */
export class Preview {
  readonly player: RoutePlayer;
  readonly watch: FakeWatch;

  constructor(
    readonly standIns: StandIns,
    readonly services: AppServices,
  ) {
    this.player = new RoutePlayer(standIns.location, standIns.clock);
    this.watch = new FakeWatch(standIns.watchLink, standIns.clock);
  }

  async start(): Promise<void> {
    await this.restoreRoute();
    window.addEventListener('pagehide', () => {
      localStorage.setItem(ROUTE_INDEX_KEY, String(this.player.nextIndex));
    });
    this.player.scheduleTicks();
    // A failure means that the API is restarting, and the next attempt catches up.
    setInterval(
      () => this.standIns.clock.synchronize().catch(() => undefined),
      CLOCK_SYNC_INTERVAL_MS,
    );
  }

  getUsername(): string | null {
    return this.services.accountStore.getState().user?.username ?? null;
  }

  /** Signs in without a code. An unknown username gets a new account. */
  async signIn(username: string): Promise<void> {
    if (this.getUsername() !== null) await this.services.account.signOut();
    await this.services.account.signIn(await devApiClient.createLogin(username));
  }

  getSettings(): PhoneSettings {
    return readPhoneSettings(this.standIns);
  }

  /** Ends with a return to the foreground, as a visit to the system settings does. */
  changeSettings(changes: Partial<PhoneSettings>): void {
    const { lifecycle } = this.standIns;
    const wasForeground = lifecycle.isForeground();
    const isPermissionChange = Object.keys(changes).some((key) => key !== 'isOnline');
    if (isPermissionChange) lifecycle.setForeground(false);
    applyPhoneSettings(this.standIns, changes);
    lifecycle.setForeground(wasForeground);
  }

  getOutput(): PhoneOutput {
    const { healthStore, notifications, sharing, links } = this.standIns;
    return {
      workouts: [...healthStore.workouts.values()],
      notifications: notifications.shownNotifications,
      sharedFiles: sharing.sharedFiles,
      openedUrls: links.openedUrls,
      settingsOpenCount: links.settingsOpenCount,
    };
  }

  /** Opens a `traccia://` link, as a tap on a notification does. */
  openUrl(url: string): void {
    this.standIns.notifications.tapNotification(url);
  }

  async advanceClock(durationMs: number): Promise<void> {
    const { clock } = this.standIns;
    await clock.synchronize();
    await clock.advanceTo(clock.getTime() + durationMs);
  }

  relaunchApp(): void {
    window.location.reload();
  }

  /** Each date of the clock has its own route. */
  async loadSampleDay(resortId: string): Promise<void> {
    const trailMap = await devApiClient.getTrailMap(resortId);
    const seed = Math.floor(this.standIns.clock.getTime() / DAY_MS);
    const { points } = generateSkiDay({ trailMap, startT: 0, seed });
    await this.loadRoute({ name: `A day at ${trailMap.resortName}`, points });
  }

  async loadTrackFile(name: string, text: string): Promise<void> {
    await this.loadRoute({ name, points: parseTrackFile(text).points });
  }

  private async loadRoute(route: Route): Promise<void> {
    this.player.loadRoute(route);
    await set(ROUTE_KEY, route);
  }

  private async restoreRoute(): Promise<void> {
    const route = await get<Route>(ROUTE_KEY);
    if (route) {
      this.player.loadRoute(route, Number(localStorage.getItem(ROUTE_INDEX_KEY)));
    } else {
      // DEV_RESORT_DIRECTORY may lack the resort. The panel then asks for a route.
      await this.loadSampleDay(DEFAULT_RESORT_ID).catch(() => undefined);
    }
  }
}
