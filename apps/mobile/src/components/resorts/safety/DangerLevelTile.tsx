import type { DangerLevel } from '@traccia/domain/conditions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { fontFamilies } from '../../../theme';
import { Text } from '../../ui';
import { DANGER_COLORS } from './dangerColors';

export function DangerLevelTile({
  level,
  size,
}: {
  level: DangerLevel;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, text } = DANGER_COLORS[level];
  return (
    <View
      role="img"
      aria-label={t('resorts.safety.levelLabel', { level })}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.28,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: fill,
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: fontFamilies.figure,
          fontSize: size * 0.7,
          lineHeight: size * 0.85,
          color: text,
        }}
      >
        {level}
      </Text>
    </View>
  );
}
