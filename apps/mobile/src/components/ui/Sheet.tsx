import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Pass `false` when `children` is a virtualised list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Renders in the portal, where the insets are the window's. A tab screen's bottom inset is 0. */
function SheetFrame({ isTall, children }: { isTall: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[
        styles.sheet,
        isTall && styles.tallSheet,
        {
          marginTop: insets.top + spacing.sm,
          paddingBottom: Math.max(insets.bottom, spacing.lg),
        },
      ]}
      testID="sheet"
    >
      {children}
    </Animated.View>
  );
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;

  return (
    <Overlay label={title} justify="flex-end" onClose={onClose}>
      <SheetFrame isTall={!isScrollable}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="subtitle" role="heading">
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetFrame>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    marginHorizontal: -1,
  },
  tallSheet: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
