import type { AgeGroup, Equipment, RentalTier, ShopService } from '@traccia/domain/rentals';

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  pisteSkis: 'Piste skis',
  allMountainSkis: 'All-mountain skis',
  freerideSkis: 'Freeride skis',
  snowboard: 'Snowboard',
  skiBoots: 'Ski boots',
  snowboardBoots: 'Snowboard boots',
  poles: 'Poles',
  helmet: 'Helmet',
  avalancheKit: 'Avalanche kit',
};

export const TIER_LABELS: Record<RentalTier, string> = {
  basic: 'Basic',
  standard: 'Standard',
  premium: 'Premium',
};

export const AGE_GROUP_LABELS: Record<AgeGroup, string> = { adult: 'Adult', child: 'Child' };

export const SERVICE_LABELS: Record<ShopService, string> = {
  overnightStorage: 'Overnight storage',
  bootFitting: 'Boot fitting',
  swap: 'Equipment swap',
};

export const PRICE_BAND_CHOICES = [1, 2, 3].map((id) => ({ id, name: '€'.repeat(id) }));

export const WEEKDAY_CHOICES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ id: index + 1, name }));
