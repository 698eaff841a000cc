import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { mapColors, spacing } from '../../theme';
import { MapPanel, MapStatusBar } from '../session/MapPanel';
import { Row, Screen } from '../ui';

interface TrackLayoutProps {
  /** The map and the controls that float over it. */
  map: ReactNode;
  /** Stay at the bottom while `children` scroll. */
  actions: ReactNode;
  children: ReactNode;
}

export function TrackLayout({ map, actions, children }: TrackLayoutProps): ReactElement {
  return (
    <Screen isFullBleed>
      <MapStatusBar />
      <View style={styles.map}>{map}</View>
      <MapPanel style={styles.panel}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <Row gap="md">{actions}</Row>
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.background },
  panel: { maxHeight: '72%' },
  content: { gap: spacing.md },
});
