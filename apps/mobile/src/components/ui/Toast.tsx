import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { FLOATING_SHADOW, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Shows the message that `toastStore` holds. */
export function Toast(): ReactElement | null {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useServices().toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { background, border } = tones[toast.tone];
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[
        styles.toast,
        { top: insets.top + spacing.xs, backgroundColor: background, borderColor: border },
      ]}
    >
      <Icon
        name={toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color={toast.tone}
      />
      <Text variant="secondaryStrong" style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md + 2,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
