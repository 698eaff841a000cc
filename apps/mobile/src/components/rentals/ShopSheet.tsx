import type { RankedShop } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDirections } from '../../hooks/rentals/useDirections';
import type { RankingContext } from '../../hooks/rentals/useShopRanking';
import { useShopText } from '../../hooks/rentals/useShopText';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { capitalizeText } from '../../i18n/dateFormatters';
import { createPhoneUrl } from '../../services/rentals/shopLinks';
import type { ColorToken } from '../../theme';
import { Badge, Button, Icon, Row, SectionHeading, Sheet, Text, type IconName } from '../ui';
import { ShopBadges } from './ShopBadges';
import { ShopEstimate } from './ShopEstimate';
import { ShopHours } from './ShopHours';

interface RankReasonProps {
  icon: IconName;
  color?: ColorToken;
  text: string;
}

function RankReason({ icon, color = 'onSurfaceVariant', text }: RankReasonProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} color={color} />
      <Text style={styles.fill}>{text}</Text>
    </Row>
  );
}

interface ShopSheetProps {
  entry: RankedShop;
  context: RankingContext;
  onClose(): void;
}

export function ShopSheet({ entry, context, onClose }: ShopSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const openUrl = useOpenUrl();
  const openDirections = useDirections();
  const text = useShopText(entry, context);
  const { shop, quote, badges } = entry;
  const { phone, website } = shop;

  const extraCents =
    quote.isComplete && quote.totalCents !== null && context.lowestTotalCents !== null
      ? quote.totalCents - context.lowestTotalCents
      : 0;

  return (
    <Sheet
      isVisible
      title={shop.name}
      subtitle={capitalizeText(text.openingStatus)}
      onClose={onClose}
      footer={
        <Row align="stretch">
          {phone && (
            <Button
              variant="secondary"
              size="stacked"
              icon="call"
              label={t('rentalShops.shop.call')}
              onPress={() => openUrl(createPhoneUrl(phone))}
            />
          )}
          {website && (
            <Button
              variant="secondary"
              size="stacked"
              icon="globe-outline"
              label={t('rentalShops.shop.website')}
              onPress={() => openUrl(website)}
            />
          )}
          <Button
            label={t('rentalShops.shop.directions')}
            style={styles.fill}
            onPress={() => openDirections(shop)}
          />
        </Row>
      }
    >
      {badges.length > 0 && (
        <Row isWrapping gap="xs">
          <ShopBadges badges={badges} />
        </Row>
      )}
      {context.isPersonalized && text.caveats.length === 0 && (
        <RankReason
          icon="checkmark-circle"
          color="success"
          text={t('rentalShops.shop.hasEverything')}
        />
      )}
      {text.caveats.map((caveat) => (
        <RankReason key={caveat} icon="alert-circle" color="warning" text={caveat} />
      ))}
      <RankReason icon="walk" text={text.liftDistance} />
      {entry.distance.origin === 'user' && <RankReason icon="locate" text={text.distance} />}
      {extraCents > 0 && (
        <RankReason
          icon="pricetag-outline"
          text={t('rentalShops.shop.aboveLowest', { difference: formatPrice(extraCents) })}
        />
      )}

      <ShopEstimate entry={entry} context={context} />

      <SectionHeading title={t('rentalShops.shop.hours')} />
      <ShopHours openingHours={shop.openingHours} context={context} />

      {shop.services.length + shop.equipment.length > 0 && (
        <SectionHeading title={t('rentalShops.shop.stock')} />
      )}
      <Row isWrapping gap="xs">
        {shop.services.map((service) => (
          <Badge key={service} tone="primary" label={t(`rentals.service.${service}`)} />
        ))}
        {shop.equipment.map((item) => (
          <Badge key={item} label={capitalizeText(t(`rentals.equipment.${item}`))} />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
