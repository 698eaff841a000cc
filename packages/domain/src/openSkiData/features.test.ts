import {
  createDescent,
  createLiftFeature,
  createRunFeature,
  createSkiAreaFeature,
} from '@traccia/dev/testing/openSkiDataFeatures';
import { parseLiftFeature, parseRunFeature, parseSkiAreaFeature } from './features';

describe('parseSkiAreaFeature', () => {
  it('splits a multilingual name into a name and other names', () => {
    const skiArea = parseSkiAreaFeature(createSkiAreaFeature({ name: 'Val Gardena, Gröden' }));

    expect(skiArea).toMatchObject({ name: 'Val Gardena', otherNames: ['Gröden'] });
  });

  it('uses the region as the valley when there is no locality', () => {
    expect(parseSkiAreaFeature(createSkiAreaFeature())?.valley).toBe('Trentino');
  });

  it.each([{ activities: ['nordic'] }, { status: 'abandoned' }, { name: null }])(
    'skips an area with %j',
    (properties) => {
      expect(parseSkiAreaFeature(createSkiAreaFeature(properties))).toBeNull();
    },
  );
});

describe('parseLiftFeature', () => {
  it.each([
    ['chair_lift', 'chair'],
    ['gondola', 'gondola'],
    ['mixed_lift', 'gondola'],
    ['cable_car', 'cable'],
    ['funicular', 'cable'],
    ['railway', 'cable'],
    ['t-bar', 'drag'],
    ['magic_carpet', 'drag'],
  ])('maps %s to %s', (liftType, expectedType) => {
    expect(parseLiftFeature(createLiftFeature({ liftType }))?.type).toBe(expectedType);
  });

  it('reverses a lift that is drawn downhill', () => {
    const lift = parseLiftFeature(createLiftFeature({}, createDescent(0, 10)));

    expect(lift).toMatchObject({ bottomAltM: 1750, topAltM: 2000, topGeo: { lat: 46.5 } });
  });

  it('reports null altitudes for a line without them', () => {
    const coordinates = createDescent(10, 0).map((position) => position.slice(0, 2));

    expect(parseLiftFeature(createLiftFeature({}, coordinates))?.topAltM).toBeNull();
  });

  it('skips a disused lift', () => {
    expect(parseLiftFeature(createLiftFeature({ status: 'disused' }))).toBeNull();
  });

  it('throws for a feature without liftType', () => {
    expect(() => parseLiftFeature(createLiftFeature({ liftType: undefined }))).toThrow('liftType');
  });
});

describe('parseRunFeature', () => {
  it.each([
    ['novice', 'green'],
    ['easy', 'blue'],
    ['intermediate', 'red'],
    ['advanced', 'black'],
    ['expert', 'black'],
    [null, null],
  ])('maps difficulty %s to %s', (difficulty, expected) => {
    expect(parseRunFeature(createRunFeature({ difficulty }))?.difficulty).toBe(expected);
  });

  it.each([{ difficulty: 'freeride' }, { difficulty: 'extreme' }, { uses: ['nordic'] }])(
    'skips a route with %j',
    (properties) => {
      expect(parseRunFeature(createRunFeature(properties))).toBeNull();
    },
  );

  it('skips the outline of a slope', () => {
    const geometry = { type: 'Polygon', coordinates: [createDescent(0, 10)] };

    expect(parseRunFeature({ ...createRunFeature(), geometry })).toBeNull();
  });
});
