import type { GeoPoint } from '@traccia/domain/geo';
import type { Device } from '../../platform/system';

/** In Italian whatever the app's language, since that is what the shops call themselves. */
const SHOP_SEARCH_QUERY = encodeURIComponent('noleggio sci');

function formatCoordinates({ lat, lon }: GeoPoint): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** iOS has no handler for `geo:`, and opens an Apple Maps link in the Maps app. */
export function createDirectionsUrl(shop: GeoPoint & { name: string }, os: Device['os']): string {
  const coordinates = formatCoordinates(shop);
  if (os === 'ios') return `https://maps.apple.com/?daddr=${coordinates}`;
  // Parentheses delimit the label, and `encodeURIComponent` leaves them as they are.
  const label = encodeURIComponent(shop.name.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

export function createShopSearchUrl(center: GeoPoint, os: Device['os']): string {
  const coordinates = formatCoordinates(center);
  return os === 'ios'
    ? `https://maps.apple.com/?q=${SHOP_SEARCH_QUERY}&sll=${coordinates}`
    : `geo:${coordinates}?q=${SHOP_SEARCH_QUERY}`;
}

export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/ /g, '')}`;
}
