import type { User } from '@traccia/domain/accounts';
import type { TrackPoint } from '@traccia/domain/tracking';
import type { SavedSession } from '@traccia/mobile/src/services/journal';
import type { Recorder } from '@traccia/mobile/src/services/recording/Recorder';
import type { RecordingState } from '@traccia/mobile/src/store/recordingStore';
import { generateSkiDay, type SkiDayOptions } from '../../sampleData/generateSkiDay';
import { getSampleTrailMap } from '../../sampleData/resorts';
import { RouteBuilder } from '../../sampleData/RouteBuilder';
import { FakeLocationProvider } from '../../standIns/FakeLocationProvider';
import { createTestApp, TEST_USER, type TestApp } from '../mobile/createTestApp';
import { FakeApi } from '../mobile/FakeApi';
import { createResort } from '../mobile/resortContent';
import { createDisk, KillableProcess } from './KillableProcess';

export const OTHER_USER: User = {
  ...TEST_USER,
  id: '5b0e0c0e-7a57-4c6e-9d0a-000000000002',
  username: 'bruno',
};
export const ZONCOLAN = getSampleTrailMap('zoncolan');

const UNMAPPED_SUMMIT = { lat: 44.9, lon: 7.1, altM: 2400 };

/** The app's real services on a phone that can be killed, with an API that knows Zoncolan. */
export class RecordingApp implements TestApp {
  readonly services: TestApp['services'];
  readonly platform: TestApp['platform'];
  readonly api: FakeApi;

  private constructor(
    app: TestApp,
    readonly process: KillableProcess,
  ) {
    this.services = app.services;
    this.platform = app.platform;
    this.api = app.api;
  }

  /** A fresh install. Pass `null` to stay signed out. */
  static async install(user: User | null = TEST_USER): Promise<RecordingApp> {
    const api = new FakeApi();
    api.respond('GET /resorts', [createResort('zoncolan')]);
    api.respond('GET /resorts/zoncolan/trail-map', ZONCOLAN);
    const process = new KillableProcess(createDisk());
    const { keyValueStorage, database } = process;
    const app = await createTestApp({
      user: user ?? undefined,
      api,
      platform: { keyValueStorage, database },
    });
    return new RecordingApp(app, process);
  }

  /** Signed in, and past the one-time prompts. */
  static async createReady(): Promise<RecordingApp> {
    const app = await RecordingApp.install();
    app.recorder.promptsStore.setState({ hasSeenBatteryWarning: true, hasSeenAlwaysOffer: true });
    return app;
  }

  static async createRecording(): Promise<RecordingApp> {
    const app = await RecordingApp.createReady();
    const blocker = await app.recorder.start();
    if (blocker) throw new Error(`start() was blocked by ${blocker}`);
    return app;
  }

  get recorder(): Recorder {
    return this.services.recorder;
  }

  get state(): RecordingState {
    return this.recorder.store.getState();
  }

  /** The keys of unsaved sessions on the disk. */
  get storedKeys(): string[] {
    return [...this.process.disk.keyValueStorage.items.keys()].filter((key) =>
      key.startsWith('recording/'),
    );
  }

  /** Kills the app and launches it again. `isTaskAlive` is a relaunch by the location task. */
  async relaunch({ isTaskAlive = false } = {}): Promise<RecordingApp> {
    await this.process.kill();
    const process = new KillableProcess(this.process.disk);
    const { keyValueStorage, database } = process;
    const { clock, files, secureStorage } = this.platform;
    const location = Object.assign(new FakeLocationProvider(), { isTracking: isTaskAlive });
    const platform = { keyValueStorage, database, clock, files, secureStorage, location };
    return new RecordingApp(await createTestApp({ api: this.api, platform }), process);
  }

  signIn(user: User): Promise<void> {
    return this.services.account.signIn({ token: `token-${user.username}`, user });
  }

  /** Laps at Zoncolan, from the next second on. */
  createSkiPoints(options: Omit<SkiDayOptions, 'trailMap' | 'startT'>): TrackPoint[] {
    return generateSkiDay({
      ...options,
      trailMap: ZONCOLAN,
      startT: this.platform.clock.getTime() + 1000,
    }).points;
  }

  /** An empty route far from any resort, from the next second on. */
  createRoute(): RouteBuilder {
    return new RouteBuilder({ ...UNMAPPED_SUMMIT, t: this.platform.clock.getTime() + 1000 });
  }

  /** Delivers `points` in batches, with the clock at the end of each. */
  async play(points: readonly TrackPoint[], batchSize = 300): Promise<void> {
    const { clock, location } = this.platform;
    for (let index = 0; index < points.length; index += batchSize) {
      const batch = points.slice(index, index + batchSize);
      clock.setTime(Math.max(clock.getTime(), ...batch.map(({ t }) => t)));
      await location.emitPoints(batch);
    }
  }

  /** Resolves once the trail maps that the recorder asked for have reached it. */
  async waitForTrailMaps(): Promise<void> {
    await this.services.trailMapCache.loadNear(ZONCOLAN.lifts[0]!.bottomGeo);
    await new Promise((resolve) => setTimeout(resolve));
  }

  /** Stops the session and resolves the points of its summary. */
  async stopAndGetPoints(): Promise<readonly TrackPoint[] | undefined> {
    await this.recorder.stop();
    return this.state.summary?.recording.points;
  }

  listSavedSessions(): Promise<SavedSession[]> {
    return this.services.journal.listSessions(TEST_USER.id);
  }
}
