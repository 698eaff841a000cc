import type { Bulletin } from '@traccia/domain/conditions';

export type SampleBulletin = Pick<Bulletin, 'headline' | 'text' | 'ratings' | 'problems'> & {
  /** 0 for today's bulletin. Any other has expired. */
  ageDays: number;
};

const ALL_DAY = { period: 'allDay', lowerBound: null, upperBound: null } as const;

const LOW: SampleBulletin = {
  ageDays: 0,
  headline: 'Generally favourable conditions.',
  text: 'The snowpack is thin and well bonded. Small wind slabs remain in gullies just below the ridges, where the danger of falling is greater than that of burial.',
  ratings: [{ ...ALL_DAY, dangerLevel: 1 }],
  problems: [],
};

const MODERATE: SampleBulletin = {
  ageDays: 0,
  headline: 'Weak layers deep in the snowpack need caution on shady slopes.',
  text: 'A large additional load can release avalanches on very steep shady slopes above the tree line. They can reach medium size.\nSunny slopes below the tree line are mostly stable.',
  ratings: [
    { ...ALL_DAY, upperBound: 'treeline', dangerLevel: 1 },
    { ...ALL_DAY, lowerBound: 'treeline', dangerLevel: 2 },
  ],
  problems: [
    {
      ...ALL_DAY,
      type: 'persistentWeakLayers',
      lowerBound: 'treeline',
      aspects: ['NW', 'N', 'NE'],
    },
  ],
};

const CONSIDERABLE: SampleBulletin = {
  ageDays: 0,
  headline: 'Fresh wind slabs are the main danger.',
  text: 'A single skier can release fresh wind slabs on steep shady slopes above 2,200 m. They lie in gullies and behind ridges, and new snow makes them hard to recognise.\nLeaving the marked slopes calls for experience and a careful choice of route.',
  ratings: [
    { ...ALL_DAY, upperBound: 2200, dangerLevel: 2 },
    { ...ALL_DAY, lowerBound: 2200, dangerLevel: 3 },
  ],
  problems: [{ ...ALL_DAY, type: 'windSlab', lowerBound: 2200, aspects: ['NW', 'N', 'NE', 'E'] }],
};

const HIGH: SampleBulletin = {
  ageDays: 0,
  headline: 'Much new snow on a weak base. Natural avalanches are likely.',
  text: 'Up to 60 cm of snow has fallen in two days. Large avalanches can release by themselves above 2,400 m and run into flatter ground.\nStay on the open, marked slopes.',
  ratings: [
    { ...ALL_DAY, upperBound: 2400, dangerLevel: 3 },
    { ...ALL_DAY, lowerBound: 2400, dangerLevel: 4 },
  ],
  problems: [
    {
      ...ALL_DAY,
      type: 'newSnow',
      lowerBound: 2000,
      aspects: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
    },
    { ...ALL_DAY, type: 'persistentWeakLayers', lowerBound: 2400, aspects: ['W', 'NW', 'N', 'NE'] },
  ],
};

const BULLETINS_BY_REGION_ID: Record<string, SampleBulletin> = {
  'IT-23-AO-22': { ...CONSIDERABLE, ageDays: 3 },
  'IT-25-SO-03': HIGH,
  'IT-32-BZ-19': CONSIDERABLE,
  'IT-32-TN-16': CONSIDERABLE,
  'IT-36-UD-02': LOW,
};

export function getSampleBulletin(regionId: string): SampleBulletin {
  return BULLETINS_BY_REGION_ID[regionId] ?? MODERATE;
}
