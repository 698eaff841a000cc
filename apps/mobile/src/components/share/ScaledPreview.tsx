import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { radii } from '../../theme';

interface ScaledPreviewProps {
  /** The fixed size of `children`. */
  size: { width: number; height: number };
  children: ReactNode;
}

/** Fits `children` into the free space. A capture of them has neither the scale nor the corners. */
export function ScaledPreview({ size, children }: ScaledPreviewProps): ReactElement {
  const [area, setArea] = useState<LayoutRectangle>();
  const scale = area ? Math.min(area.width / size.width, area.height / size.height) : 0;
  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View style={[styles.frame, size, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { position: 'absolute', borderRadius: radii.sheet, overflow: 'hidden' },
});
