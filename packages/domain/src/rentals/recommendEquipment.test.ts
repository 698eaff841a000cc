import { createTestProfile } from '@traccia/dev/testing/rentals';
import fc from 'fast-check';
import {
  disciplineSchema,
  skillLevelSchema,
  terrainSchema,
  type SkierProfile,
} from './profileSchemas';
import { recommendEquipment, type AdviceConditions } from './recommendEquipment';
import { ageGroupSchema } from './shopSchemas';

function getAdvice(profile: Partial<SkierProfile>, conditions: Partial<AdviceConditions> = {}) {
  return recommendEquipment(createTestProfile(profile), {
    budget: 'balanced',
    snowfallCm: 0,
    ...conditions,
  });
}

describe('skis and poles', () => {
  it.each([
    // ageGroup, heightCm, weightKg, level, terrain, type, minCm, maxCm, poleLengthCm
    ['child', 95, 14, 'beginner', 'piste', 'junior', 76, 86, 65],
    ['child', 104, 17, 'beginner', 'piste', 'junior', 83, 93, 75],
    ['child', 116, 21, 'intermediate', 'piste', 'junior', 99, 109, 80],
    ['child', 128, 26, 'beginner', 'mixed', 'junior', 104, 114, 90],
    ['child', 140, 33, 'intermediate', 'mixed', 'junior', 121, 131, 100],
    ['child', 140, 33, 'advanced', 'piste', 'junior', 127, 137, 100],
    ['child', 158, 47, 'advanced', 'offPiste', 'junior', 144, 154, 110],
    ['adult', 150, 45, 'beginner', 'piste', 'beginner', 126, 132, 105],
    ['adult', 155, 90, 'advanced', 'offPiste', 'freeride', 154, 160, 110],
    ['adult', 160, 60, 'beginner', 'mixed', 'beginner', 142, 148, 110],
    ['adult', 160, 60, 'beginner', 'offPiste', 'beginner', 142, 148, 110],
    ['adult', 165, 55, 'intermediate', 'piste', 'piste', 145, 151, 115],
    ['adult', 168, 58, 'advanced', 'piste', 'piste', 153, 159, 120],
    ['adult', 170, 70, 'intermediate', 'mixed', 'allMountain', 157, 163, 120],
    ['adult', 170, 100, 'intermediate', 'mixed', 'allMountain', 163, 169, 120],
    ['adult', 174, 74, 'intermediate', 'offPiste', 'freeride', 171, 177, 120],
    ['adult', 178, 68, 'advanced', 'mixed', 'allMountain', 168, 174, 125],
    ['adult', 180, 80, 'beginner', 'piste', 'beginner', 157, 163, 125],
    ['adult', 180, 80, 'advanced', 'offPiste', 'freeride', 179, 185, 125],
    ['adult', 190, 85, 'intermediate', 'piste', 'piste', 171, 177, 135],
    ['adult', 198, 88, 'beginner', 'piste', 'beginner', 173, 179, 140],
    ['adult', 205, 120, 'advanced', 'offPiste', 'freeride', 184, 190, 145],
  ] as const)(
    '%s, %d cm, %d kg, %s, %s: %s skis of %d to %d cm and %d cm poles',
    (ageGroup, heightCm, weightKg, level, terrain, type, min, max, poleLengthCm) => {
      expect(getAdvice({ ageGroup, heightCm, weightKg, level, terrain })).toMatchObject({
        board: { type, length: { rangeCm: { min, max } } },
        poleLengthCm,
      });
    },
  );

  it('reports the terms of an adult length', () => {
    const { board } = getAdvice({ heightCm: 170, weightKg: 80, level: 'beginner' });

    expect(board.length.basis).toEqual({
      type: 'height',
      levelOffsetCm: -15,
      terrainOffsetCm: -5,
      weightOffsetCm: 2,
    });
  });

  it('reports a capped length as the limit', () => {
    const { board } = getAdvice({ heightCm: 205, weightKg: 120, level: 'advanced' });

    expect(board.length).toMatchObject({ idealCm: 190, basis: { type: 'limit' } });
  });
});

describe('snowboards', () => {
  it.each([
    ['adult', 165, 50, 'intermediate', 144],
    ['adult', 175, 70, 'intermediate', 154],
    ['adult', 175, 70, 'beginner', 151],
    ['adult', 178, 80, 'advanced', 158],
    ['adult', 180, 90, 'advanced', 162],
    ['adult', 200, 140, 'advanced', 168],
    ['adult', 155, 90, 'advanced', 155],
    ['child', 95, 14, 'beginner', 81],
    ['child', 130, 27, 'intermediate', 111],
    ['child', 160, 36, 'intermediate', 135],
  ] as const)('%s, %d cm, %d kg, %s: %d cm', (ageGroup, heightCm, weightKg, level, expectedCm) => {
    const { board } = getAdvice({ discipline: 'snowboard', ageGroup, heightCm, weightKg, level });

    expect(board.length.idealCm).toBe(expectedCm);
  });

  it.each([
    [28.5, false],
    [29, true],
  ])('for a %d cm foot isWide is %s', (lengthCm, expected) => {
    const { board } = getAdvice({
      discipline: 'snowboard',
      footSize: { type: 'length', lengthCm },
    });

    expect(board.isWide).toBe(expected);
  });
});

