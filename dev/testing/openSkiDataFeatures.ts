type Coordinates = number[][];
type Properties = Record<string, unknown>;

export function createSkiAreaReferences(...ids: string[]): object[] {
  return ids.map((id) => ({ type: 'Feature', properties: { id } }));
}

/** A straight line due south, from `fromStep` to `toStep`. A step is 111 m long and 25 m down. */
export function createDescent(fromStep: number, toStep: number, lon = 11): Coordinates {
  return [fromStep, toStep].map((step) => [lon, 46.5 - step / 1000, 2000 - step * 25]);
}

export function createSkiAreaFeature(properties: Properties = {}): object {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [11, 46.5] },
    properties: {
      id: 'monte-prova',
      name: 'Monte Prova, Probeberg',
      status: 'operating',
      activities: ['downhill'],
      places: [
        { iso3166_1Alpha2: 'IT', localized: { en: { region: 'Trentino', locality: null } } },
      ],
      ...properties,
    },
  };
}

export function createLiftFeature(
  properties: Properties = {},
  coordinates = createDescent(10, 0),
): object {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: {
      id: 'lift-1',
      name: 'Cima',
      liftType: 'chair_lift',
      status: 'operating',
      skiAreas: createSkiAreaReferences('monte-prova'),
      ...properties,
    },
  };
}

export function createRunFeature(
  properties: Properties = {},
  coordinates = createDescent(0, 10),
): object {
  return {
    type: 'Feature',
    geometry: { type: 'LineString', coordinates },
    properties: {
      id: 'run-1',
      name: 'Larici',
      ref: null,
      uses: ['downhill'],
      difficulty: 'intermediate',
      status: 'operating',
      skiAreas: createSkiAreaReferences('monte-prova'),
      ...properties,
    },
  };
}
