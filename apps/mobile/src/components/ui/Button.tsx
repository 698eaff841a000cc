import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import {
  LARGE_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  type ColorToken,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
  danger: { background: 'error', foreground: 'onError' },
  text: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorToken | null; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `large` is for use in gloves. `stacked` puts a small label under the icon. */
  size?: 'small' | 'medium' | 'large' | 'stacked';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_VARIANTS = {
  small: 'secondaryStrong',
  medium: 'bodyStrong',
  large: 'heading',
  stacked: 'caption',
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const { background, foreground } = VARIANT_COLORS[variant];

  function handlePress(): void {
    if (variant === 'primary' || variant === 'danger') haptics.play('impact');
    onPress();
  }

  return (
    <Touchable
      onPress={handlePress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon name={icon} color={foreground} size={size === 'large' ? 24 : 20} />
      )}
      <Text variant={LABEL_VARIANTS[size]} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radii.control },
  medium: { minHeight: 52 },
  large: { minHeight: LARGE_TOUCH_TARGET_SIZE, borderRadius: radii.pill },
  stacked: {
    minHeight: 52,
    minWidth: 72,
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
