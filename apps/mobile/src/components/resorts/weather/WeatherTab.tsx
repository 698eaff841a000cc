import {
  isReportStale,
  weatherPointSchema,
  type Weather,
  type WeatherPoint,
} from '@traccia/domain/conditions';
import type { Resort } from '@traccia/domain/resorts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePublicResource } from '../../../hooks/usePublicResource';
import type { ResourceState } from '../../../hooks/useResourceState';
import { getWeatherResource } from '../../../services/resorts/resources';
import { Notice, SegmentedControl, Text } from '../../ui';
import { MissingContent, PendingContent, TabContent } from '../ResortContent';
import { CurrentConditions } from './CurrentConditions';
import { DailyForecast } from './DailyForecast';
import { HourlyForecast } from './HourlyForecast';

interface ForecastProps {
  weather: Weather;
  resource: ResourceState<unknown>;
  timeZone: string;
}

function Forecast({ weather, resource, timeZone }: ForecastProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowT = useCurrentTime();
  const fetchedT = Date.parse(weather.fetchedAt);
  const time = useFormatters().formatRecentTime(fetchedT, timeZone);

  function renderNotice(): ReactElement | null {
    if (!isOnline)
      return (
        <Notice icon="cloud-offline-outline" message={t('resorts.weather.offline', { time })} />
      );
    if (resource.error) {
      const action = { label: t('common.retry'), onPress: resource.refresh };
      return (
        <Notice
          icon="cloud-offline-outline"
          message={t('resorts.weather.refreshFailed', { time })}
          action={action}
        />
      );
    }
    if (!isReportStale('weather', weather.fetchedAt, nowT)) return null;
    return <Notice icon="time-outline" message={t('resorts.weather.updated', { time })} />;
  }

  const notice = renderNotice();
  return (
    <>
      {notice}
      <CurrentConditions current={weather.current} time={{ t: fetchedT, timeZone }} />
      <HourlyForecast hours={weather.hourly} nowT={nowT} timeZone={timeZone} />
      <DailyForecast days={weather.daily} nowT={nowT} timeZone={timeZone} />
      {!notice && (
        <Text variant="secondary" align="center">
          {t('resorts.weather.updated', { time })}
        </Text>
      )}
    </>
  );
}

export function WeatherTab({ resort }: { resort: Resort }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const [point, setPoint] = useState<WeatherPoint>('summit');
  const resource = usePublicResource(getWeatherResource(resort.id, point));
  const weather = resource.copy?.value;

  const options = weatherPointSchema.options.map((value) => {
    const altitudeM = value === 'base' ? resort.baseAltM : resort.summitAltM;
    const name = t(`resorts.${value}`);
    return {
      value,
      label: altitudeM === null ? name : `${name} · ${formatHeight(altitudeM).text}`,
    };
  });

  return (
    <TabContent onRefresh={resource.refresh}>
      <SegmentedControl
        label={t('resorts.weather.pointLabel')}
        options={options}
        value={point}
        onChange={setPoint}
      />
      {weather === undefined && (
        <PendingContent resource={resource} blockHeights={[110, 70, 100, 240]} />
      )}
      {weather === null && (
        <MissingContent tab="weather" icon="partly-sunny" onRefresh={resource.refresh} />
      )}
      {weather && <Forecast weather={weather} resource={resource} timeZone={resort.timeZone} />}
    </TabContent>
  );
}
