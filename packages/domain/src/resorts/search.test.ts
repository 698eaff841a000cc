import { searchResorts } from './search';

const RESORTS = [
  { name: 'Val Gardena', otherNames: ['Gröden', 'Gherdëina'], valley: 'Dolomiti' },
  { name: "Sauze d'Oulx", otherNames: [], valley: 'Val di Susa' },
  { name: 'Livigno', otherNames: [], valley: 'Valtellina' },
];

it.each([
  ['LIVIGNO', ['Livigno']],
  ['groden', ['Val Gardena']],
  ['gherdëina', ['Val Gardena']],
  ['sauze doulx', ["Sauze d'Oulx"]],
  ['d’oulx', ["Sauze d'Oulx"]],
  ['valgardena', ['Val Gardena']],
  ['susa sauze', ["Sauze d'Oulx"]],
  ['  ', ['Val Gardena', "Sauze d'Oulx", 'Livigno']],
  ['zermatt', []],
])('searchResorts(%j) finds %j', (query, expectedNames) => {
  expect(searchResorts(RESORTS, query).map(({ name }) => name)).toEqual(expectedNames);
});
