import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { mapColors, radii, spacing, type ColorToken, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  /** Truncates a title that has no spaces to wrap at, such as a username or a file name. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  subtitleColor?: ColorToken;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
}

function RowContent({
  title,
  isTitleTruncated,
  subtitle,
  subtitleColor,
  icon,
  tone,
  leading,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <TintedIcon name={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={isTitleTruncated ? 1 : undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  testID?: string;
}

/** A row of a `CardGroup` or `CardItem`. */
export function ListRow({ trailing, onPress, testID, ...content }: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} testID={testID}>
      <RowContent {...content} />
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />)}
    </Container>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit in gloves. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.switchTrack,
          isOn
            ? { alignItems: 'flex-end', backgroundColor: colors.primary }
            : { backgroundColor: colors.switchTrack },
        ]}
      >
        <View style={styles.switchThumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  switchTrack: { width: 48, padding: 3, borderRadius: radii.pill },
  switchThumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: mapColors.casing,
  },
});
