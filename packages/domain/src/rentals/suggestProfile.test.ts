import type { Difficulty } from '../trailMaps';
import { suggestProfile } from './suggestProfile';

function createRuns(runCount: number, maxSpeedKmh: number, difficulty: Difficulty | null) {
  const run = { maxSpeedKmh, difficulty, slopeId: difficulty && 'slope-1' };
  return Array.from({ length: runCount }, () => run);
}

describe('suggestProfile', () => {
  it('suggests nothing from 14 runs', () => {
    expect(suggestProfile([{ resortId: 'bormio', runs: createRuns(14, 50, 'red') }])).toBeNull();
  });

  it.each([
    [25, 'red', 'beginner'],
    [35, 'blue', 'beginner'],
    [35, 'red', 'intermediate'],
    [65, 'blue', 'intermediate'],
    [65, 'red', 'advanced'],
    [48, 'black', 'advanced'],
  ] as const)('rates %d km/h on %s slopes as %s', (speedKmh, difficulty, expectedLevel) => {
    const sessions = [{ resortId: 'bormio', runs: createRuns(15, speedKmh, difficulty) }];

    expect(suggestProfile(sessions)?.level).toBe(expectedLevel);
  });

  it('ignores one very fast run', () => {
    const runs = [...createRuns(15, 30, 'blue'), ...createRuns(1, 120, 'blue')];

    expect(suggestProfile([{ resortId: 'bormio', runs }])?.level).toBe('beginner');
  });

  it.each([
    [2, 'piste'],
    [6, 'mixed'],
    [14, 'offPiste'],
  ])('with %d of 20 runs off the mapped slopes suggests %s', (unmatchedCount, expectedTerrain) => {
    const runs = [
      ...createRuns(unmatchedCount, 50, null),
      ...createRuns(20 - unmatchedCount, 50, 'red'),
    ];

    expect(suggestProfile([{ resortId: 'bormio', runs }])?.terrain).toBe(expectedTerrain);
  });

  it('suggests no terrain from runs outside any trail map', () => {
    expect(
      suggestProfile([{ resortId: null, runs: createRuns(20, 50, null) }])?.terrain,
    ).toBeNull();
  });
});
