import type { SnowReport } from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../hooks/useTheme';
import { mapColors, spacing } from '../../../theme';
import { Card, Stat, Text } from '../../ui';

const VIEW_BOX = { width: 300, height: 220 };
/** The summit's and the base's points on the mountain, level with their figures. */
const MARKERS = [
  { x: 126, y: 56 },
  { x: 52, y: 168 },
];

function Mountain(): ReactElement {
  const { colors, tones, isDark } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      preserveAspectRatio="xMinYMax slice"
    >
      <Path d="M120 220 206 78l94 110v32Z" fill={isDark ? colors.surfaceVariant : colors.outline} />
      <Path d="m206 78 22 26-14-3-8 12-7-11-11 6Z" fill={mapColors.casing} opacity={0.7} />
      <Path d="m18 220 54-82 14 6 54-120 44 82 12-4 70 118Z" fill={tones.primary.border} />
      <Path
        d="m140 24 44 82 12-4 70 118h-96l-26-62 12-40-18-38Z"
        fill={colors.primary}
        opacity={0.25}
      />
      <Path
        d="m140 24 39 73-21-9-9 24-14-22-17 18-2-19-9 8Z"
        fill={mapColors.casing}
        stroke={tones.primary.border}
        strokeLinejoin="round"
      />
      {MARKERS.map(({ x, y }) => (
        <G key={y}>
          <Path
            d={`M2 ${y}H${x}`}
            stroke={colors.onSurfaceVariant}
            strokeWidth={1.5}
            strokeDasharray="2 5"
            strokeLinecap="round"
          />
          <Circle
            cx={x}
            cy={y}
            r={6}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2.5}
          />
        </G>
      ))}
    </Svg>
  );
}

export function SnowDepthCard({
  report,
  resort,
}: {
  report: SnowReport;
  resort: Resort;
}): ReactElement {
  const { t } = useTranslation();
  const { formatSnow, formatHeight } = useFormatters();
  const depths = [
    { label: t('resorts.summit'), depthCm: report.summitCm, altitudeM: resort.summitAltM },
    { label: t('resorts.base'), depthCm: report.baseCm, altitudeM: resort.baseAltM },
  ];
  return (
    <Card style={styles.card}>
      <View role="group" aria-label={t('resorts.snow.depth')} style={styles.depths}>
        {depths.map(({ label, depthCm, altitudeM }) => (
          <View key={label}>
            <Stat label={label} {...formatSnow(depthCm)} size={44} />
            {altitudeM !== null && <Text variant="secondary">{formatHeight(altitudeM).text}</Text>}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.mountain}>
        <Mountain />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', padding: 0, gap: 0, overflow: 'hidden' },
  depths: {
    minHeight: VIEW_BOX.height,
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  mountain: { flex: 1, height: VIEW_BOX.height },
});
