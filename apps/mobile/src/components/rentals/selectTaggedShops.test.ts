import { selectTaggedShops } from './selectTaggedShops';

const SHOPS = [
  { name: 'first', lat: 46.5, lon: 11.7 },
  { name: 'second', lat: 46.501, lon: 11.701 },
];

it.each([
  [0.1, ['first']],
  [0.005, ['first', 'second']],
])('on a map that spans %d degrees, tags %j', (span, expectedNames) => {
  const bounds = { minLat: 46.5, maxLat: 46.5 + span, minLon: 11.7, maxLon: 11.7 + span };

  const shops = selectTaggedShops(SHOPS, { bounds, width: 400, height: 400 });

  expect(shops.map(({ name }) => name)).toEqual(expectedNames);
});
