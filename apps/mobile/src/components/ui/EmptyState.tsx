import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { MountainIllustration } from './MountainIllustration';
import { Text } from './Text';

interface StateAction {
  label: string;
  onPress(): void;
  isLoading?: boolean;
}

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: StateAction;
  secondaryAction?: StateAction;
}

/** An empty, denied or failed state. It fills and centres in a `ScrollContent` or a list. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowSize().isShort;
  return (
    <View style={styles.container}>
      <MountainIllustration width={isWindowShort ? 180 : 270} icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="subtitle" role="heading" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
  texts: { gap: spacing.sm, alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: spacing.xs },
});
