import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getIconTint, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function TintedIcon({ name, tone = 'primary', size = 38 }: TintedIconProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.tones[tone].background,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tint={getIconTint(theme, tone)} />
    </View>
  );
}
