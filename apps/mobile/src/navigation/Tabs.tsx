import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { useSocialPolling } from '../hooks/social/useSocialPolling';
import { FriendsScreen } from '../screens/FriendsScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { ResortListScreen } from '../screens/ResortListScreen';
import { TrackScreen } from '../screens/TrackScreen';
import { TrophyScreen } from '../screens/TrophyScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  const insets = useSafeAreaInsets();
  useSocialPolling();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        // The tab bar takes the bottom inset.
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </SafeAreaInsetsContext>
      )}
    >
      <Tab.Screen name="Resorts" component={ResortListScreen} />
      <Tab.Screen name="Track" component={TrackScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="Trophy" component={TrophyScreen} />
    </Tab.Navigator>
  );
}
