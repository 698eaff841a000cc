import {
  WATCH_PROTOCOL_VERSION,
  type WatchCommand,
  type WatchSnapshot,
  watchSnapshotSchema,
} from '@traccia/domain/watch';
import type { Clock } from '@traccia/mobile/src/platform/system';
import type { FakeWatchLink } from './FakeWatchLink';

const REFRESH_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 8000;
const STALE_TIMEOUT_MS = 25_000;

/** The watch app without its views. WatchState.swift and WatchState.kt follow the same rules. */
export class FakeWatch {
  snapshot: WatchSnapshot | null = null;
  isScreenOn = true;

  /** The time of the latest tick, so that a clock that jumps during playback shows no gap. */
  private time = 0;
  private receivedT = 0;
  private refreshT = -Infinity;
  private unansweredSinceT: number | null = null;
  private hasSendFailed = false;
  private pendingCommand: WatchCommand | null = null;

  constructor(
    private readonly link: FakeWatchLink,
    private readonly clock: Clock,
  ) {
    link.subscribeOnWatch((text) => this.receiveMessage(text));
  }

  /** Call it about once a second. */
  runTick(): void {
    this.time = this.clock.getTime();
    if (!this.isScreenOn || this.time - this.refreshT < REFRESH_INTERVAL_MS) return;
    this.refreshT = this.time;
    this.sendCommand('refresh');
  }

  setScreenOn(isScreenOn: boolean): void {
    this.isScreenOn = isScreenOn;
    this.refreshT = -Infinity;
  }

  sendCommand(type: WatchCommand['type']): void {
    const command: WatchCommand = {
      version: WATCH_PROTOCOL_VERSION,
      id: crypto.randomUUID(),
      type,
      sentT: this.clock.getTime(),
      sessionId: this.snapshot?.sessionId,
    };
    this.unansweredSinceT ??= command.sentT;
    if (type !== 'refresh') this.pendingCommand = command;
    if (this.link.sendFromWatch(JSON.stringify(command))) return;
    this.hasSendFailed = true;
    this.pendingCommand = null;
  }

  isUnreachable(): boolean {
    return (
      this.hasSendFailed || this.time - (this.unansweredSinceT ?? this.time) > REPLY_TIMEOUT_MS
    );
  }

  isStale(): boolean {
    return this.time - this.receivedT > STALE_TIMEOUT_MS;
  }

  canSendCommand(): boolean {
    if (this.isUnreachable()) return false;
    return !this.pendingCommand || this.time - this.pendingCommand.sentT > REPLY_TIMEOUT_MS;
  }

  getElapsedS(): number {
    const tickedMs =
      this.snapshot?.status === 'recording' ? Math.max(0, this.time - this.receivedT) : 0;
    return (this.snapshot?.elapsedS ?? 0) + Math.floor(tickedMs / 1000);
  }

  private receiveMessage(text: string): void {
    const received = watchSnapshotSchema.parse(JSON.parse(text));
    this.time = this.clock.getTime();
    if (this.snapshot && received.sequence <= this.snapshot.sequence && !this.isStale()) return;

    this.snapshot = received;
    this.receivedT = this.time;
    this.unansweredSinceT = null;
    this.hasSendFailed = false;
    if (received.commandId === this.pendingCommand?.id) this.pendingCommand = null;
  }
}