describe('snowfall', () => {
  it.each([
    ['advanced', 'piste', 19, 70, false],
    ['advanced', 'piste', 20, 82, true],
    ['advanced', 'mixed', 20, 88, true],
    ['advanced', 'offPiste', 20, 105, true],
    ['intermediate', 'mixed', 60, 80, false],
    ['beginner', 'piste', 60, 68, false],
  ] as const)(
    '%s on %s with %d cm: a waist from %d mm',
    (level, terrain, snowfallCm, min, isWidenedForSnow) => {
      expect(getAdvice({ level, terrain }, { snowfallCm }).board).toMatchObject({
        waistMm: { min },
        isWidenedForSnow,
      });
    },
  );

  it('does not widen junior skis', () => {
    const { board } = getAdvice({ ageGroup: 'child', level: 'advanced' }, { snowfallCm: 40 });

    expect(board.isWidenedForSnow).toBe(false);
  });
});

describe('boots', () => {
  it.each([
    [26.2, 26],
    [26.3, 26.5],
    [26.8, 27],
  ])('rounds a %d cm foot to mondopoint %d', (lengthCm, mondopoint) => {
    expect(getAdvice({ footSize: { type: 'length', lengthCm } }).boots).toMatchObject({
      mondopoint,
      isEstimate: false,
    });
  });

  it.each([
    ['eu', 26, 100, 16],
    ['eu', 40, 170, 25.5],
    ['eu', 43, 180, 27.5],
    ['uk', 8, 178, 26.5],
    ['us', 9, 178, 26.5],
    ['usWomen', 7, 165, 24],
    ['us', 9, 100, 15.5],
    ['us', 3, 140, 21.5],
  ] as const)('estimates %s %d at %d cm as mondopoint %d', (system, size, heightCm, mondopoint) => {
    const { boots } = getAdvice({ heightCm, footSize: { type: 'shoe', system, size } });

    expect(boots).toMatchObject({ mondopoint, isEstimate: true });
  });

  it('gives no mondopoint without a foot size', () => {
    expect(getAdvice({ footSize: null }).boots.mondopoint).toBeNull();
  });

  it.each([
    ['ski', 'child', 'beginner', 18, 20, 40],
    ['ski', 'child', 'advanced', 45, 70, 90],
    ['ski', 'adult', 'beginner', 52, 50, 70],
    ['ski', 'adult', 'intermediate', 75, 80, 100],
    ['ski', 'adult', 'advanced', 95, 110, 130],
    ['snowboard', 'adult', 'beginner', 52, 1, 3],
    ['snowboard', 'adult', 'advanced', 95, 7, 9],
  ] as const)(
    '%s, %s, %s, %d kg: flex %d to %d',
    (discipline, ageGroup, level, weightKg, min, max) => {
      expect(getAdvice({ discipline, ageGroup, level, weightKg }).boots.flex).toEqual({ min, max });
    },
  );
});

describe('the package', () => {
  it.each<[string, Partial<SkierProfile>, string[]]>([
    ['includes a helmet', {}, ['pisteSkis', 'skiBoots', 'poles', 'helmet']],
    ['omits owned items', { ownedItems: ['boots', 'helmet'] }, ['pisteSkis', 'poles']],
    [
      'has no poles for a snowboarder',
      { discipline: 'snowboard' },
      ['snowboard', 'snowboardBoots', 'helmet'],
    ],
    [
      'includes the avalanche kit off piste',
      { terrain: 'offPiste' },
      ['freerideSkis', 'skiBoots', 'poles', 'helmet', 'avalancheKit'],
    ],
  ])('%s', (_title, profile, expectedEquipment) => {
    expect(getAdvice(profile).rentalPackage.equipment).toEqual(expectedEquipment);
  });

  it.each([
    ['beginner', 'premium', 'standard'],
    ['intermediate', 'economy', 'basic'],
    ['advanced', 'economy', 'standard'],
    ['advanced', 'premium', 'premium'],
  ] as const)('for a %s on a %s budget is %s', (level, budget, expectedTier) => {
    expect(getAdvice({ level }, { budget }).rentalPackage.tier).toBe(expectedTier);
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 1, numRuns: 2000 };
  const profiles = fc.record({
    discipline: fc.constantFrom(...disciplineSchema.options),
    ageGroup: fc.constantFrom(...ageGroupSchema.options),
    level: fc.constantFrom(...skillLevelSchema.options),
    terrain: fc.constantFrom(...terrainSchema.options),
    heightCm: fc.double({ min: 80, max: 225, noNaN: true }),
    weightKg: fc.double({ min: 10, max: 200, noNaN: true }),
  });

  it.each(['heightCm', 'weightKg'] as const)('a greater %s never shortens the board', (field) => {
    const increments = fc.double({ min: 0, max: 20, noNaN: true });
    fc.assert(
      fc.property(profiles, increments, (profile, increment) => {
        const before = getAdvice(profile).board.length;
        const after = getAdvice({ ...profile, [field]: profile[field] + increment }).board.length;

        expect(after.idealCm).toBeGreaterThanOrEqual(before.idealCm);
        expect(after.rangeCm.min).toBeGreaterThanOrEqual(before.rangeCm.min);
      }),
      OPTIONS,
    );
  });

  it('no length exceeds the height by more than 5 cm, or 190 cm', () => {
    fc.assert(
      fc.property(profiles, (profile) => {
        const { rangeCm } = getAdvice(profile).board.length;

        expect(rangeCm.max).toBeLessThanOrEqual(Math.min(profile.heightCm + 5, 190));
      }),
      OPTIONS,
    );
  });
});
