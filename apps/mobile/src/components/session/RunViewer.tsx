import type { GeoBounds } from '@traccia/domain/geo';
import type { Run } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { DifficultyDot, IconButton, Overlay, Row, Text } from '../ui';
import { MapPanel, MapToolbar, useMapPadding } from './MapPanel';
import { RouteLines } from './RouteLines';
import { RouteMap } from './RouteMap';
import { RunDetail } from './RunDetail';
import { calculateRouteBounds, listRuns, type SessionRoute } from './sessionRoutes';

interface RunViewerProps {
  title: string;
  sessions: readonly SessionRoute[];
  routeBounds: GeoBounds;
  trailMaps: readonly TrailMap[];
  timeZone: string;
  /** The `startT` of the run to show first, or `undefined` for the whole route. */
  initialRunT: number | undefined;
  markers: ReactNode;
  renderAction?(run: Run): ReactNode;
  onClose(): void;
}

/** A full-screen map that steps through the runs. Mount it to open it. */
export function RunViewer(props: RunViewerProps): ReactElement {
  const { title, sessions, routeBounds, trailMaps, timeZone, markers, renderAction, onClose } =
    props;
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const insets = useSafeAreaInsets();
  const mapPadding = useMapPadding();
  const [runT, setRunT] = useState(props.initialRunT);
  const runs = listRuns(sessions);
  const index = runs.findIndex(({ startT }) => startT === runT);
  const [previousRun, run, nextRun] = [runs[index - 1], runs[index], runs[index + 1]];
  const bounds = useMemo(() => {
    const ranges = listRuns(sessions).filter(({ startT }) => startT === runT);
    return calculateRouteBounds(sessions, ranges) ?? routeBounds;
  }, [sessions, runT, routeBounds]);

  const number = index + 1;
  const heading = run ? (run.slopeName ?? t('session.timeline.run', { number })) : title;
  const subheading = run
    ? `${t('session.run.position', { number, total: runs.length })} · ${formatTime(run.startT, timeZone)}`
    : runs.length > 0 && t('session.map.hint');

  return (
    <Overlay label={t('session.map.label')} justify="flex-end" onClose={onClose}>
      <StatusBar style="dark" />
      <View style={styles.fill}>
        <RouteMap bounds={bounds} trailMaps={trailMaps} padding={mapPadding} isInteractive>
          <RouteLines sessions={sessions} highlightedRunT={run?.startT} onRunPress={setRunT} />
          {markers}
        </RouteMap>
        <MapToolbar
          leading={
            <IconButton
              icon="close"
              variant="floating"
              label={t('common.close')}
              onPress={onClose}
            />
          }
          trailing={run && renderAction?.(run)}
        />
      </View>
      <MapPanel style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <Row>
          <View style={styles.fill}>
            <Row>
              {run?.slopeId ? <DifficultyDot difficulty={run.difficulty} size={14} /> : null}
              <Text variant="subtitle" role="heading" numberOfLines={1} style={styles.fill}>
                {heading}
              </Text>
            </Row>
            {subheading ? <Text variant="secondary">{subheading}</Text> : null}
          </View>
          <IconButton
            icon="chevron-back"
            label={t('common.previous')}
            isDisabled={!run}
            onPress={() => setRunT(previousRun?.startT)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('common.next')}
            isDisabled={!nextRun}
            onPress={() => setRunT(nextRun?.startT)}
          />
        </Row>
        {run && (
          <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
            <RunDetail sessions={sessions} run={run} />
          </ScrollView>
        )}
        <MapAttribution trailMaps={trailMaps} />
      </MapPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { maxHeight: '62%' },
  details: { gap: spacing.md },
});
