import path from 'node:path';
import {
  type ConsoleMessage,
  expect,
  type JSHandle,
  type Locator,
  type Page,
  type TestInfo,
} from '@playwright/test';
import { getTrailMap } from '@traccia/api/src/resorts/trailMapRepository';
import type { TrackPoint } from '@traccia/domain/tracking';
import { createI18n } from '@traccia/mobile/src/i18n/createI18n';
import type { TabParamList } from '@traccia/mobile/src/navigation/routes';
import type { DevApi } from '../../dev/api/startDevApi';
import type { PhoneOutput, Preview } from '../../dev/preview/Preview';
import type { PhoneSettings } from '../../dev/preview/standIns/phoneSettings';
import { API_URL_KEY, PHONE_SETTINGS_KEY } from '../../dev/preview/storageKeys';
import {
  generateSkiDay,
  type SkiDay,
  type SkiDayOptions,
} from '../../dev/sampleData/generateSkiDay';
import { captureScreen } from './captureScreen';

/** Chromium logs a 4xx response as an error, although the app handles it. */
const HANDLED_RESPONSE_PATTERN = /^Failed to load resource: .* status of 4\d\d/;

interface LaunchOptions {
  /** A test login, or any other username for a new, empty account. Signed out by default. */
  username?: string;
  /** The phone is online and has every permission by default. */
  settings?: Partial<PhoneSettings>;
  /** A deep link without its scheme, such as `resorts/kronplatz/snow`. */
  link?: string;
}

type SampleDayOptions = Omit<SkiDayOptions, 'trailMap' | 'startT'> & { resortId?: string };

/** One simulated phone. Drive the app through `page`, and the phone itself through the methods. */
export class Phone {
  /** The app's text in this phone's language. */
  readonly t: ReturnType<typeof createI18n>['t'];

  private readonly consoleProblems: string[] = [];
  private readonly expectedConsolePatterns = [HANDLED_RESPONSE_PATTERN];

  constructor(
    readonly page: Page,
    private readonly api: DevApi,
    locale: string,
    private readonly testInfo: TestInfo,
  ) {
    this.t = createI18n(locale.startsWith('it') ? 'it' : 'en').t;
    page.on('console', (message) => this.recordConsoleMessage(message));
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
  }

  async launch({ username, settings = {}, link }: LaunchOptions = {}): Promise<void> {
    await this.page.addInitScript(
      (items) => {
        for (const [key, value] of Object.entries(items)) {
          if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
        }
      },
      { [API_URL_KEY]: this.api.url, [PHONE_SETTINGS_KEY]: JSON.stringify(settings) },
    );
    await this.page.goto('/');
    await this.getPreview();
    if (username) await this.signIn(username);
    if (link) await this.openLink(link);
  }

  /** Kills the app and launches it again. */
  async relaunch(): Promise<void> {
    await this.page.reload();
    await this.getPreview();
  }

  /** Runs `action` in the browser, with the stand-ins and the app's services in reach. */
  async evaluate<Result, Argument = undefined>(
    action: (preview: Preview, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const preview = await this.getPreview();
    return await preview.evaluate(
      action as (preview: Preview, argument: unknown) => Result,
      argument,
    );
  }

  signIn(username: string): Promise<void> {
    return this.evaluate((preview, name) => preview.signIn(name), username);
  }

  openLink(link: string): Promise<void> {
    return this.evaluate((preview, url) => preview.openUrl(url), `traccia://${link}`);
  }

  openTab(name: keyof TabParamList): Promise<void> {
    return this.page
      .getByRole('tab', { name: this.t(`common.tabs.${name}`) })
      .last()
      .click();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Scrolls whatever is in the lower half of the screen. */
  async scrollBy(distancePx: number): Promise<void> {
    const { width = 0, height = 0 } = this.page.viewportSize() ?? {};
    await this.page.mouse.move(width / 2, height * 0.65);
    await this.page.mouse.wheel(0, distancePx);
  }

  changeSettings(changes: Partial<PhoneSettings>): Promise<void> {
    return this.evaluate((preview, values) => preview.changeSettings(values), changes);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.changeSettings({ isOnline });
  }

  setForeground(isForeground: boolean): Promise<void> {
    return this.evaluate(
      ({ standIns }, value) => standIns.lifecycle.setForeground(value),
      isForeground,
    );
  }

  /** Advances the clock of the API and of every phone. */
  advanceClock(durationMs: number): Promise<void> {
    return this.evaluate((preview, value) => preview.advanceClock(value), durationMs);
  }

  getOutput(): Promise<PhoneOutput> {
    return this.evaluate((preview) => preview.getOutput());
  }

  /** Generates a day on a seeded resort, Zoncolan by default, without playing it. */
  async createSampleDay({
    resortId = 'zoncolan',
    ...options
  }: SampleDayOptions = {}): Promise<SkiDay> {
    const trailMap = await getTrailMap(this.api.dependencies.db, resortId);
    return generateSkiDay({ ...options, trailMap, startT: 0 });
  }

  /** Waits until the app tracks, then plays `points` at once, retimed to start now. */
  async playPoints(points: readonly TrackPoint[]): Promise<void> {
    await expect
      .poll(
        () => this.evaluate(({ standIns }) => standIns.location.isTracking),
        'tracking has started',
      )
      .toBe(true);
    // Playwright transfers one string much faster than thousands of objects.
    await this.evaluate(async ({ player, standIns }, json) => {
      await standIns.clock.synchronize();
      player.loadRoute({ name: 'Test route', points: JSON.parse(json) });
      await player.playToEnd();
    }, JSON.stringify(points));
  }

  async playSampleDay(options: SampleDayOptions = {}): Promise<SkiDay> {
    const day = await this.createSampleDay(options);
    await this.playPoints(day.points);
    return day;
  }

  /** Writes `<name>.<variant>.png`, of the screen or of `element`, and checks the screen with axe. */
  capture(name: string, element?: Locator): Promise<void> {
    const directory = process.env.CAPTURE_DIRECTORY ?? this.testInfo.outputDir;
    return captureScreen(
      this.page,
      path.join(directory, `${name}.${this.testInfo.project.name}.png`),
      element,
    );
  }

  /** Lets a test provoke a console error, such as that of an aborted request. */
  allowConsoleMessage(pattern: RegExp): void {
    this.expectedConsolePatterns.push(pattern);
  }

  getConsoleProblems(): string[] {
    return this.consoleProblems.filter(
      (text) => !this.expectedConsolePatterns.some((pattern) => pattern.test(text)),
    );
  }

  private async getPreview(): Promise<JSHandle<Preview>> {
    // In a wide window the app runs in the first frame.
    const preview = await this.page.waitForFunction(() => (window[0] ?? window).tracciaPreview);
    return preview as JSHandle<Preview>;
  }

  private recordConsoleMessage(message: ConsoleMessage): void {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    this.consoleProblems.push(`${message.text()} (${message.location().url})`);
  }
}
