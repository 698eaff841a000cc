import { getSampleTrailMap, SAMPLE_RESORTS } from '.';

describe.each(SAMPLE_RESORTS.map(({ id }) => id))('the trail map of %s', (resortId) => {
  const { lifts, slopes } = getSampleTrailMap(resortId);

  it("starts every slope at a lift's top", () => {
    const starts = slopes.map(({ geometry }) => geometry[0]);

    expect(lifts.map(({ topGeo }) => topGeo)).toEqual(expect.arrayContaining(starts));
  });

  it("ends every slope at a lift's bottom", () => {
    const ends = slopes.map(({ geometry }) => geometry.at(-1));

    expect(lifts.map(({ bottomGeo }) => bottomGeo)).toEqual(expect.arrayContaining(ends));
  });

  it("has a slope from every lift's top", () => {
    const tops = lifts.map(({ topGeo }) => topGeo);

    expect(slopes.map(({ geometry }) => geometry[0])).toEqual(expect.arrayContaining(tops));
  });

  it('has no lift or slope with 100 m of vertical or less', () => {
    const features = [...lifts, ...slopes];

    expect(features.filter(({ topAltM, bottomAltM }) => topAltM! - bottomAltM! <= 100)).toEqual([]);
  });
});
