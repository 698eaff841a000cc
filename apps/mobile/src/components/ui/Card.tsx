import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A bordered surface with padding, and a gap between its children. */
export function Card({ tone, onPress, style, testID, children }: CardProps): ReactElement {
  const { colors, tones } = useTheme();
  const Container = onPress ? Touchable : View;
  const colorStyle = {
    backgroundColor: tone ? tones[tone].background : colors.surface,
    borderColor: tone ? tones[tone].border : colors.outline,
  };
  return (
    <Container onPress={onPress} style={[styles.card, colorStyle, style]} testID={testID}>
      {children}
    </Container>
  );
}

/** A card of a few rows with dividers between them. */
export function CardGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `CardGroup`. */
export function CardItem({ index, itemCount, children }: CardItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  group: { paddingVertical: 0, gap: 0 },
  item: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: spacing.lg },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
