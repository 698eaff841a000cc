import { createDescent, createRunFeature } from '@traccia/dev/testing/openSkiDataFeatures';
import { parseRunFeature } from './features';
import { joinWays } from './joinWays';

function createWay(id: string, fromStep: number, toStep: number, properties = {}) {
  return parseRunFeature(createRunFeature({ id, ...properties }, createDescent(fromStep, toStep)))!;
}

function getJoinedIds(...ways: ReturnType<typeof createWay>[]) {
  return joinWays(ways).map(({ sourceKeys }) => sourceKeys.join('+'));
}

describe('joinWays', () => {
  it('joins consecutive ways from the top down, whatever their order', () => {
    const slopes = joinWays([createWay('a', 5, 10), createWay('b', 0, 5)]);

    expect(slopes).toMatchObject([{ id: 'b', topAltM: 2000, bottomAltM: 1750, lengthM: 1112 }]);
  });

  it('bridges a gap of 44 m in a named slope', () => {
    expect(getJoinedIds(createWay('a', 0, 5), createWay('b', 5.4, 10))).toEqual(['a+b']);
  });

  it('joins ways whose names differ in Unicode form and spacing', () => {
    const upper = createWay('a', 0, 5, { name: 'Pré da Peres' });
    const lower = createWay('b', 5, 10, { name: 'Pre\u0301\u00a0da  Peres' });

    expect(getJoinedIds(upper, lower)).toEqual(['a+b']);
  });

  it('keeps distant slopes with the same number apart', () => {
    const numbered = { name: null, ref: '7' };

    const ids = getJoinedIds(createWay('a', 0, 5, numbered), createWay('b', 20, 25, numbered));

    expect(ids).toEqual(['a', 'b']);
  });

  it('joins a way that has only the number of a named way', () => {
    const upper = createWay('a', 0, 5, { name: null, ref: '7' });

    expect(joinWays([upper, createWay('b', 5, 10, { ref: '7' })])).toMatchObject([
      { name: 'Larici' },
    ]);
  });

  it.each([{ name: 'Abeti' }, { name: null }, { difficulty: 'easy' }])(
    'does not join a way with %j',
    (properties) => {
      const ids = getJoinedIds(createWay('a', 0, 5), createWay('b', 5, 10, properties));

      expect(ids).toEqual(['a', 'b']);
    },
  );

  it('continues along the longer branch of a fork', () => {
    const ids = getJoinedIds(createWay('a', 0, 5), createWay('b', 5, 7), createWay('c', 5, 12));

    expect(ids).toEqual(['a+c', 'b']);
  });

  it('joins two level ways that form a loop once', () => {
    expect(getJoinedIds(createWay('a', 0, 0.1), createWay('b', 0.1, 0))).toHaveLength(1);
  });

  it('adds the number to tell apart two slopes of one name', () => {
    const ways = [createWay('a', 0, 5, { ref: '7' }), createWay('b', 5, 10, { ref: '8' })];

    expect(joinWays(ways).map(({ name }) => name)).toEqual(['Larici (7)', 'Larici (8)']);
  });
});
