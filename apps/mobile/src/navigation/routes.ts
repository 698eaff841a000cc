import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Achievement } from '@traccia/domain/journal';

export const RESORT_TABS = ['map', 'weather', 'snow', 'cameras', 'safety', 'rentals'] as const;
export type ResortTab = (typeof RESORT_TABS)[number];

export type TabParamList = {
  Resorts: undefined;
  Track: undefined;
  Journal: undefined;
  Friends: { section?: 'friends' | 'challenges' } | undefined;
  Trophy: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  Settings: undefined;

  ResortDetail: { resortId: string; tab?: ResortTab };

  DayDetail: { localDate: string };
  Trends: undefined;
  Share: Achievement;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
