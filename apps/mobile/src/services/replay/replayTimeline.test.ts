import {
  analyzePoints,
  changePoints,
  getPosition,
  START_T,
  startRoute,
} from '@traccia/dev/testing/tracks';
import { calculateDistanceM } from '@traccia/domain/geo';
import { createReplayTimeline, getReplayFrame, sampleSpeeds } from './replayTimeline';

/** 100 s. */
const DESCENT = { gainM: -300, speedMs: 10 };
/** 250 s. */
const RIDE = { gainM: 300, speedMs: 4 };

describe('createReplayTimeline', () => {
  it('skips idle segments', () => {
    const day = analyzePoints(
      startRoute().moveBy(0, 1000, RIDE).wait(1800).moveBy(1000, 0, DESCENT).points,
    );

    expect(createReplayTimeline([day])?.durationMs).toBeCloseTo(350_000, -4);
  });

  it('skips a stop on the slope', () => {
    const day = analyzePoints(
      startRoute().moveBy(0, 1000, DESCENT).wait(900).moveBy(0, 1000, DESCENT).points,
    );

    expect(createReplayTimeline([day])?.durationMs).toBeCloseTo(200_000, -4);
  });

  it('skips a drive', () => {
    const day = analyzePoints(
      startRoute().moveBy(0, 1000, DESCENT).wait(300).moveBy(5000, 0, { speedMs: 20 }).points,
    );

    expect(createReplayTimeline([day])?.durationMs).toBeCloseTo(100_000, -4);
  });

  it('plays a ride without points in one minute', () => {
    const day = analyzePoints(
      changePoints(startRoute().moveBy(0, 1000, RIDE).points, [1, 249], () => null),
    );

    expect(createReplayTimeline([day])?.durationMs).toBe(60_000);
  });

  it('holds one run when given its start', () => {
    const day = analyzePoints(
      startRoute().moveBy(0, 1000, RIDE).wait(60).moveBy(1000, 0, DESCENT).points,
    );
    const run = day.segments.find(({ type }) => type === 'run')!;

    const timeline = createReplayTimeline([day], run.startT);

    expect(new Set(timeline?.keyframes.map(({ segment }) => segment))).toEqual(new Set([run]));
  });

  it('is null for a day without movement', () => {
    expect(createReplayTimeline([analyzePoints(startRoute().wait(600).points)])).toBeNull();
  });
});

describe('a timeline of one run', () => {
  const { points } = startRoute().moveBy(0, 1000, DESCENT);
  const timeline = createReplayTimeline([
    analyzePoints(changePoints(points, [31, 33], () => ({ speedMs: 15 }))),
  ])!;

  it('interpolates between two points', () => {
    const frame = getReplayFrame(timeline, 50_500);

    expect(frame).toMatchObject({
      t: START_T + 50_500,
      altM: expect.closeTo(1348.5),
      speedKmh: 36,
    });
    expect(calculateDistanceM(frame, getPosition(0, 505))).toBeLessThan(0.5);
  });

  it.each([0, 100_000])('has a frame at its end %i', (positionMs) => {
    expect(getReplayFrame(timeline, positionMs).t).toBe(START_T + positionMs);
  });

  it('keeps a short peak among few speed samples', () => {
    expect(sampleSpeeds(timeline, 5)).toEqual([36, 54, 36, 36, 36]);
  });
});
