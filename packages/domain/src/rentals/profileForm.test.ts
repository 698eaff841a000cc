import { createTestProfile } from '@traccia/dev/testing/rentals';
import type { UnitSystem } from './measurements';
import {
  convertToProfileFormValues,
  createEmptyProfileFormValues,
  createProfileFormSchema,
  type ProfileFormValues,
} from './profileForm';

function parseForm(units: UnitSystem, values: Partial<ProfileFormValues>) {
  return createProfileFormSchema(units).safeParse({
    ...createEmptyProfileFormValues(units),
    height: '178 cm',
    weight: '75 kg',
    ...values,
  });
}

function listErrors(units: UnitSystem, values: Partial<ProfileFormValues>) {
  return parseForm(units, values).error?.issues.map(({ path, message }) => [path[0], message]);
}

describe('createProfileFormSchema', () => {
  it.each([
    ['metric', '178', 178],
    ['metric', ' 178,5 ', 178.5],
    ['metric', '1,78', 178],
    ['metric', '1.78 m', 178],
    ['metric', `5'10"`, 177.8],
    ['imperial', '5’ 10”', 177.8],
    ['imperial', '5 ft 10 in', 177.8],
    ['imperial', '5 10½', 179.1],
    ['imperial', '6', 182.9],
    ['imperial', '70', 177.8],
    ['imperial', '178cm', 178],
  ] as const)('reads the %s height %j as %d cm', (units, height, expectedCm) => {
    expect(parseForm(units, { height }).data?.heightCm).toBe(expectedCm);
  });

  it('joins the feet and inches fields', () => {
    expect(parseForm('imperial', { height: '5', heightInches: '9,5' }).data?.heightCm).toBe(176.5);
  });

  it.each([
    ['metric', '72,5', 72.5],
    ['metric', '165 lbs', 74.8],
    ['imperial', '165', 74.8],
    ['imperial', '75 KG', 75],
  ] as const)('reads the %s weight %j as %d kg', (units, weight, expectedKg) => {
    expect(parseForm(units, { weight }).data?.weightKg).toBe(expectedKg);
  });

  it.each([
    ['metric', 'eu', '42,5', { type: 'shoe', system: 'eu', size: 42.5 }],
    ['metric', 'length', '26,5', { type: 'length', lengthCm: 26.5 }],
    ['imperial', 'length', '10', { type: 'length', lengthCm: 25.4 }],
    ['metric', 'eu', '', null],
  ] as const)('reads the %s %s foot size %j', (units, footSizeUnit, footSize, expected) => {
    expect(parseForm(units, { footSize, footSizeUnit }).data?.footSize).toEqual(expected);
  });

  it.each<[UnitSystem, Partial<ProfileFormValues>, string, string]>([
    ['metric', { height: '' }, 'height', 'required'],
    ['metric', { height: 'tall' }, 'height', 'unreadable'],
    ['metric', { height: '-178' }, 'height', 'unreadable'],
    ['metric', { height: '278' }, 'height', 'outOfRange'],
    ['metric', { height: '110' }, 'height', 'outOfRange'],
    ['imperial', { height: '5.10' }, 'height', 'unreadable'],
    ['imperial', { height: '5', heightInches: '14' }, 'height', 'unreadable'],
    ['metric', { weight: '0' }, 'weight', 'outOfRange'],
    ['metric', { weight: '75 cm' }, 'weight', 'unreadable'],
    ['metric', { ageGroup: 'child', height: '110', weight: '90' }, 'weight', 'mismatch'],
    ['metric', { footSize: '9' }, 'footSize', 'outOfRange'],
    ['metric', { footSize: '27' }, 'footSize', 'mismatch'],
    ['metric', { footSize: '42', footSizeUnit: 'length' }, 'footSize', 'outOfRange'],
  ])('rejects the %s values %j at %s as %s', (units, values, field, code) => {
    expect(listErrors(units, values)).toEqual([[field, code]]);
  });

  it('reports every wrong field at once', () => {
    expect(listErrors('metric', { height: '', weight: 'x', footSize: '99' })).toEqual([
      ['height', 'required'],
      ['weight', 'unreadable'],
      ['footSize', 'outOfRange'],
    ]);
  });
});

describe('convertToProfileFormValues', () => {
  it('returns values that parse to the same metric profile', () => {
    const profile = createTestProfile({ heightCm: 178.5, weightKg: 72.5 });

    const values = convertToProfileFormValues(profile, 'metric', ',');

    expect({ id: profile.id, ...parseForm('metric', values).data }).toEqual(profile);
  });

  it('carries 12 inches into the feet', () => {
    const profile = createTestProfile({ heightCm: 182.7, weightKg: 75 });

    expect(convertToProfileFormValues(profile, 'imperial', '.')).toMatchObject({
      height: '6',
      heightInches: '0',
      weight: '165',
    });
  });
});
