import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useWindowSize } from '../../hooks/useWindowSize';
import { LARGE_TOUCH_TARGET_SIZE } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { MapToolbar } from '../session/MapPanel';
import { Button, FloatingPill, IconButton } from '../ui';
import { ActivityLine } from './ActivityLine';
import { LiveFigures, LiveProfile } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { LiveNotice } from './LiveNotice';
import { TrackLayout } from './TrackLayout';
import { GpsPill, SosPill } from './TrackPills';

type LiveStatus = 'recording' | 'paused' | 'interrupted';

function StatusPill({ status }: { status: LiveStatus }): ReactElement {
  const { t } = useTranslation();
  const isWindowNarrow = useWindowSize().isNarrow;
  const resortName = useRecordingState(
    ({ live, trailMaps }) =>
      trailMaps.find(({ resortId }) => resortId === live?.getOverview().resortId)?.resortName,
  );
  const label = t(`track.status.${status}`);
  return (
    <FloatingPill
      icon={status === 'recording' ? 'ellipse' : 'pause'}
      iconColor={status === 'recording' ? 'error' : 'warning'}
      label={resortName && !isWindowNarrow ? `${label} · ${resortName}` : label}
    />
  );
}

function LiveGpsPill(): ReactElement {
  return <GpsPill point={useRecordingState(({ live }) => live?.lastReceivedPoint ?? null)} />;
}

interface LiveViewProps {
  status: LiveStatus;
  isResuming: boolean;
  onPause(): void;
  onResume(): void;
  onStop(): void;
  onSos(): void;
}

/** Each part selects its own state, so a new point renders only the figures and the route's tail. */
export function LiveView({
  status,
  isResuming,
  onPause,
  onResume,
  onStop,
  onSos,
}: LiveViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trailMaps = useRecordingState((state) => state.trailMaps);
  const isRecording = status === 'recording';
  return (
    <TrackLayout
      map={
        <>
          <LiveMap footer={<LiveNotice />} />
          <MapToolbar
            leading={<StatusPill status={status} />}
            trailing={
              <>
                {isRecording && <LiveGpsPill />}
                <SosPill onPress={onSos} />
              </>
            }
          />
        </>
      }
      actions={
        <>
          <IconButton
            icon="camera"
            size={LARGE_TOUCH_TARGET_SIZE}
            label={t('track.camera.open')}
            onPress={() => navigation.navigate('Camera')}
          />
          <Button
            size="large"
            icon={isRecording ? 'pause' : 'play'}
            label={t(isRecording ? 'track.pause' : 'track.resume')}
            isLoading={isResuming}
            onPress={isRecording ? onPause : onResume}
            style={{ flex: 1 }}
          />
          <IconButton
            icon="stop"
            color="error"
            size={LARGE_TOUCH_TARGET_SIZE}
            label={t('track.stop')}
            onPress={onStop}
          />
        </>
      }
    >
      <ActivityLine />
      <LiveFigures />
      <LiveProfile />
      <MapAttribution trailMaps={trailMaps} />
    </TrackLayout>
  );
}
