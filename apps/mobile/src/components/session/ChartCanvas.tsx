import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

interface ChartCanvasProps {
  label: string;
  height: number;
  /** Draws the chart once its width is known. `areaFill` is the accent colour fading downwards. */
  children(canvas: { width: number; areaFill: string }): ReactNode;
}

export function ChartCanvas({ label, height, children }: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {children({ width, areaFill: `url(#${gradientId})` })}
        </Svg>
      )}
    </View>
  );
}
