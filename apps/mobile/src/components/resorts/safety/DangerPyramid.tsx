import type { DangerLevel, DangerRating } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { fontFamilies } from '../../../theme';
import { DANGER_COLORS } from './dangerColors';

/** A rating reaches a band when its `openBound` is `null`. */
const BANDS = [
  { path: 'M42 2 62 35H22Z', textY: 31, openBound: 'upperBound' },
  { path: 'M20 39h44l19 31H1Z', textY: 61, openBound: 'lowerBound' },
] as const;

/** The highest levels at the top and at the foot of the mountain. The text beside it says the same. */
export function DangerPyramid({ ratings }: { ratings: DangerRating[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={84} height={72}>
        {BANDS.map(({ path, textY, openBound }) => {
          const levels = ratings
            .filter((rating) => rating[openBound] === null)
            .map(({ dangerLevel }) => dangerLevel);
          if (levels.length === 0) return <Path key={path} d={path} fill={colors.surfaceVariant} />;
          const level = Math.max(...levels) as DangerLevel;
          return (
            <G key={path}>
              <Path
                d={path}
                fill={DANGER_COLORS[level].fill}
                stroke={colors.outline}
                strokeLinejoin="round"
              />
              <SvgText
                x={42}
                y={textY}
                textAnchor="middle"
                fontFamily={fontFamilies.bold}
                fontSize={16}
                fill={DANGER_COLORS[level].text}
              >
                {level}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
