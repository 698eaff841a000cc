import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useLiveTime } from '../../hooks/track/useLiveTime';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { AltitudeProfile } from '../session/AltitudeProfile';
import { createProfile, selectProfileSegments } from '../session/profileData';
import { Row, Stat } from '../ui';
import { getGpsQuality } from './gpsQuality';

export function LiveFigures(): ReactElement | null {
  const { t } = useTranslation();
  const { formatSpeed, formatHeight, formatDistance, formatNumber } = useFormatters();
  const largeSize = useWindowSize().isNarrow ? 50 : 66;
  const live = useRecordingState((state) => state.live);
  const isRecording = useRecordingState(({ status }) => status === 'recording');
  const nowT = useLiveTime();
  if (!live) return null;

  const { stats } = live;
  const speed = formatSpeed(live.currentSpeedKmh);
  const isSpeedKnown = isRecording && getGpsQuality(live.lastPoint, nowT) === 'good';
  return (
    <>
      <Row>
        <Stat
          label={t('session.stats.speed')}
          value={isSpeedKnown ? speed.value : '–'}
          unit={speed.unit}
          color={isSpeedKnown ? 'onSurface' : 'onSurfaceVariant'}
          size={largeSize}
          style={styles.speed}
          testID="live-speed"
        />
        <Stat
          label={t('session.stats.vertical')}
          {...formatHeight(stats.verticalM)}
          size={largeSize}
          style={styles.vertical}
          testID="live-vertical"
        />
      </Row>
      <Divider />
      <Row align="flex-start">
        <Stat
          label={t('session.stats.distance')}
          {...formatDistance(stats.distanceM)}
          testID="live-distance"
        />
        <Stat
          label={t('session.stats.max')}
          value={formatSpeed(stats.maxSpeedKmh, 1).value}
          testID="live-max-speed"
        />
        <Stat
          label={t('session.stats.average')}
          value={formatSpeed(stats.avgSpeedKmh, 1).value}
          testID="live-average-speed"
        />
        <Stat
          label={t('session.stats.lifts')}
          value={formatNumber(stats.liftCount)}
          testID="live-lifts"
        />
      </Row>
    </>
  );
}

/** Left out on a short phone, where the map needs the room. */
export function LiveProfile(): ReactElement | null {
  const isWindowShort = useWindowSize().isShort;
  const overview = useRecordingState(({ live }) => live?.getOverview());
  const profile = useMemo(() => {
    if (!overview || overview.stats.runCount + overview.stats.liftCount === 0) return null;
    return createProfile([overview], selectProfileSegments(overview.segments));
  }, [overview]);
  return profile && !isWindowShort ? <AltitudeProfile profile={profile} height={46} /> : null;
}

const styles = StyleSheet.create({
  speed: { flexGrow: 43, flexBasis: 0 },
  vertical: { flexGrow: 57, flexBasis: 0 },
});
