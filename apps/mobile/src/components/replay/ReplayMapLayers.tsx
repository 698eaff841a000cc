import { simplifyLine } from '@traccia/domain/geo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReplayFrame, type ReplayPlayer } from '../../hooks/replay/useReplay';
import { useServices } from '../../hooks/useServices';
import { mapColors, radii } from '../../theme';
import { LIFT_ICONS } from '../map/liftIcons';
import { SIMPLIFICATION_TOLERANCE_M, ROUTE_WIDTH, ROUTE_Z_INDEX } from '../session/RouteLines';
import { Icon } from '../ui';

const MARKER_SIZE = 36;

/** The run or ride that is playing. It is drawn once, when it starts. */
export function CurrentSegmentLine({ player }: { player: ReplayPlayer }): ReactElement {
  const { Line } = useServices().platform.map;
  const segment = useReplayFrame(player, (frame) => frame.segment);
  const points = useMemo(() => {
    const keyframes = player.timeline.keyframes.filter((keyframe) => keyframe.segment === segment);
    return simplifyLine(
      keyframes.map(({ point }) => point),
      SIMPLIFICATION_TOLERANCE_M,
    );
  }, [player, segment]);
  const isRide = segment.type === 'lift';
  const width = isRide ? ROUTE_WIDTH : ROUTE_WIDTH + 2;
  return (
    <>
      <Line
        points={points}
        color={mapColors.casing}
        width={width + 3}
        zIndex={ROUTE_Z_INDEX.highlightCasing}
      />
      <Line
        points={points}
        color={isRide ? mapColors.lift : mapColors.route}
        width={width}
        zIndex={ROUTE_Z_INDEX.highlight}
        testID="replay-line"
      />
    </>
  );
}

export function SkierMarker({ player }: { player: ReplayPlayer }): ReactElement {
  const { t } = useTranslation();
  const { Marker } = useServices().platform.map;
  const lat = useReplayFrame(player, (frame) => frame.lat);
  const lon = useReplayFrame(player, (frame) => frame.lon);
  const icon = useReplayFrame(player, ({ segment }) =>
    segment.type === 'lift' ? LIFT_ICONS[segment.liftType ?? 'gondola'] : 'material:ski',
  );
  return (
    <Marker
      point={{ lat, lon }}
      contentKey={icon}
      zIndex={100}
      accessibilityLabel={t('replay.marker')}
      testID="replay-marker"
    >
      <View style={styles.marker}>
        <Icon name={icon} size={19} tint={mapColors.casing} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: mapColors.casing,
    backgroundColor: mapColors.route,
  },
});
