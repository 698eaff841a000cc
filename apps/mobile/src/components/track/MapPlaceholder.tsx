import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeContext } from '../../hooks/useTheme';
import { lightTheme, mapColors } from '../../theme';
import { useMapPadding } from '../session/MapPanel';
import { MountainIllustration } from '../ui';

const WIDTH_PER_WINDOW_HEIGHT = 0.32;

/** Takes the place of a map until there is a position. */
export function MapPlaceholder(): ReactElement {
  const { top, bottom } = useMapPadding();
  const { height } = useWindowDimensions();
  return (
    <ThemeContext value={lightTheme}>
      <View style={[styles.placeholder, { paddingTop: top, paddingBottom: bottom }]}>
        <MountainIllustration width={height * WIDTH_PER_WINDOW_HEIGHT} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: mapColors.casing,
  },
});
