import type { Segment } from '@traccia/domain/tracking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useElapsedTimer } from '../../hooks/track/useElapsedTimer';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import { DifficultyDot, Figure, Icon, Row, Text, type IconName } from '../ui';

const SEGMENT_ICONS: Record<Segment['type'], IconName> = {
  run: 'material:ski',
  lift: 'material:gondola',
  idle: 'cafe-outline',
  vehicle: 'car-outline',
  other: 'walk-outline',
};

function Activity({ icon, name }: { icon: IconName; name: string }): ReactElement {
  return (
    <>
      <Icon name={icon} color="primary" />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </>
  );
}

function CurrentActivity(): ReactElement {
  const { t } = useTranslation();
  const status = useRecordingState((state) => state.status);
  const segment = useRecordingState(({ live }) => live?.currentSegment);
  const runCount = useRecordingState(({ live }) => live?.stats.runCount);

  if (status === 'paused' || status === 'interrupted')
    return <Activity icon="pause-circle-outline" name={t(`track.status.${status}`)} />;
  if (!segment) return <Activity icon="material:ski" name={t('track.activity.waiting')} />;
  const icon = SEGMENT_ICONS[segment.type];
  if (segment.type === 'lift')
    return <Activity icon={icon} name={segment.liftName ?? t('track.activity.lift')} />;
  if (segment.type !== 'run')
    return <Activity icon={icon} name={t(`track.activity.${segment.type}`)} />;
  return (
    <>
      <Icon name={icon} color="primary" />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.runNumber}>
        {t('track.activity.run', { number: runCount })}
      </Text>
      {segment.slopeId !== null && <DifficultyDot difficulty={segment.difficulty} />}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {segment.slopeName}
      </Text>
    </>
  );
}

function Timer(): ReactElement {
  const { t } = useTranslation();
  const time = useElapsedTimer();
  return (
    <View accessible role="timer" aria-label={t('track.activity.duration', { time })}>
      <Figure value={time} size={24} testID="live-duration" />
    </View>
  );
}

/** The current run or lift by name, and the time spent recording. */
export function ActivityLine(): ReactElement {
  return (
    <Row>
      <Row accessible style={styles.activity} testID="live-activity">
        <CurrentActivity />
      </Row>
      <Timer />
    </Row>
  );
}

const styles = StyleSheet.create({
  activity: { flex: 1 },
  runNumber: { flexShrink: 0 },
  name: { flexShrink: 1 },
});
