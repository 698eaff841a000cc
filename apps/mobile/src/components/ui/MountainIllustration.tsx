import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { darkTheme, mapColors, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { TintedIcon } from './TintedIcon';

const VIEW_BOX = { width: 280, height: 136 };

interface MountainIllustrationProps {
  width: number;
  /** Takes the place of the sun. */
  icon?: IconName;
  tone?: Tone;
}

export function MountainIllustration({
  width,
  icon,
  tone,
}: MountainIllustrationProps): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const mountainColor = isDark ? colors.surfaceVariant : tones.primary.border;
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d="M0 136 52 48l32 30 54-70 58 82 30-30 54 76Z" fill={mountainColor} />
        <Path
          d="m138 8 21 30-13-5-8 12-9-12-14 5Z"
          fill={mapColors.casing}
          stroke={mountainColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path
          d="M137 54c-14 12 18 14 4 28s20 14 6 28 8 14 0 22"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="2 7"
          fill="none"
        />
        {!icon && <Circle cx={204} cy={24} r={17} fill={darkTheme.colors.gold} />}
      </Svg>
      {icon && (
        <View style={[styles.icon, { left: 184 * scale }]}>
          <TintedIcon name={icon} tone={tone} size={48 * scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', top: 0 } });
