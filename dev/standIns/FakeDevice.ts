import type { Device } from '@traccia/mobile/src/platform/system';

export class FakeDevice implements Device {
  os: Device['os'] = 'ios';
  appVersion = '1.0.0';
  languageCode: string | null = 'en';
  regionCode: string | null = 'IT';
  timeZone = 'Europe/Rome';

  getLanguageCode(): string | null {
    return this.languageCode;
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  createUuid(): string {
    return crypto.randomUUID();
  }
}
