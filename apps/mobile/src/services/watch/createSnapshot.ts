import { WATCH_PROTOCOL_VERSION, type WatchSnapshot } from '@traccia/domain/watch';
import type { i18n } from 'i18next';
import type { Translations } from '../../i18n/en';
import type { RecordingState, RecordingStatus } from '../../store/recordingStore';
import type { Formatters } from '../localization';
import { getElapsedS, getSessionTime } from '../recording/recordingHeader';

/** The speed of an older point is not the current speed. */
const MAX_SPEED_AGE_MS = 15_000;
const UNKNOWN_VALUE = '–';

export type WatchNotice = keyof Translations['watch']['notices'];

export const WATCH_STATUSES: Record<RecordingStatus, WatchSnapshot['status']> = {
  loading: 'idle',
  idle: 'idle',
  otherAccount: 'idle',
  recording: 'recording',
  paused: 'paused',
  interrupted: 'paused',
  stopped: 'stopped',
};

interface SnapshotSource {
  state: RecordingState;
  time: number;
  sequence: number;
  commandId: string | null;
  notice: WatchNotice | null;
}

function getCurrentSpeedKmh({ status, live }: RecordingState, time: number): number | null {
  if (status !== 'recording' || !live?.lastPoint) return null;
  return time - live.lastPoint.t > MAX_SPEED_AGE_MS ? null : live.currentSpeedKmh;
}

export function createSnapshot(
  source: SnapshotSource,
  { t }: i18n,
  { formatSpeed, formatDistance }: Formatters,
): WatchSnapshot {
  const { state } = source;
  const time = getSessionTime(state.session, source.time);
  const status = WATCH_STATUSES[state.status];
  const notice = status === 'stopped' ? 'save' : source.notice;
  const speedKmh = getCurrentSpeedKmh(state, time);
  const speed = formatSpeed(speedKmh ?? 0);
  const distance = formatDistance((state.live ?? state.summary?.analysis)?.stats.distanceM ?? 0);
  return {
    version: WATCH_PROTOCOL_VERSION,
    sequence: source.sequence,
    status,
    sessionId: state.session?.id ?? null,
    commandId: source.commandId,
    elapsedS: state.session ? getElapsedS(state.session, time) : 0,
    speed: {
      label: t('watch.speed'),
      value: speedKmh === null ? UNKNOWN_VALUE : speed.value,
      unit: speed.unit,
    },
    distance: { label: t('watch.distance'), value: distance.value, unit: distance.unit },
    notice: notice && t(`watch.notices.${notice}`),
    labels: {
      status: t(`watch.status.${status}`),
      duration: t('watch.duration'),
      start: t('watch.start'),
      pause: t('watch.pause'),
      resume: t('watch.resume'),
      stop: t('watch.stop'),
      stopQuestion: t('watch.stopQuestion'),
      cancel: t('common.cancel'),
      stale: t('watch.stale'),
      unreachable: t('watch.unreachable'),
    },
  };
}
