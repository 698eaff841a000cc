import type { LiftRide, Run, Segment } from '@traccia/domain/tracking';

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { fontFamilies, spacing } from '../../theme';
import { LIFT_ICONS } from '../map/liftIcons';
import {
  Card,
  DifficultyDot,
  Figure,
  Icon,
  Row,
  SectionHeading,
  Text,
  Touchable,
  type IconName,
} from '../ui';
import { getDurationS } from './sessionRoutes';

/** Shorter stops are queues, which would only clutter the list. */
const MIN_BREAK_DURATION_S = 15 * 60;

interface MinorRowProps {
  icon: IconName;
  name: string;
  detail: string;
  label?: string;
}

function MinorRow({ icon, name, detail, label }: MinorRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="group" aria-label={label} gap="md" style={styles.minorRow}>
      <View style={styles.iconColumn}>
        <Icon name={icon} size={17} color="onSurfaceVariant" />
      </View>
      <Text variant="secondary" numberOfLines={1} style={styles.fill}>
        {name}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.3}>
        {detail}
      </Text>
    </Row>
  );
}

function LiftRow({ ride }: { ride: LiftRide }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatDuration } = useFormatters();
  const name =
    ride.liftName ??
    t(ride.liftType ? `common.liftType.${ride.liftType}` : 'session.timeline.lift');
  const title = ride.liftName ? t('session.timeline.namedLift', { name }) : name;
  const vertical = formatHeight(ride.verticalM).text;
  const duration = formatDuration(getDurationS(ride));
  return (
    <MinorRow
      icon={LIFT_ICONS[ride.liftType ?? 'gondola']}
      name={name}
      detail={`↑ ${vertical} · ${duration}`}
      label={t('session.timeline.liftLabel', { title, vertical, duration })}
    />
  );
}

interface RunRowProps {
  run: Run;
  number: number;
  isFastest: boolean;
  onPress(): void;
}

function RunRow({ run, number, isFastest, onPress }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatHeight, formatLength, formatSpeed, formatTimer } = useFormatters();
  const title = t('session.timeline.run', { number });
  const vertical = formatHeight(run.verticalM).text;
  const distance = formatLength(run.distanceM).text;
  const speed = formatSpeed(run.maxSpeedKmh);
  const label = [
    title,
    run.slopeName,
    t('session.timeline.runFigures', { vertical, distance, speed: speed.text }),
    run.difficulty && t(`common.difficulty.${run.difficulty}`),
    isFastest && t('session.timeline.fastest'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.runRow} testID="run-row">
      <View style={styles.number}>
        <Text maxFontSizeMultiplier={1.3} style={styles.numberText}>
          {number}
        </Text>
      </View>
      <View style={styles.fill}>
        <Row>
          {run.slopeId !== null && <DifficultyDot difficulty={run.difficulty} />}
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {run.slopeName ?? title}
          </Text>
          {isFastest && <Icon name="trophy" size={14} color="gold" />}
        </Row>
        <Text variant="secondary">{`↓ ${vertical} · ${distance} · ${formatTimer(getDurationS(run))}`}</Text>
      </View>
      <Figure {...speed} size={22} />
    </Touchable>
  );
}

interface TimelineProps {
  segments: readonly Segment[];
  skiDistanceM: number;
  onRunPress(startT: number): void;
}

/** The runs, lift rides and long breaks in order. */
export function Timeline({
  segments,
  skiDistanceM,
  onRunPress,
}: TimelineProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatDuration } = useFormatters();
  const runs = segments.filter((segment) => segment.type === 'run');
  if (!segments.some(({ type }) => type === 'run' || type === 'lift')) return null;
  const maxSpeedKmh = Math.max(...runs.map((run) => run.maxSpeedKmh));
  const fastestRun =
    runs.length > 1 ? runs.find((run) => run.maxSpeedKmh === maxSpeedKmh) : undefined;

  function renderSegment(segment: Segment, index: number): ReactElement | null {
    if (segment.type === 'lift') return <LiftRow key={index} ride={segment} />;
    if (segment.type === 'run') {
      const number = runs.indexOf(segment) + 1;
      return (
        <RunRow
          key={index}
          run={segment}
          number={number}
          isFastest={segment === fastestRun}
          onPress={() => onRunPress(segment.startT)}
        />
      );
    }
    const durationS = getDurationS(segment);
    if (segment.type !== 'idle' || durationS < MIN_BREAK_DURATION_S) return null;
    return (
      <MinorRow
        key={index}
        icon="cafe-outline"
        name={t('session.timeline.break')}
        detail={formatDuration(durationS)}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('session.timeline.title')}
        detail={t('session.timeline.skied', { distance: formatDistance(skiDistanceM).text })}
      />
      <Card style={styles.card}>{segments.map(renderSegment)}</Card>
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { gap: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  minorRow: { minHeight: 32 },
  iconColumn: { width: 32, alignItems: 'center' },
  runRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 50 },
  number: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.primary.background,
  },
  numberText: { fontFamily: fontFamilies.figure, fontSize: 17, color: tones.primary.foreground },
}));
