import { groupBy, groupByEach } from '.';

it('groups items by key in input order', () => {
  const groups = groupBy(['ski', 'lift', 'run'], (word) => word.length);

  expect([...groups]).toEqual([
    [3, ['ski', 'run']],
    [4, ['lift']],
  ]);
});

it('puts an item once in the group of each of its keys', () => {
  const groups = groupByEach(['aba', 'b'], (word) => [...word]);

  expect(Object.fromEntries(groups)).toEqual({ a: ['aba'], b: ['aba', 'b'] });
});
