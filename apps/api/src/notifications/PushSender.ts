export interface PushSender {
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
