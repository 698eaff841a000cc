import type { Difficulty } from '@traccia/domain/trailMaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { mapColors } from '../../theme';

interface DifficultyDotProps {
  difficulty: Difficulty | null;
  size?: number;
}

export function DifficultyDot({ difficulty, size = 12 }: DifficultyDotProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <View
      role="img"
      aria-label={t(`common.difficulty.${difficulty ?? 'unrated'}`)}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: mapColors[difficulty ?? 'unrated'],
        borderColor: colors.onSurfaceVariant,
        borderWidth: isDark && difficulty === 'black' ? 1.5 : 0,
      }}
    />
  );
}
