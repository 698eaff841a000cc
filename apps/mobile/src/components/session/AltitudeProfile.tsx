import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { ChartCanvas } from './ChartCanvas';
import type { ChartPoint, Profile } from './profileData';

const STROKE_WIDTH = 2;

interface AltitudeProfileProps {
  profile: Profile;
  height: number;
}

/** Runs are filled, and everything else is dotted. */
export const AltitudeProfile = memo(function AltitudeProfile({
  profile,
  height,
}: AltitudeProfileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatHeight } = useFormatters();
  const { parts, lowM, highM, axisTopM } = profile;
  const scaleY = scaleLinear([lowM, axisTopM], [height - 2 * STROKE_WIDTH, STROKE_WIDTH]);
  const label = t('session.profile.label', {
    low: formatHeight(lowM).text,
    high: formatHeight(highM).text,
  });

  return (
    <ChartCanvas label={label} height={height}>
      {({ width, areaFill }) => {
        const scaleX = scaleLinear([STROKE_WIDTH, width - STROKE_WIDTH]);
        const createArea = area<ChartPoint>(
          ({ x }) => scaleX(x),
          height,
          ({ value }) => scaleY(value),
        );
        const createLine = createArea.lineY1();
        return parts.map(({ segment, points }, index) => (
          <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
            {segment.type === 'run' ? (
              <>
                <Path d={createArea(points) ?? ''} fill={areaFill} />
                <Path
                  d={createLine(points) ?? ''}
                  stroke={colors.primary}
                  strokeWidth={STROKE_WIDTH}
                />
              </>
            ) : (
              <Path
                d={createLine(points) ?? ''}
                stroke={colors.onSurfaceVariant}
                strokeWidth={1.2}
                strokeDasharray="1.5 4"
              />
            )}
          </G>
        ));
      }}
    </ChartCanvas>
  );
});
