import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSummaryHeading } from '../../hooks/session/useSummaryHeading';
import { useRecordingState } from '../../hooks/track/useRecordingState';
import type { SessionSummary } from '../../store/recordingStore';
import { MapAttribution } from '../map/MapAttribution';
import { MapToolbar, useMapPadding } from '../session/MapPanel';
import { RouteLines } from '../session/RouteLines';
import { RouteMap } from '../session/RouteMap';
import { calculateRouteBounds } from '../session/sessionRoutes';
import { StatsGrid } from '../session/StatsGrid';
import { Button, FloatingPill, Text } from '../ui';
import { MapPlaceholder } from './MapPlaceholder';
import { TrackLayout } from './TrackLayout';
import { SosPill } from './TrackPills';

interface UnsavedViewProps {
  summary: SessionSummary;
  onSos(): void;
}

/** A stopped session, which has to be saved or discarded before the next one starts. */
export function UnsavedView({ summary, onSos }: UnsavedViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useMapPadding();
  const trailMaps = useRecordingState((state) => state.trailMaps);
  const { title, subtitle } = useSummaryHeading(summary);
  const { analysis } = summary;
  const bounds = useMemo(() => calculateRouteBounds([analysis]), [analysis]);
  return (
    <TrackLayout
      map={
        <>
          {bounds ? (
            <RouteMap bounds={bounds} trailMaps={trailMaps} padding={padding} isInteractive={false}>
              <RouteLines sessions={[analysis]} />
            </RouteMap>
          ) : (
            <MapPlaceholder />
          )}
          <MapToolbar
            leading={
              <FloatingPill
                icon="alert-circle"
                iconColor="warning"
                label={t('track.status.stopped')}
              />
            }
            trailing={<SosPill onPress={onSos} />}
          />
        </>
      }
      actions={
        <Button
          size="large"
          label={t('track.unsaved.review')}
          onPress={() => navigation.navigate('SessionSummary')}
          style={{ flex: 1 }}
        />
      }
    >
      <View>
        <Text variant="subtitle" role="heading">
          {t('track.unsaved.title')}
        </Text>
        <Text variant="secondary">{`${title} · ${subtitle}`}</Text>
      </View>
      <StatsGrid stats={analysis.stats} testIDPrefix="unsaved" />
      <MapAttribution trailMaps={trailMaps} />
    </TrackLayout>
  );
}
