import { en } from './en';
import { it as italian } from './it';

function listPlaceholders(node, key = '') {
  if (typeof node === 'string') return [[key, [...new Set(node.match(/{{\w+/g))].sort()]];
  return Object.entries(node).flatMap(([name, child]) => listPlaceholders(child, `${key}.${name}`));
}

// A singular can spell its count out.
function isNotSingular([key]) {
  return !key.endsWith('_one');
}

it('has the same placeholders in English and Italian', () => {
  expect(Object.fromEntries(listPlaceholders(italian).filter(isNotSingular))).toEqual(
    Object.fromEntries(listPlaceholders(en).filter(isNotSingular)),
  );
});
