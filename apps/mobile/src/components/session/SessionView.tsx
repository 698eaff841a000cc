import { useNavigation } from '@react-navigation/native';
import type { Run, SessionStats } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/useTheme';
import { mapColors, radii, spacing } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { Icon, IconButton, Row, StackHeader, Text } from '../ui';
import { DriveNotices } from './DriveNotices';
import { MapPanel, MapStatusBar, MapToolbar, useMapPadding } from './MapPanel';
import { PhotoMarkers, PhotoStrip, PhotoViewer, type SessionPhoto } from './Photos';
import { ProfileCard } from './ProfileCard';
import { RouteLines } from './RouteLines';
import { RouteMap } from './RouteMap';
import { RunViewer } from './RunViewer';
import { calculateRouteBounds, listSegments, type SessionRoute } from './sessionRoutes';
import { StatsGrid } from './StatsGrid';
import { Timeline } from './Timeline';

const MAP_HEIGHT_SHARE = 0.41;

interface SessionViewProps {
  title: string;
  subtitle: string;
  /** Beside the title. */
  badge?: ReactNode;
  /** In time order. Keep this array stable, since the map and charts are derived from it. */
  sessions: readonly SessionRoute[];
  stats: SessionStats;
  photos: readonly SessionPhoto[];
  trailMaps: readonly TrailMap[];
  timeZone: string;
  /** Says why there is no route, in place of the default text. */
  emptyMapMessage?: string;
  /** Floating controls at the top right of the map. */
  mapActions?: ReactNode;
  /** Between the title and the figures. */
  notices?: ReactNode;
  /** Between the profile and the timeline. */
  children?: ReactNode;
  /** After the photos. */
  footer?: ReactNode;
  onDrivePress?(): void;
  /** A floating control for the run that the viewer shows. `closeViewer` comes before navigating. */
  renderRunAction?(run: Run, closeViewer: () => void): ReactNode;
  renderPhotoAction?(photoId: string): ReactNode;
}

/** The page of a session or of a day: map, figures, profile, timeline and photos. For a full-bleed `Screen`. */
export function SessionView(props: SessionViewProps): ReactElement {
  const { title, subtitle, sessions, stats, photos, trailMaps, timeZone } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapPadding = useMapPadding();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_SHARE);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const [runViewer, setRunViewer] = useState<{ runT?: number } | null>(null);
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const bounds = useMemo(() => calculateRouteBounds(sessions), [sessions]);
  const segments = listSegments(sessions);
  const openRun = useCallback((runT: number) => setRunViewer({ runT }), []);
  const closeRunViewer = (): void => setRunViewer(null);
  const markers = <PhotoMarkers photos={photos} timeZone={timeZone} onPhotoPress={setPhotoIndex} />;

  return (
    <View style={styles.fill}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - radii.sheet - insets.top)
        }
      >
        <View style={[styles.map, { height: mapHeight }]}>
          {bounds ? (
            <>
              <RouteMap
                bounds={bounds}
                trailMaps={trailMaps}
                padding={mapPadding}
                isInteractive={false}
              >
                <RouteLines sessions={sessions} onRunPress={openRun} />
                {markers}
              </RouteMap>
              <View style={styles.expandButton}>
                <IconButton
                  icon="expand-outline"
                  variant="floating"
                  label={t('session.map.expand')}
                  onPress={() => setRunViewer({})}
                />
              </View>
            </>
          ) : (
            <View style={[styles.emptyMap, { paddingTop: insets.top }]}>
              <Icon name="map-outline" size={36} tint={mapColors.unrated} />
              <Text style={styles.emptyMapText}>
                {props.emptyMapMessage ?? t('session.map.empty')}
              </Text>
            </View>
          )}
          <MapToolbar
            leading={
              <IconButton
                icon="chevron-back"
                variant="floating"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            }
            trailing={props.mapActions}
          />
        </View>
        <MapPanel>
          <Row>
            <View style={styles.fill}>
              <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
              </Text>
              <Text variant="secondary">{subtitle}</Text>
            </View>
            {props.badge}
          </Row>
          {props.notices}
          <StatsGrid stats={stats} />
          <ProfileCard sessions={sessions} />
          {props.children}
          <DriveNotices segments={segments} timeZone={timeZone} onPress={props.onDrivePress} />
          <Timeline segments={segments} skiDistanceM={stats.skiDistanceM} onRunPress={openRun} />
          <PhotoStrip photos={photos} timeZone={timeZone} onPhotoPress={setPhotoIndex} />
          {props.footer}
          <MapAttribution trailMaps={trailMaps} />
        </MapPanel>
      </ScrollView>

      {isMapHidden ? (
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <StackHeader title={title} subtitle={subtitle} />
        </View>
      ) : (
        <MapStatusBar />
      )}
      {runViewer && bounds && (
        <RunViewer
          title={title}
          sessions={sessions}
          routeBounds={bounds}
          trailMaps={trailMaps}
          timeZone={timeZone}
          initialRunT={runViewer.runT}
          markers={markers}
          renderAction={(run) => props.renderRunAction?.(run, closeRunViewer)}
          onClose={closeRunViewer}
        />
      )}
      {photoIndex !== null && (
        <PhotoViewer
          photos={photos}
          timeZone={timeZone}
          initialIndex={photoIndex}
          renderAction={props.renderPhotoAction}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  map: { backgroundColor: mapColors.background },
  emptyMap: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  emptyMapText: { color: mapColors.label },
  expandButton: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.md },
  title: { fontSize: 26, lineHeight: 32 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
}));
