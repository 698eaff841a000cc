import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fontFamilies, type ColorToken } from '../../theme';

const variants = StyleSheet.create({
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** Defaults to `onSurfaceVariant` for `secondary` and `label`, otherwise to `onSurface`. */
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const isMuted = variant === 'secondary' || variant === 'label';
  const textColor = colors[color ?? (isMuted ? 'onSurfaceVariant' : 'onSurface')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[variants[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
