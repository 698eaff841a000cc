import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { LARGE_TOUCH_TARGET_SIZE, radii, spacing, TOUCH_TARGET_SIZE, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** `large` is for use in gloves. */
  actionSize?: 'medium' | 'large';
}

/** A tinted line of status, such as stale content or a failed save. */
export function Notice({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  actionSize = 'medium',
}: NoticeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} size={18} tint={foreground} />
      <Text variant="secondary" style={[styles.message, { color: foreground }]}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, styles[actionSize]]}>
          <Text variant="secondaryStrong" style={{ color: foreground }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', alignItems: 'center' },
  medium: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  large: { minHeight: LARGE_TOUCH_TARGET_SIZE, minWidth: LARGE_TOUCH_TARGET_SIZE },
});
