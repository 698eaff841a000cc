import type { Links } from '@traccia/mobile/src/platform/system';

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;
  /** False simulates a phone without an app for the URL. */
  canOpenUrls = true;

  async openUrl(url: string): Promise<void> {
    if (!this.canOpenUrls) throw new Error(`No app can open ${url}`);
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
