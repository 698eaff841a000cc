import type { Run, Segment } from '@traccia/domain/tracking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReplayFrame, type ReplayPlayer } from '../../hooks/replay/useReplay';
import { useFormatters } from '../../hooks/useFormatters';
import { LIFT_ICONS } from '../map/liftIcons';
import { CardGroup, DifficultyDot, FloatingPill, Icon, RadioRow, Sheet, Text } from '../ui';

interface RunPickerProps {
  player: ReplayPlayer;
  runs: readonly Run[];
  timeZone: string;
  /** `undefined` for the whole day. */
  runStartT: number | undefined;
  onSelect(runStartT: number | undefined): void;
}

/** Names what is playing, and opens the choice between the whole day and one run. */
export function RunPicker({
  player,
  runs,
  timeZone,
  runStartT,
  onSelect,
}: RunPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatHeight, formatSpeed } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const segment = useReplayFrame(player, (frame) => frame.segment);
  const slopeName = segment.type === 'run' ? segment.slopeName : null;
  const label = describeSegment(segment);

  function describeSegment(current: Segment): string {
    if (current.type === 'run') {
      return t('session.run.position', { number: runs.indexOf(current) + 1, total: runs.length });
    }
    if (current.type !== 'lift') return t('replay.betweenRuns');
    return (
      current.liftName ??
      t(current.liftType ? `common.liftType.${current.liftType}` : 'session.timeline.lift')
    );
  }

  function selectRun(startT: number | undefined): void {
    setIsOpen(false);
    onSelect(startT);
  }

  return (
    <>
      <FloatingPill
        label={label}
        icon={segment.type === 'lift' ? LIFT_ICONS[segment.liftType ?? 'gondola'] : undefined}
        accessibilityLabel={[label, slopeName, runs.length > 0 && t('replay.choose')]
          .filter(Boolean)
          .join(', ')}
        onPress={runs.length > 0 ? () => setIsOpen(true) : undefined}
      >
        {segment.type === 'run' && slopeName !== null && (
          <>
            <DifficultyDot difficulty={segment.difficulty} />
            <Text
              variant="secondaryStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.slopeName}
            >
              {slopeName}
            </Text>
          </>
        )}
        {runs.length > 0 && <Icon name="chevron-down" size={16} color="onSurfaceVariant" />}
      </FloatingPill>
      <Sheet isVisible={isOpen} title={t('replay.choose')} onClose={() => setIsOpen(false)}>
        <CardGroup>
          <RadioRow
            title={t('replay.wholeDay')}
            subtitle={t('replay.wholeDayHint')}
            isSelected={runStartT === undefined}
            onPress={() => selectRun(undefined)}
          />
          {runs.map((run, index) => (
            <RadioRow
              key={run.startT}
              leading={<DifficultyDot difficulty={run.difficulty} />}
              title={[t('session.timeline.run', { number: index + 1 }), run.slopeName]
                .filter(Boolean)
                .join(' · ')}
              subtitle={`${formatTime(run.startT, timeZone)} · ↓ ${formatHeight(run.verticalM).text} · ${formatSpeed(run.maxSpeedKmh).text}`}
              isSelected={run.startT === runStartT}
              onPress={() => selectRun(run.startT)}
            />
          ))}
        </CardGroup>
      </Sheet>
    </>
  );
}

// The slope's name gives way long before the run's number does.
const styles = StyleSheet.create({ slopeName: { flexShrink: 1000 } });
