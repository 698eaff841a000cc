import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MapAttribution } from '../components/map/MapAttribution';
import { RouteLines } from '../components/session/RouteLines';
import { RouteMap } from '../components/session/RouteMap';
import { calculateRouteBounds } from '../components/session/sessionRoutes';
import { TrimProfile, TrimSlider } from '../components/summary/TrimParts';
import {
  BottomBar,
  Button,
  Screen,
  ScrollContent,
  StackHeader,
  Stat,
  StatRow,
} from '../components/ui';
import { useStoppedSession, type StoppedSession } from '../hooks/session/useStoppedSession';
import { useTrim } from '../hooks/session/useTrim';
import { useFormatters } from '../hooks/useFormatters';
import { radii, spacing } from '../theme';

const MAP_PADDING = { top: spacing.sm, right: spacing.sm, bottom: spacing.sm, left: spacing.sm };

function TrimContent({ stopped }: { stopped: StoppedSession }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatNumber, formatDistance, formatSpeed } = useFormatters();
  const { range, isTrimmed, untrimmed, preview, setStartT, setEndT, reset, apply } =
    useTrim(stopped);
  const { recording, timeZone } = stopped.summary;
  const bounds = useMemo(() => calculateRouteBounds([untrimmed]), [untrimmed]);
  const { stats } = preview;
  const sliderProps = { fullRange: recording, range, timeZone };

  return (
    <Screen>
      <StackHeader title={t('session.trim.title')} subtitle={t('session.trim.subtitle')} />
      <ScrollContent>
        {bounds && (
          <View style={styles.map}>
            <RouteMap
              bounds={bounds}
              trailMaps={stopped.trailMaps}
              padding={MAP_PADDING}
              isInteractive={false}
            >
              <RouteLines sessions={[preview]} />
            </RouteMap>
          </View>
        )}
        <StatRow>
          <Stat
            label={t('session.stats.vertical')}
            {...formatHeight(stats.verticalM)}
            size={24}
            testID="trim-vertical"
          />
          <Stat
            label={t('session.stats.runs')}
            value={formatNumber(stats.runCount)}
            size={24}
            testID="trim-runs"
          />
          <Stat
            label={t('session.stats.distance')}
            {...formatDistance(stats.distanceM)}
            size={24}
          />
          <Stat label={t('session.stats.max')} {...formatSpeed(stats.maxSpeedKmh)} size={24} />
        </StatRow>
        <TrimProfile untrimmed={untrimmed} fullRange={recording} range={range} />
        <TrimSlider edge="start" valueT={range.startT} onChange={setStartT} {...sliderProps} />
        <TrimSlider edge="end" valueT={range.endT} onChange={setEndT} {...sliderProps} />
        <MapAttribution trailMaps={stopped.trailMaps} />
      </ScrollContent>
      <BottomBar>
        <Button
          variant="secondary"
          label={t('session.trim.reset')}
          isDisabled={!isTrimmed}
          onPress={reset}
        />
        <Button
          label={t('session.trim.apply')}
          isDisabled={preview.route.length === 0}
          onPress={apply}
          style={styles.apply}
        />
      </BottomBar>
    </Screen>
  );
}

export function TrimSessionScreen(): ReactElement | null {
  const stopped = useStoppedSession();
  return stopped && <TrimContent stopped={stopped} />;
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 110, overflow: 'hidden', borderRadius: radii.card },
  apply: { flex: 1 },
});
