import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fontFamilies, spacing, type ColorToken } from '../../theme';
import { Text } from './Text';

/** Figures are large already, so they grow less than text with the system's text size. */
const MAX_FIGURE_SCALE = 1.3;

interface FigureProps {
  value: string;
  unit?: string;
  /** The font size, 20 to 76. */
  size?: number;
  color?: ColorToken;
  testID?: string;
}

/** A number with a small unit. Spread a formatter's quantity into it. */
export function Figure({ value, unit, size = 26, color, testID }: FigureProps): ReactElement {
  return (
    <Text
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      style={[styles.figure, { fontSize: size, lineHeight: Math.round(size * 1.15) }]}
      testID={testID}
    >
      {value}
      {unit ? (
        <Text variant="secondary" maxFontSizeMultiplier={MAX_FIGURE_SCALE} style={styles.unit}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

interface StatProps extends FigureProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Stat({ label, style, ...figure }: StatProps): ReactElement {
  return (
    <View accessible style={[styles.stat, style]}>
      <Text variant="label" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {label}
      </Text>
      <Figure {...figure} />
    </View>
  );
}

/** Spreads stats over the width, and wraps them where they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { fontFamily: fontFamilies.figure, fontVariant: ['tabular-nums'] },
  // An inherited line height keeps iOS from clipping the digits to the unit's line.
  unit: { lineHeight: undefined },
  stat: { flexGrow: 1, maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.sm },
});
