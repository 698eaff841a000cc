import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** `large` is for use in gloves. */
  buttonSize?: 'medium' | 'large';
  onConfirm(): void;
  onCancel(): void;
  /** Shown under the message, such as the reason that the action failed. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!props.isVisible) return null;

  return (
    <Overlay label={props.title} justify="center" onClose={props.onCancel}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <TintedIcon
              name={props.icon}
              tone={props.isDestructive ? 'error' : 'primary'}
              size={56}
            />
            <Text variant="subtitle" role="heading" align="center">
              {props.title}
            </Text>
            <Text color="onSurfaceVariant" align="center">
              {props.message}
            </Text>
          </View>
          {props.children}
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            size={props.buttonSize}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            size={props.buttonSize}
            onPress={props.onCancel}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    maxHeight: '88%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg, gap: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
}));
