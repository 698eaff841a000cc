import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingPillProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorToken;
  color?: ColorToken;
  /** Shown after the label. */
  children?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
}

/** A label or button over a map. */
export function FloatingPill({
  label,
  icon,
  iconColor,
  color,
  children,
  onPress,
  accessibilityLabel,
}: FloatingPillProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      onPress={onPress}
      aria-label={accessibilityLabel}
      role={onPress ? 'button' : 'group'}
      style={styles.pill}
    >
      {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
      <Text
        variant="secondaryStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </Container>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1 },
}));
