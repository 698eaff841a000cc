import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

export const LINK_PREFIX = 'traccia://';

/** The links that a notification can open. */
export const linkConfig: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Resorts: 'resorts',
        Track: 'track',
        Journal: 'journal',
        Friends: 'friends',
        Trophy: 'trophy',
      },
    },
    ResortDetail: 'resorts/:resortId/:tab?',
    DayDetail: 'days/:localDate',
    Replay: { path: 'days/:localDate/replay', parse: { runStartT: Number } },
    ImportGpx: 'import',
    Trends: 'trends',
    Challenge: 'challenges/:challengeId',
    Settings: 'settings',
  },
};
