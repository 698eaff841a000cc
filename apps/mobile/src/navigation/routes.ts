import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Achievement } from '@traccia/domain/journal';
import type { RankingScope } from '@traccia/domain/trophy';
import type { ShopFilters } from '@traccia/domain/rentals';
import type { Resort } from '@traccia/domain/resorts';

export const RESORT_TABS = ['map', 'weather', 'snow', 'cameras', 'safety', 'rentals'] as const;
export type ResortTab = (typeof RESORT_TABS)[number];

/** What the rental screens need of a resort. */
export type RentalResort = Pick<Resort, 'id' | 'name' | 'lat' | 'lon' | 'timeZone'>;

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
  Profile: undefined;

  ResortDetail: { resortId: string; tab?: ResortTab };

  /** Without `profileId`, the form creates a profile. */
  RentalProfile: { resort: RentalResort; profileId?: string };
  RentalAdvice: { resort: RentalResort; profileId: string };
  RentalCounter: { resort: RentalResort; profileId: string };
  RentalMap: { resort: RentalResort; filters: ShopFilters };

  Camera: undefined;
  SessionSummary: undefined;
  TrimSession: undefined;

  DayDetail: { localDate: string };
  /** Without `runStartT`, the whole day plays. */
  Replay: { localDate: string; runStartT?: number };
  ImportGpx: undefined;
  Trends: undefined;
  Share: Achievement;

  AddFriend: undefined;
  FriendsMap: { friendId?: string } | undefined;
  Challenge: { challengeId: string };
  /** `sessionId` selects the day that contains that saved session. */
  NewChallenge: { friendId?: string; sessionId?: string } | undefined;

  Ranking: { seasonId: string; scope: RankingScope };
  PinHistory: { seasonId: string };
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
