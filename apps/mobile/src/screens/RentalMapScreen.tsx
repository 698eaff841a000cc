import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapAttribution } from '../components/map/MapAttribution';
import { ShopMap } from '../components/rentals/ShopMap';
import { ShopRow } from '../components/rentals/ShopRow';
import { ShopSheet } from '../components/rentals/ShopSheet';
import { IconButton, Screen, StackHeader, Text } from '../components/ui';
import { useRentalMap } from '../hooks/rentals/useRentalMap';
import type { RootScreenProps } from '../navigation/routes';
import type { MapHandle } from '../platform/map';
import { spacing } from '../theme';

export function RentalMapScreen({ route }: RootScreenProps<'RentalMap'>): ReactElement {
  const { t } = useTranslation();
  const { resort, filters } = route.params;
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = useRentalMap(resort, filters);
  const { selectedShop, context, trailMaps, bounds } = state;

  return (
    <Screen>
      <StackHeader title={t('rentalShops.map.title')} subtitle={resort.name}>
        <IconButton
          icon="scan-outline"
          variant="plain"
          label={t('rentalShops.map.showAll')}
          onPress={() => mapRef.current?.fitBounds(bounds)}
        />
      </StackHeader>
      <ShopMap ref={mapRef} state={state} />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {selectedShop ? (
          <ShopRow entry={selectedShop} context={context} onPress={() => setIsSheetOpen(true)} />
        ) : (
          <Text align="center">{t('rentalShops.list.noMatchTitle')}</Text>
        )}
        <MapAttribution trailMaps={trailMaps} />
      </View>
      {isSheetOpen && selectedShop && (
        <ShopSheet entry={selectedShop} context={context} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
