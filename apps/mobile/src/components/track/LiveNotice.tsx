import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveTime } from '../../hooks/track/useLiveTime';
import { useLocationBlocker } from '../../hooks/track/useLocationBlocker';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getLastActiveT } from '../../services/recording/recordingHeader';
import { getDurationS } from '../session/sessionRoutes';
import { FloatingPill, Notice, Row, Text } from '../ui';
import { GPS_LOST_TIMEOUT_MS } from './gpsQuality';

function GpsLostNotice({ ageS }: { ageS: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { links } = useServices().platform;
  if (useLocationBlocker()) {
    const action = {
      label: t('common.openSettings'),
      onPress: () => void links.openSystemSettings(),
    };
    return (
      <Notice
        tone="error"
        message={t('track.gps.blockedNotice')}
        action={action}
        actionSize="large"
      />
    );
  }
  return (
    <Notice
      icon="locate-outline"
      message={t('track.gps.lostNotice', { age: formatDuration(ageS) })}
    />
  );
}

function LastRunPill(): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeight, formatSpeed, formatTimer } = useFormatters();
  const run = useRecordingState(({ live }) => live?.lastRun);
  if (!run) return null;
  const figures = `↓ ${formatHeight(run.verticalM).text} · ${formatSpeed(run.maxSpeedKmh).text} · ${formatTimer(getDurationS(run))}`;
  return (
    <Row justify="center" testID="last-run">
      <FloatingPill label={t('track.activity.lastRun')} color="onSurfaceVariant">
        <Text variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
          {figures}
        </Text>
      </FloatingPill>
    </Row>
  );
}

/** The most urgent problem of the recording or, without one, the last run. */
export function LiveNotice(): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { recorder } = useServices();
  const status = useRecordingState((state) => state.status);
  const hasStorageError = useRecordingState((state) => state.hasStorageError);
  const lastActiveT = useRecordingState(({ session, live }) =>
    session ? getLastActiveT(session, live?.lastPoint) : 0,
  );
  const ageMs = useLiveTime() - lastActiveT;

  if (hasStorageError) {
    const action = { label: t('common.retry'), onPress: () => void recorder.refresh() };
    return (
      <Notice tone="error" message={t('track.storageNotice')} action={action} actionSize="large" />
    );
  }
  if (status === 'interrupted') {
    return (
      <Notice
        tone="primary"
        icon="shield-checkmark-outline"
        message={t('track.interrupted.notice', { time: formatRecentTime(lastActiveT) })}
      />
    );
  }
  if (status === 'recording' && ageMs > GPS_LOST_TIMEOUT_MS)
    return <GpsLostNotice ageS={ageMs / 1000} />;
  return <LastRunPill />;
}
