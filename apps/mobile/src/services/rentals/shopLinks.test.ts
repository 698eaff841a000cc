import { createDirectionsUrl, createPhoneUrl, createShopSearchUrl } from './shopLinks';

const SHOP = { name: 'Häher & Söhne (centro)', lat: 46.5, lon: 11.75 };

it.each([
  ['ios', 'https://maps.apple.com/?daddr=46.500000,11.750000'],
  [
    'android',
    'geo:46.500000,11.750000?q=46.500000,11.750000(H%C3%A4her%20%26%20S%C3%B6hne%20centro)',
  ],
] as const)('creates the directions link for %s', (os, expectedUrl) => {
  expect(createDirectionsUrl(SHOP, os)).toBe(expectedUrl);
});

it.each([
  ['ios', 'https://maps.apple.com/?q=noleggio%20sci&sll=46.500000,11.750000'],
  ['android', 'geo:46.500000,11.750000?q=noleggio%20sci'],
] as const)('creates the shop search link for %s', (os, expectedUrl) => {
  expect(createShopSearchUrl(SHOP, os)).toBe(expectedUrl);
});

it('removes the spaces from a phone number', () => {
  expect(createPhoneUrl('+39 000 555 0100')).toBe('tel:+390005550100');
});
