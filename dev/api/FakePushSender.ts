import type { PushData, PushSender } from '@traccia/api/src/notifications/PushSender';

interface PushMessage {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

/** Records each message, and passes it on if there is a `nextSender`. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  constructor(private readonly nextSender?: PushSender) {}

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.messages.push({ userId, title, body, data });
    await this.nextSender?.send(userId, title, body, data);
  }
}
