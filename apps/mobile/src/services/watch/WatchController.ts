import { parseWatchCommand, type WatchCommand } from '@traccia/domain/watch';
import PQueue from 'p-queue';
import type { CoreServices } from '../createCoreServices';
import type { Recorder } from '../recording/Recorder';
import type { StartBlocker } from '../recording/startBlockers';
import { createSnapshot, WATCH_STATUSES, type WatchNotice } from './createSnapshot';

const COMMAND_TIMEOUT_MS = 15_000;
/** The phone sends snapshots for this long after the watch's latest message. */
const SUBSCRIPTION_TIMEOUT_MS = 30_000;
const MIN_SNAPSHOT_INTERVAL_MS = 2000;
const NOTICE_TIMEOUT_MS = 30_000;

const BLOCKER_NOTICES: Record<StartBlocker, WatchNotice | null> = {
  permissionUndetermined: 'location',
  permissionDenied: 'location',
  servicesDisabled: 'location',
  impreciseLocation: 'location',
  signedOut: 'signIn',
  batteryWarning: 'firstStart',
  backgroundRestricted: 'openApp',
  trackingFailed: 'openApp',
  storageFull: 'storage',
  otherAccount: 'otherAccount',
  // The snapshot's status already shows these two.
  sessionInProgress: null,
  unsavedSession: null,
};

function getBlockerNotice(blocker: StartBlocker | null): WatchNotice | null {
  return blocker && BLOCKER_NOTICES[blocker];
}

type WatchDependencies = Pick<CoreServices, 'platform' | 'i18n' | 'formattersStore'> & {
  recorder: Recorder;
  /** Resolves when the recorder has loaded its session. */
  ready: Promise<void>;
};

/** Drives the recorder from a watch. It uses no timers, which do not fire in the background. */
export class WatchController {
  private readonly queue = new PQueue({ concurrency: 1 });
  private lastCommand: WatchCommand | null = null;
  private commandId: string | null = null;
  private notice: { kind: WatchNotice; endT: number } | null = null;
  private subscriptionEndT = 0;
  private lastSnapshotT = 0;
  private sequence = 0;

  constructor(private readonly dependencies: WatchDependencies) {}

  start(): void {
    const { platform, recorder } = this.dependencies;
    platform.watchLink.subscribe((text) => void this.queue.add(() => this.handleMessage(text)));
    recorder.store.subscribe((state, previousState) => {
      const hasStatusChanged =
        WATCH_STATUSES[state.status] !== WATCH_STATUSES[previousState.status];
      if (hasStatusChanged) this.notice = null;
      const time = this.getTime();
      const isDue = hasStatusChanged || time - this.lastSnapshotT >= MIN_SNAPSHOT_INTERVAL_MS;
      if (isDue && time < this.subscriptionEndT) this.sendSnapshot();
    });
  }

  /** Resolves when every received message has been answered. */
  waitUntilIdle(): Promise<void> {
    return this.queue.onIdle();
  }

  private getTime(): number {
    return this.dependencies.platform.clock.getTime();
  }

  /** An unreadable message gets a snapshot too, from which the watch learns the phone's version. */
  private async handleMessage(text: string): Promise<void> {
    await this.dependencies.ready;
    const command = parseWatchCommand(text);
    if (command && command.type !== 'refresh' && !this.isSuperseded(command)) {
      const kind = await this.runCommand(command).catch((): WatchNotice => 'openApp');
      this.notice = kind && { kind, endT: this.getTime() + NOTICE_TIMEOUT_MS };
      this.commandId = command.id;
    }
    this.subscriptionEndT = this.getTime() + SUBSCRIPTION_TIMEOUT_MS;
    this.sendSnapshot();
  }

  /** True for a repeated command, and for one that a later command overtook. */
  private isSuperseded({ id, sentT }: WatchCommand): boolean {
    return (
      this.lastCommand !== null && (id === this.lastCommand.id || sentT < this.lastCommand.sentT)
    );
  }

  private async runCommand(command: WatchCommand): Promise<WatchNotice | null> {
    const { recorder } = this.dependencies;
    if (Math.abs(this.getTime() - command.sentT) > COMMAND_TIMEOUT_MS) return 'expired';
    this.lastCommand = command;

    const { session } = recorder.store.getState();
    if (command.type === 'start') return session ? null : getBlockerNotice(await recorder.start());
    if (!session || session.id !== command.sessionId) return null;
    if (command.type === 'resume') return getBlockerNotice(await recorder.resume());
    await (command.type === 'pause' ? recorder.pause() : recorder.stop());
    return null;
  }

  private sendSnapshot(): void {
    const { platform, recorder, i18n, formattersStore } = this.dependencies;
    const time = this.getTime();
    // Starting from the clock keeps the sequence growing across launches.
    this.sequence = Math.max(this.sequence + 1, Math.floor(time));
    this.lastSnapshotT = time;
    const source = {
      state: recorder.store.getState(),
      time,
      sequence: this.sequence,
      commandId: this.commandId,
      notice: this.notice && time < this.notice.endT ? this.notice.kind : null,
    };
    platform.watchLink.send(
      JSON.stringify(createSnapshot(source, i18n, formattersStore.getState())),
    );
  }
}
