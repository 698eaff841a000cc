import type { Run, SlopeTime } from '../tracking';
import { findBestResult, getChallengeState, isBetterValue, listResults } from './challengeRules';
import { challengeRequestSchema } from './challengeSchemas';

const MAX_SPEED = { metric: 'maxSpeed', slopeId: null } as const;

function createRun(overrides: Partial<Run>): Run {
  return {
    type: 'run',
    startT: 1000,
    endT: 2000,
    distanceM: 1500,
    verticalM: 300,
    maxSpeedKmh: 50,
    avgSpeedKmh: 30,
    slopeId: null,
    slopeName: null,
    difficulty: null,
    slopeTimes: [],
    ...overrides,
  };
}

function createSlopeTime(slopeId: string, durationS: number, startT = 1000): SlopeTime {
  return { slopeId, slopeName: slopeId, durationS, startT, endT: startT + durationS * 1000 };
}

describe('isBetterValue', () => {
  it.each([
    ['maxSpeed', 62.1, 62, true],
    ['maxSpeed', 62, 62, false],
    ['maxSpeed', 61.9, 62, false],
    ['slopeTime', 119.9, 120, true],
    ['slopeTime', 120, 120, false],
    ['slopeTime', 120.1, 120, false],
  ] as const)('%s: %d against %d is %s', (metric, value, other, expected) => {
    expect(isBetterValue(metric, value, other)).toBe(expected);
  });
});

describe('listResults', () => {
  it('rounds a value to one decimal', () => {
    expect(listResults([createRun({ maxSpeedKmh: 62.04 })])).toMatchObject([{ value: 62 }]);
  });

  it('omits a run without a measured speed', () => {
    expect(listResults([createRun({ maxSpeedKmh: 0 })])).toEqual([]);
  });

  it('ignores segments that are not runs', () => {
    expect(listResults([{ type: 'vehicle', startT: 0, endT: 1, distanceM: 900 }])).toEqual([]);
  });
});

describe('findBestResult', () => {
  it('returns the highest maximum speed', () => {
    const runs = [55, 62, 48].map((maxSpeedKmh) => createRun({ maxSpeedKmh }));

    expect(findBestResult(runs, MAX_SPEED)?.value).toBe(62);
  });

  it('returns the shortest time on the requested slope', () => {
    const runs = [
      createRun({ slopeTimes: [createSlopeTime('upper', 130), createSlopeTime('lower', 40)] }),
      createRun({ slopeTimes: [createSlopeTime('upper', 121)] }),
    ];

    expect(findBestResult(runs, { metric: 'slopeTime', slopeId: 'upper' })?.value).toBe(121);
  });

  it('returns null for a slope that was not skied', () => {
    const runs = [createRun({ slopeTimes: [createSlopeTime('upper', 130)] })];

    expect(findBestResult(runs, { metric: 'slopeTime', slopeId: 'lower' })).toBeNull();
  });

  it('ignores a run that started before earliestT', () => {
    const runs = [
      createRun({ startT: 4999, maxSpeedKmh: 80 }),
      createRun({ startT: 5000, maxSpeedKmh: 60 }),
    ];

    expect(findBestResult(runs, MAX_SPEED, 5000)?.value).toBe(60);
  });
});

describe('getChallengeState', () => {
  it.each([
    ['recipient', false, 99, 'open'],
    ['sender', false, 99, 'open'],
    ['recipient', false, 100, 'expired'],
    ['sender', false, 100, 'expired'],
    ['recipient', true, 101, 'won'],
    ['sender', true, 101, 'lost'],
  ] as const)('%s, isBeaten %s, at %d of 100 is %s', (role, isBeaten, currentT, expected) => {
    expect(getChallengeState({ role, isBeaten, expiryT: 100 }, currentT)).toBe(expected);
  });
});

describe('challengeRequestSchema', () => {
  const id = '3f2b8c1e-5a47-4d09-9c3e-7b1a2d4e6f80';

  it.each([
    ['maxSpeed', null, true],
    ['maxSpeed', 'upper', false],
    ['slopeTime', 'upper', true],
    ['slopeTime', null, false],
  ])('metric %s with slopeId %s is valid: %s', (metric, slopeId, expected) => {
    const request = { friendId: id, sessionId: id, metric, slopeId };

    expect(challengeRequestSchema.safeParse(request).success).toBe(expected);
  });
});
