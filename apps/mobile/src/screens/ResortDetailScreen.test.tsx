import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getSampleTrailMap } from '@traccia/dev/sampleData/resorts';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import {
  createBulletin,
  createResort,
  createWeather,
  START_TIME,
} from '@traccia/dev/testing/mobile/resortContent';
import { MINUTE_MS } from '@traccia/domain/time';

const WEATHER_ROUTE = 'GET /resorts/kronplatz/weather?point=summit';

async function renderTab(tab, bodyByContent, resortOverrides) {
  const app = await createTestApp();
  app.api.respond('GET /resorts', [createResort('kronplatz', resortOverrides)]);
  for (const [content, body] of Object.entries(bodyByContent)) {
    app.api.respond(`GET /resorts/kronplatz/${content}`, body);
  }
  await renderApp(app, `resorts/kronplatz/${tab}`);
  return app;
}

/** Shows −6° once, then relaunches on Weather after `delayMs` with `responder` as the API. */
async function reopenWeather(delayMs, responder) {
  const { platform } = await renderTab('weather', { weather: createWeather(-6) });
  await screen.findByText('−6°');
  await waitFor(() =>
    expect([...platform.keyValueStorage.items.keys()].join()).toContain('weather'),
  );
  screen.unmount();
  platform.clock.advance(delayMs);

  const app = await createTestApp({ platform });
  app.api.respondWith(WEATHER_ROUTE, responder);
  await renderApp(app, 'resorts/kronplatz/weather');
  return app;
}

it('says so when the resort id is unknown', async () => {
  const app = await createTestApp();
  app.api.respond('GET /resorts', [createResort('kronplatz')]);

  await renderApp(app, 'resorts/unknown');

  expect(await screen.findByText('Resort not found')).toBeOnTheScreen();
});

describe('Map', () => {
  const trailMap = { ...getSampleTrailMap('kronplatz'), statusUpdatedAt: START_TIME };
  const slope = {
    ...trailMap.slopes[0],
    name: 'Sylvester',
    difficulty: 'black',
    lengthM: 4900,
    open: false,
  };

  it('shows the name, difficulty, length and status of a tapped slope', async () => {
    await renderTab('map', { 'trail-map': { ...trailMap, slopes: [slope] } });

    fireEvent.press(await screen.findByTestId(`slope-${slope.id}`));

    for (const text of ['Sylvester Black', '4.9 km', 'Closed']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shows no lift as open when the status is two days old', async () => {
    await renderTab('map', {
      'trail-map': { ...trailMap, statusUpdatedAt: '2026-01-15T08:00:00.000Z' },
    });

    expect(await screen.findByLabelText('Kronplatz 2000, Unknown')).toBeOnTheScreen();
  });

  it('credits the source of the trail data', async () => {
    await renderTab('map', {
      'trail-map': { ...trailMap, attribution: '© OpenStreetMap contributors' },
    });

    expect(await screen.findByText('Trail data © OpenStreetMap contributors')).toBeOnTheScreen();
  });
});

describe('Weather', () => {
  it('switches to the forecast at the base', async () => {
    await renderTab('weather', {
      'weather?point=summit': createWeather(-6),
      'weather?point=base': createWeather(2),
    });

    fireEvent.press(await screen.findByRole('radio', { name: 'Base · 900 m' }));

    expect(await screen.findByText('2°')).toBeOnTheScreen();
  });

  it("shows hours in the resort's time zone", async () => {
    const hourly = [{ startsAt: '2026-01-17T10:00:00Z', condition: 'snow', temperatureC: -3 }];

    await renderTab(
      'weather',
      { weather: createWeather(-6, { hourly }) },
      { timeZone: 'Asia/Tokyo' },
    );

    expect(await screen.findByText('19:00')).toBeOnTheScreen();
  });

  it('does not request a forecast that is under an hour old', async () => {
    const { api } = await reopenWeather(59 * MINUTE_MS, () => new Response(null, { status: 500 }));
    await screen.findByText('Forecast from 09:00');

    expect(api.getRequests(WEATHER_ROUTE)).toEqual([]);
  });

  it('refreshes a forecast that is over an hour old', async () => {
    await reopenWeather(61 * MINUTE_MS, () => new Response(JSON.stringify(createWeather(-1))));

    expect(await screen.findByText('−1°')).toBeOnTheScreen();
  });

  it('shows the cached forecast while the API has not answered', async () => {
    await reopenWeather(61 * MINUTE_MS, () => new Promise(() => undefined));

    expect(await screen.findByText('−6°')).toBeOnTheScreen();
  });

  it.each([
    ['a server error', () => new Response(null, { status: 500 })],
    ['an unexpected response', () => new Response('<html>')],
  ])('shows the time of the cached forecast after %s', async (_description, responder) => {
    await reopenWeather(61 * MINUTE_MS, responder);

    expect(await screen.findByText('Could not refresh · forecast from 09:00')).toBeOnTheScreen();
  });
});

describe('Snow', () => {
  const report = {
    baseCm: 40,
    summitCm: 120,
    fresh24hCm: 30,
    forecast: [],
    reportedAt: START_TIME,
  };

  it('totals the forecast from today on', async () => {
    const forecast = [
      { date: '2026-01-16', snowCm: 50 },
      { date: '2026-01-17', snowCm: 4 },
      { date: '2026-01-18', snowCm: 10 },
    ];

    await renderTab('snow', { snow: { ...report, forecast } });

    expect(await screen.findByText('14 cm over the next 2 days')).toBeOnTheScreen();
  });

  it('labels a report that is two days old', async () => {
    await renderTab('snow', { snow: { ...report, reportedAt: '2026-01-15T06:00:00Z' } });

    expect(
      await screen.findByText('This report is out of date. It is from Thu 07:00.'),
    ).toBeOnTheScreen();
  });
});

describe('Cameras', () => {
  it.each([
    ['2026-01-17T06:00:00.000Z', false],
    ['2026-01-17T05:59:00.000Z', true],
  ])('at 08:00Z, a capture from %s has the stale label: %s', async (capturedAt, isStale) => {
    const camera = {
      id: 'top',
      resortId: 'kronplatz',
      name: 'Top',
      altitudeM: null,
      imageUrl: 'http://api.test/top.jpg',
      capturedAt,
    };
    await renderTab('cameras', { cameras: [camera] });

    await screen.findByText('Top');

    expect(screen.queryByText('Stale') !== null).toBe(isStale);
  });
});

describe('Safety', () => {
  it('shows the level of a valid bulletin', async () => {
    await renderTab('safety', { bulletins: [createBulletin({ dangerLevel: 4 })] });

    expect(await screen.findByLabelText('Level 4 of 5')).toBeOnTheScreen();
  });

  it('does not present an expired level as the current one', async () => {
    await renderTab('safety', {
      bulletins: [createBulletin({ dangerLevel: 1, validUntil: '2026-01-17T07:00:00.000Z' })],
    });

    await screen.findByText('Bulletin expired');

    expect(screen.queryByLabelText('Level 1 of 5')).toBeNull();
  });

  it('says so when there is no bulletin', async () => {
    await renderTab('safety', { bulletins: [] });

    expect(await screen.findByText('No bulletin')).toBeOnTheScreen();
  });

  it('offers the emergency sheet when the bulletin fails to load', async () => {
    await renderTab('safety', {});

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByText('Emergency · 112')).toBeOnTheScreen();
  });
});
