import type { Clock } from '@traccia/api/src/dependencies';
import type { Mail, Mailer } from '@traccia/api/src/mail/Mailer';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  constructor(private time: number) {}

  getTime(): number {
    return this.time;
  }

  setTime(time: number | string): void {
    this.time = new Date(time).getTime();
  }

  advanceBy(durationMs: number): void {
    this.time += durationMs;
  }
}

export class FakeMailer implements Mailer {
  readonly mails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.mails.push(mail);
  }
}
