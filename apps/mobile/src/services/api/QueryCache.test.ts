import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { HOUR_MS } from '@traccia/domain/time';
import { z } from 'zod';

it('refreshes a copy whose time of receipt lies in the future', async () => {
  const { services, platform, api } = await createTestApp();
  const { queryCache } = services;
  const options = queryCache.getQueryOptions({ path: '/count', schema: z.number() });
  api.respond('GET /count', 1);
  await queryCache.client.fetchQuery(options);
  api.respond('GET /count', 2);

  platform.clock.advance(-HOUR_MS);

  expect((await queryCache.client.fetchQuery(options)).value).toBe(2);
});
