import { EMPTY_SHOP_FILTERS } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalsTabState } from '../../hooks/rentals/useRentalsTab';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import type { RentalResort } from '../../navigation/routes';
import { createShopSearchUrl } from '../../services/rentals/shopLinks';
import { Card, EmptyState, ErrorState, Row, Skeleton, SkeletonBlock } from '../ui';

const SKELETON_ROW_COUNT = 3;

interface ShopListPlaceholderProps {
  resort: RentalResort;
  tab: RentalsTabState;
}

/** Why the list has no rows: loading, a failure, no shops or no match. */
export function ShopListPlaceholder({ resort, tab }: ShopListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { os } = useServices().platform.device;
  const openUrl = useOpenUrl();
  const { copy, error } = tab.rentals;

  if (!copy && error) return <ErrorState error={error} onRetry={() => void tab.refresh()} />;
  if (!copy) {
    return (
      <Skeleton>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Card key={index}>
            <Row justify="space-between">
              <SkeletonBlock height={20} width="55%" />
              <SkeletonBlock height={24} width={56} />
            </Row>
            <SkeletonBlock height={12} width="70%" />
            <SkeletonBlock height={20} width="45%" />
          </Card>
        ))}
      </Skeleton>
    );
  }
  if (tab.ranking.length === 0) {
    return (
      <EmptyState
        icon="storefront"
        title={t('rentalShops.list.emptyTitle')}
        message={t('rentalShops.list.emptyMessage', { resort: resort.name })}
        action={{
          label: t('rentalShops.list.searchMaps'),
          onPress: () => openUrl(createShopSearchUrl(resort, os)),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('rentalShops.list.noMatchTitle')}
      message={t('rentalShops.list.noMatchMessage')}
      action={{
        label: t('rentalShops.filters.clear'),
        onPress: () => tab.setFilters(EMPTY_SHOP_FILTERS),
      }}
    />
  );
}
