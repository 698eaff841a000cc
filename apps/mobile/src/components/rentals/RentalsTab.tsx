import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRentalsTab } from '../../hooks/rentals/useRentalsTab';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { RentalResort } from '../../navigation/routes';
import { spacing } from '../../theme';
import { OfflineNotice, PullToRefresh } from '../ui';
import { AdviceSummary } from './AdviceSummary';
import { FilterSheet } from './FilterSheet';
import { PartySheet } from './PartySheet';
import { ShopControls } from './ShopControls';
import { ShopListPlaceholder } from './ShopListPlaceholder';
import { ShopRow } from './ShopRow';
import { ShopSheet } from './ShopSheet';
import { TripSheet } from './TripSheet';

export function RentalsTab({ resort }: { resort: RentalResort }): ReactElement {
  const contentStyle = useContentStyle();
  const tab = useRentalsTab(resort);
  const { plan, rentals, context, sheet, setSheet } = tab;
  const closeSheet = (): void => setSheet(null);
  const sheetShop =
    sheet?.type === 'shop' && tab.ranking.find(({ shop }) => shop.id === sheet.shopId);

  return (
    <>
      <FlatList
        data={tab.visibleShops}
        keyExtractor={({ shop }) => shop.id}
        renderItem={({ item }) => (
          <ShopRow
            entry={item}
            context={context}
            onPress={() => setSheet({ type: 'shop', shopId: item.shop.id })}
          />
        )}
        contentContainerStyle={[contentStyle, styles.content]}
        refreshControl={<PullToRefresh onRefresh={tab.refresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {rentals.copy && rentals.isOutdated && (
              <OfflineNotice updatedT={rentals.copy.receivedT} onRetry={() => void tab.refresh()} />
            )}
            <AdviceSummary
              resort={resort}
              plan={plan}
              onChooseParty={() => setSheet({ type: 'party' })}
            />
            <ShopControls resort={resort} tab={tab} />
          </View>
        }
        ListEmptyComponent={<ShopListPlaceholder resort={resort} tab={tab} />}
      />
      {sheet?.type === 'party' && (
        <PartySheet resort={resort} members={plan.members} onClose={closeSheet} />
      )}
      {sheet?.type === 'trip' && <TripSheet plan={plan} onClose={closeSheet} />}
      {sheet?.type === 'filters' && <FilterSheet tab={tab} onClose={closeSheet} />}
      {sheetShop && <ShopSheet entry={sheetShop} context={context} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, gap: spacing.md },
  header: { gap: spacing.md },
});
