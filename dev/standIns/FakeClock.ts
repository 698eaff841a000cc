import type { Clock } from '@traccia/mobile/src/platform/system';

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  constructor(private time = Date.parse('2026-01-17T08:00:00Z')) {}

  getTime(): number {
    return this.time;
  }

  setTime(time: number): void {
    this.time = time;
  }

  advance(durationMs: number): void {
    this.time += durationMs;
  }
}
