import { analyzePoints, START_T, startRoute } from '../../testing/tracks';
import { calculateScores, countMatchedLifts, isWorseThan } from './scoring';

/** One ride of 250 s, then one run of 300 m. */
const analysis = analyzePoints(
  startRoute()
    .moveBy(0, 1000, { gainM: 300, speedMs: 4 })
    .moveBy(1000, 0, { gainM: -300, speedMs: 10 }).points,
);

describe('scoring', () => {
  it('averages errors over the references that have the figure', () => {
    const references = [{ liftCount: 1 }, { liftCount: 4 }, {}];

    const scores = calculateScores(
      references.map((reference) => ({ analysis, reference: { ...reference, segments: [] } })),
    );

    expect(scores).toMatchObject([{ name: 'Lift count, mean error', value: 1.5 }]);
  });

  it('matches one ride to one reference lift', () => {
    const segments = [
      { type: 'lift', startT: START_T, endT: START_T + 100_000 },
      { type: 'lift', startT: START_T + 100_000, endT: START_T + 250_000 },
    ];

    expect(countMatchedLifts({ analysis, reference: { segments } })).toEqual({
      matchedCount: 1,
      totalCount: 2,
    });
  });

  it.each([
    [false, true],
    [true, false],
  ])('with isHigherBetter %p, finds 2 worse than 1: %p', (isHigherBetter, expected) => {
    expect(isWorseThan({ name: 'Score', value: 2, target: 1, peer: null, isHigherBetter }, 1)).toBe(
      expected,
    );
  });
});
