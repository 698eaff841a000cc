import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  useReplayMinute,
  PLAYBACK_RATES,
  useReplayFrame,
  type PlaybackRate,
  type ReplayPlayer,
} from '../../hooks/replay/useReplay';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton, Row, SegmentedControl, Stat } from '../ui';

const PLAY_BUTTON_SIZE = 60;
const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({ value, label: `${value}×` }));

interface ReplayFiguresProps {
  player: ReplayPlayer;
  timeZone: string;
  size: number;
}

/** The columns have fixed shares of the width, so that changing figures do not move them. */
export function ReplayFigures({ player, timeZone, size }: ReplayFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed, formatHeight, formatTime } = useFormatters();
  const speedKmh = useReplayFrame(player, (frame) => Math.round(frame.speedKmh));
  const altM = useReplayFrame(player, (frame) => frame.altM && Math.round(frame.altM));
  const minuteT = useReplayMinute(player);
  const altitude = altM === null ? { value: '–' } : formatHeight(altM);
  return (
    <Row>
      <Stat
        label={t('session.stats.speed')}
        {...formatSpeed(speedKmh)}
        size={size}
        style={styles.wideColumn}
        testID="replay-speed"
      />
      <Stat
        label={t('session.stats.altitude')}
        {...altitude}
        size={size}
        style={styles.wideColumn}
      />
      <Stat
        label={t('replay.time')}
        value={formatTime(minuteT, timeZone)}
        size={size}
        style={styles.column}
        testID="replay-time"
      />
    </Row>
  );
}

interface ReplayControlsProps {
  player: ReplayPlayer;
  rate: PlaybackRate;
  onRateChange(rate: PlaybackRate): void;
}

export function ReplayControls({ player, rate, onRateChange }: ReplayControlsProps): ReactElement {
  const { t } = useTranslation();
  const action = useStore(player.store, ({ isPlaying, positionMs }) => {
    if (isPlaying) return 'pause';
    return positionMs === player.timeline.durationMs ? 'restart' : 'play';
  });
  return (
    <Row gap="md">
      <IconButton
        variant="primary"
        size={PLAY_BUTTON_SIZE}
        icon={action === 'restart' ? 'refresh' : action}
        label={t(`replay.${action}`)}
        onPress={player.store.getState().togglePlayback}
      />
      <View style={styles.column}>
        <SegmentedControl
          label={t('replay.rate')}
          options={RATE_OPTIONS}
          value={rate}
          onChange={onRateChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 3, flexBasis: 0 },
  wideColumn: { flexGrow: 4, flexBasis: 0 },
});
