import type { Equipment, RankedShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDirections } from '../../hooks/rentals/useDirections';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useShopText } from '../../hooks/rentals/useShopText';
import { createStylesHook } from '../../hooks/useTheme';
import { capitalizeText } from '../../i18n/dateFormatters';
import { spacing } from '../../theme';
import { Badge, Card, Figure, Icon, IconButton, Row, Text } from '../ui';
import { formatPriceBand } from './rentalText';
import { ShopBadges } from './ShopBadges';

/** The row names these groups, and the sheet each item. */
const EQUIPMENT_GROUPS: {
  name: 'skis' | 'snowboard' | 'boots' | 'helmet';
  equipment: Equipment[];
}[] = [
  { name: 'skis', equipment: ['pisteSkis', 'allMountainSkis', 'freerideSkis'] },
  { name: 'snowboard', equipment: ['snowboard'] },
  { name: 'boots', equipment: ['skiBoots', 'snowboardBoots'] },
  { name: 'helmet', equipment: ['helmet'] },
];

interface ShopRowProps {
  entry: RankedShop;
  context: RankingContext;
  onPress(): void;
}

export function ShopRow({ entry, context, onPress }: ShopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openDirections = useDirections();
  const text = useShopText(entry, context);
  const { shop, badges, quote } = entry;

  const equipmentSummary = EQUIPMENT_GROUPS.filter(({ equipment }) =>
    equipment.some((item) => shop.equipment.includes(item)),
  )
    .map(({ name }) => t(`rentalShops.shop.equipmentGroups.${name}`))
    .join(', ');
  const priceCaption = quote.isComplete
    ? t('rentals.days', { count: context.trip.dayCount })
    : t('rentalShops.shop.partialPrice');
  const unbrokenStatus = text.openingStatus.replaceAll(' ', '\u00A0');
  // Without badges, this line takes their space beside the price.
  const location = <Text variant="secondary">{`${text.distance} · ${unbrokenStatus}`}</Text>;

  return (
    <View testID="shop-row">
      <Card
        onPress={onPress}
        style={[styles.card, badges.includes('bestMatch') && styles.bestMatch]}
      >
        <Row gap="md" align="flex-start">
          <View style={styles.texts}>
            {badges.length > 0 && (
              <Row isWrapping gap="xs">
                <ShopBadges badges={badges} />
              </Row>
            )}
            <Text variant="heading">{shop.name}</Text>
            {badges.length === 0 && location}
          </View>
          <View style={styles.price}>
            <Figure
              value={text.total ?? formatPriceBand(shop.priceBand)}
              color={quote.isComplete ? 'onSurface' : 'onSurfaceVariant'}
            />
            <Text variant="secondary">
              {text.total ? priceCaption : t('rentalShops.shop.askForPrice')}
            </Text>
          </View>
        </Row>
        {badges.length > 0 && location}
        {text.caveats[0] && (
          <Row gap="xs" align="flex-start">
            <Icon name="alert-circle-outline" size={16} color="warning" />
            <Text variant="secondary" color="warning" style={styles.caveat}>
              {text.caveats[0]}
            </Text>
          </Row>
        )}
        <Row isWrapping gap="xs" style={styles.tags}>
          {equipmentSummary !== '' && <Badge label={capitalizeText(equipmentSummary)} />}
          <View
            accessible
            role="img"
            aria-label={t(`rentalShops.shop.priceBand.band${shop.priceBand}`)}
          >
            <Badge label={formatPriceBand(shop.priceBand)} />
          </View>
          {shop.services.includes('overnightStorage') && (
            <Badge label={t('rentals.service.overnightStorage')} />
          )}
        </Row>
      </Card>
      <View style={styles.directions}>
        <IconButton
          icon="navigate"
          variant="plain"
          color="primary"
          label={t('rentalShops.shop.directionsTo', { name: shop.name })}
          onPress={() => openDirections(shop)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md + 2 },
  bestMatch: { borderColor: colors.primary },
  texts: { flex: 1, gap: spacing.xs },
  price: { alignItems: 'flex-end' },
  caveat: { flex: 1 },
  tags: { minHeight: 22, marginTop: spacing.xs, paddingRight: spacing.xxl },
  directions: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
}));
