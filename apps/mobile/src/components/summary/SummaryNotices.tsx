import { MIN_RUN_DROP_M, SUSPECT_SPEED_KMH } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoppedSession } from '../../hooks/session/useStoppedSession';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme';
import { NoticeCard } from '../session/NoticeCard';
import type { IconName } from '../ui';

const NOTICE_STYLES = {
  notStored: { icon: 'alert-circle-outline', tone: 'error' },
  suspect: { icon: 'speedometer-outline', tone: 'warning' },
  mockLocation: { icon: 'warning-outline', tone: 'warning' },
  damaged: { icon: 'bandage-outline', tone: 'warning' },
  noMovement: { icon: 'timer-outline', tone: 'primary' },
  pointLimit: { icon: 'timer-outline', tone: 'primary' },
  noRun: { icon: 'material:ski', tone: 'primary' },
  noResort: { icon: 'map-outline', tone: 'primary' },
  trimmed: { icon: 'cut-outline', tone: 'primary' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type NoticeKind = keyof typeof NOTICE_STYLES;

function listNotices({
  session,
  summary: { analysis },
  isDamaged,
  hasStorageError,
}: StoppedSession): NoticeKind[] {
  const hasRun = analysis.stats.runCount > 0;
  const notices: (NoticeKind | false)[] = [
    hasStorageError && 'notStored',
    analysis.isSuspect && 'suspect',
    session.hasMockLocation && 'mockLocation',
    isDamaged && 'damaged',
    session.stop?.reason === 'noMovement' && 'noMovement',
    session.stop?.reason === 'pointLimit' && 'pointLimit',
    !hasRun && 'noRun',
    hasRun && analysis.resortId === null && 'noResort',
    session.trim !== null && 'trimmed',
  ];
  return notices.filter((kind) => kind !== false);
}

interface SummaryNoticesProps {
  stopped: StoppedSession;
  onTrim(): void;
}

/** Explains everything unusual about the session. */
export function SummaryNotices({ stopped, onTrim }: SummaryNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatHeight, formatTime } = useFormatters();
  const { recording, timeZone } = stopped.summary;
  const { startT, endT } = recording.trim ?? recording;
  const values = {
    speed: formatSpeed(SUSPECT_SPEED_KMH).text,
    vertical: formatHeight(MIN_RUN_DROP_M).text,
    start: formatTime(startT, timeZone),
    end: formatTime(endT, timeZone),
  };
  return (
    <>
      {listNotices(stopped).map((kind) => (
        <NoticeCard
          key={kind}
          {...NOTICE_STYLES[kind]}
          title={t(`session.notices.${kind}.title`)}
          detail={t(`session.notices.${kind}.detail`, values)}
          onPress={kind === 'suspect' || kind === 'trimmed' ? onTrim : undefined}
        />
      ))}
    </>
  );
}
