import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { offsetPoint } from '@traccia/domain/geo';
import { calculateMapBounds } from './calculateMapBounds';

const trailMap = getSampleTrailMap('zoncolan');

describe('calculateMapBounds', () => {
  it('leaves a slope 20 km away out of the core', () => {
    const [slope] = trailMap.slopes;
    const distantSlope = {
      ...slope,
      geometry: slope.geometry.map((point) => offsetPoint(point, 20_000, 0)),
    };

    const bounds = calculateMapBounds({ ...trailMap, slopes: [...trailMap.slopes, distantSlope] });

    expect(bounds.core).toEqual(calculateMapBounds(trailMap).core);
  });

  it('uses the whole map as the core when there are no slopes', () => {
    const { core, whole } = calculateMapBounds({ ...trailMap, slopes: [] });

    expect(core).toEqual(whole);
  });

  it('returns null for an empty map', () => {
    expect(calculateMapBounds({ ...trailMap, lifts: [], slopes: [] })).toBeNull();
  });
});
