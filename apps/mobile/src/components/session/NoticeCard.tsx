import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getIconTint, spacing, type Tone } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
  /** Tints the whole card, not only the icon. */
  isEmphasized?: boolean;
  onPress?(): void;
}

export function NoticeCard({
  icon,
  title,
  detail,
  tone = 'warning',
  isEmphasized = false,
  onPress,
}: NoticeCardProps): ReactElement {
  const theme = useTheme();
  return (
    <Card tone={isEmphasized ? tone : undefined} onPress={onPress} style={styles.card}>
      <Icon name={icon} size={24} tint={getIconTint(theme, tone)} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{detail}</Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
});
