import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../hooks/useTheme';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          // A view that is flattened only at times would reattach every screen and map below it.
          collapsable={false}
          style={styles.fill}
          accessibilityElementsHidden={overlayCount > 0}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  /** The accessible name. */
  label: string;
  justify: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/**
 * A modal layer that the backdrop and Android's back button close. It is a portal and not a native
 * modal, because iOS cannot present a dialog or the share sheet while a native modal closes.
 */
export function Overlay({ label, justify, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        entering={FadeIn.duration(150)}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, { justifyContent: justify }]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
