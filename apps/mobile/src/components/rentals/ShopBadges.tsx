import type { ShopBadge } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const BADGE_TONES: Record<ShopBadge, Tone> = {
  bestMatch: 'primary',
  lowestPrice: 'success',
  closest: 'violet',
};

export function ShopBadges({ badges }: { badges: readonly ShopBadge[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {badges.map((badge) => (
        <Badge key={badge} tone={BADGE_TONES[badge]} label={t(`rentalShops.shop.badge.${badge}`)} />
      ))}
    </>
  );
}
