import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { FLOATING_SHADOW, radii, TOUCH_TARGET_SIZE, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `floating` is for use over a map. */
  variant?: 'filled' | 'plain' | 'primary' | 'floating';
  color?: ColorToken;
  /** The diameter. */
  size?: number;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  size = TOUCH_TARGET_SIZE,
  isDisabled,
  testID,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    filled: { backgroundColor: colors.surfaceVariant },
    plain: null,
    primary: { backgroundColor: colors.primary },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={[
        {
          width: size,
          height: size,
          borderRadius: radii.pill,
          alignItems: 'center',
          justifyContent: 'center',
        },
        variantStyles[variant],
        isDisabled && { opacity: 0.4 },
      ]}
    >
      <Icon
        name={icon}
        size={size > TOUCH_TARGET_SIZE ? 26 : 22}
        color={color ?? (variant === 'primary' ? 'onPrimary' : 'onSurface')}
      />
    </Touchable>
  );
}
