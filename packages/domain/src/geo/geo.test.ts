import {
  calculateBounds,
  calculateDistanceM,
  calculateDistanceToLineM,
  calculateLineLengthM,
  fitLinesToBox,
  getPointAlongLine,
  offsetPoint,
  simplifyLine,
} from '.';

const ORIGIN = { lat: 46.5, lon: 11.8 };
const CORNER = offsetPoint(ORIGIN, 0, 300);
const LINE = [ORIGIN, CORNER, offsetPoint(CORNER, 400, 0)];

describe('geo', () => {
  it('measures a minute of latitude at 45° as one nautical mile', () => {
    expect(calculateDistanceM({ lat: 45, lon: 7 }, { lat: 45 + 1 / 60, lon: 7 })).toBeCloseTo(
      1852,
      0,
    );
  });

  it('measures the length of a line', () => {
    expect(calculateLineLengthM(LINE)).toBeCloseTo(700, 0);
  });

  it('finds a point past the corner of a line', () => {
    expect(calculateDistanceM(getPointAlongLine(LINE, 400), CORNER)).toBeCloseTo(100, 0);
  });

  it('measures the distance to the middle of an edge', () => {
    expect(calculateDistanceToLineM(offsetPoint(ORIGIN, -40, 150), LINE)).toBeCloseTo(40, 0);
  });

  it('simplifies a line to its corners', () => {
    expect(simplifyLine([ORIGIN, offsetPoint(ORIGIN, 1, 150), ...LINE.slice(1)], 2)).toEqual(LINE);
  });

  it('bounds points', () => {
    const points = [
      { lat: 1, lon: 4 },
      { lat: 2, lon: 3 },
    ];

    expect(calculateBounds(points)).toEqual({ minLat: 1, minLon: 3, maxLat: 2, maxLon: 4 });
  });

  it('has no bounds without points', () => {
    expect(calculateBounds([])).toBeNull();
  });
});

describe('fitLinesToBox', () => {
  it('puts north at the top and centres the shorter axis', () => {
    const [line] = fitLinesToBox([[CORNER, ORIGIN]], 100, 50);
    expect(line).toEqual([
      { x: 50, y: expect.closeTo(0) },
      { x: 50, y: expect.closeTo(50) },
    ]);
  });

  it('centres a single point', () => {
    expect(fitLinesToBox([[ORIGIN]], 100, 50)).toEqual([[{ x: 50, y: 25 }]]);
  });
});
