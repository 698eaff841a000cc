import { waitFor } from '@testing-library/react-native';
import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { createResort } from '@traccia/dev/testing/mobile/resortContent';

const zoncolan = getSampleTrailMap('zoncolan');
const position = zoncolan.lifts[0].bottomGeo;

async function createOnlineApp() {
  const app = await createTestApp();
  app.api.respond('GET /resorts', [createResort('livigno'), createResort('zoncolan')]);
  app.api.respond('GET /resorts/zoncolan/trail-map', zoncolan);
  app.api.respond('GET /resorts/livigno/trail-map', getSampleTrailMap('livigno'));
  return app;
}

describe('TrailMapCache', () => {
  it('loads only the trail maps near a position', async () => {
    const { services } = await createOnlineApp();

    expect(await services.trailMapCache.loadNear(position)).toEqual([zoncolan]);
  });

  it('has the same maps after a relaunch without a network', async () => {
    const { services, platform } = await createOnlineApp();
    await services.trailMapCache.loadNear(position);
    await waitFor(() =>
      expect([...platform.keyValueStorage.items.keys()].join()).toContain('trail-map'),
    );

    const offlineApp = await createTestApp({ platform });

    expect(await offlineApp.services.trailMapCache.loadNear(position)).toEqual([zoncolan]);
  });

  it('resolves no maps without a network or a cache', async () => {
    const { services } = await createTestApp();

    expect(await services.trailMapCache.loadNear(position)).toEqual([]);
  });
});
