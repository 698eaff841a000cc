import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../../hooks/useContentStyle';
import { createStylesHook } from '../../hooks/useTheme';
import { spacing } from '../../theme';

interface ScreenProps {
  /** Lets a map run under the status bar. The screen then applies the top inset itself. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top safe area and keyboard avoidance. */
export function Screen({ isFullBleed = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: isFullBleed ? 0 : insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen margins and a gap between its children. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const contentStyle = useContentStyle();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: spacing.md }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The row of main actions at the bottom of a stack screen. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  bottomBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
