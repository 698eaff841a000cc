export interface PushData {
  /** The deep link that a tap opens. */
  url: string;
  /** The user whom the text names. A stored message is deleted with that user. */
  actorId: string;
}

export interface PushSender {
  send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}
