import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** `checkbox` for a filter, `radio` for one of several, `button` for a chip that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = isSelected ? tones.primary.foreground : colors.onSurfaceVariant;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={15} tint={color} />}
      <Text variant="secondaryStrong" numberOfLines={1} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways under the screen's margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: tones.primary.background },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
