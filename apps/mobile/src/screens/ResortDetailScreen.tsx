import type { Resort } from '@traccia/domain/resorts';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RentalsTab } from '../components/rentals/RentalsTab';
import { CamerasTab } from '../components/resorts/cameras/CamerasTab';
import { FavoriteButton } from '../components/resorts/FavoriteButton';
import { MapTab } from '../components/resorts/map/MapTab';
import { PendingContent } from '../components/resorts/ResortContent';
import { ResortTabBar } from '../components/resorts/ResortTabBar';
import { SafetyTab } from '../components/resorts/safety/SafetyTab';
import { SnowTab } from '../components/resorts/snow/SnowTab';
import { WeatherTab } from '../components/resorts/weather/WeatherTab';
import { EmptyState, Screen, ScrollContent, StackHeader } from '../components/ui';
import { useResortDetail } from '../hooks/resorts/useResortDetail';
import type { ResortTab, RootScreenProps } from '../navigation/routes';

const TAB_COMPONENTS: Record<ResortTab, ComponentType<{ resort: Resort }>> = {
  map: MapTab,
  weather: WeatherTab,
  snow: SnowTab,
  cameras: CamerasTab,
  safety: SafetyTab,
  rentals: RentalsTab,
};

export function ResortDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ResortDetail'>): ReactElement {
  const { t } = useTranslation();
  const { resortId, tab = 'map' } = route.params;
  const { resorts, resort, subtitle } = useResortDetail(resortId);

  if (!resort) {
    return (
      <Screen>
        <StackHeader title={t('resorts.detailTitle')} />
        <ScrollContent>
          {resorts.copy ? (
            <EmptyState
              icon="help"
              title={t('resorts.notFoundTitle')}
              message={t('resorts.notFoundMessage')}
              action={{
                label: t('resorts.showAll'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Resorts' }),
              }}
            />
          ) : (
            <PendingContent resource={resorts} blockHeights={[44, 420]} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <Screen>
      <StackHeader title={resort.name} subtitle={subtitle}>
        <FavoriteButton resort={resort} />
      </StackHeader>
      <ResortTabBar
        selectedTab={tab}
        onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
      />
      <TabComponent key={resort.id} resort={resort} />
    </Screen>
  );
}
