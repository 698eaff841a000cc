import { createTrailThumbnail } from './thumbnail';

describe('createTrailThumbnail', () => {
  it('fits a simplified slope into the padded square with north at the top', () => {
    const geometry = [46.02, 46.01, 46].map((lat) => ({ lat, lon: 11 }));

    const thumbnail = createTrailThumbnail([{ difficulty: 'red', lengthM: 2200, geometry }]);

    expect(thumbnail).toEqual([{ difficulty: 'red', path: 'M50 10 50 90' }]);
  });

  it('is empty without slopes', () => {
    expect(createTrailThumbnail([])).toEqual([]);
  });
});
