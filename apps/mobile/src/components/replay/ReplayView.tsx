import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReplay } from '../../hooks/replay/useReplay';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { LoadedDay } from '../../services/journal';
import { spacing } from '../../theme';
import { MapAttribution } from '../map/MapAttribution';
import { MapPanel, MapStatusBar, MapToolbar, useMapPadding } from '../session/MapPanel';
import { RouteLines } from '../session/RouteLines';
import { RouteMap } from '../session/RouteMap';
import { IconButton, Screen } from '../ui';
import { ReplayControls, ReplayFigures } from './ReplayControls';
import { CurrentSegmentLine, SkierMarker } from './ReplayMapLayers';
import { ReplayUnavailable } from './ReplayUnavailable';
import { RunPicker } from './RunPicker';
import { SpeedGraph } from './SpeedGraph';

interface ReplayViewProps {
  day: LoadedDay;
  initialRunStartT: number | undefined;
  onClose(): void;
}

export function ReplayView({ day, initialRunStartT, onClose }: ReplayViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const mapPadding = useMapPadding();
  const isCompact = useWindowSize().isNarrow;
  const replay = useReplay(day, initialRunStartT);
  if (!replay) return <ReplayUnavailable reason="noMovement" onClose={onClose} />;

  const { player, timeZone } = replay;
  return (
    <Screen isFullBleed>
      <MapStatusBar />
      <View style={styles.map}>
        <RouteMap
          bounds={replay.bounds}
          trailMaps={replay.trailMaps}
          padding={mapPadding}
          isInteractive
        >
          {replay.runStartT === undefined && <RouteLines sessions={day.sessions} isFaded />}
          <CurrentSegmentLine player={player} />
          <SkierMarker player={player} />
        </RouteMap>
        <MapToolbar
          leading={
            <>
              <IconButton
                icon="close"
                variant="floating"
                label={t('common.close')}
                onPress={onClose}
              />
              <RunPicker
                player={player}
                runs={replay.runs}
                timeZone={timeZone}
                runStartT={replay.runStartT}
                onSelect={replay.selectRun}
              />
            </>
          }
        />
      </View>
      <MapPanel style={{ paddingBottom: Math.max(insets.bottom, spacing.lg) }}>
        <ReplayFigures player={player} timeZone={timeZone} size={isCompact ? 28 : 36} />
        <SpeedGraph player={player} timeZone={timeZone} height={isCompact ? 60 : 84} />
        <ReplayControls player={player} rate={replay.rate} onRateChange={replay.setRate} />
        <MapAttribution trailMaps={replay.trailMaps} />
      </MapPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
