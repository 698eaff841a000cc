import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { useUser } from '../hooks/useUser';
import { CameraScreen } from '../screens/CameraScreen';
import { AddFriendScreen } from '../screens/AddFriendScreen';
import { ChallengeScreen } from '../screens/ChallengeScreen';
import { DayDetailScreen } from '../screens/DayDetailScreen';
import { FriendsMapScreen } from '../screens/FriendsMapScreen';
import { ImportGpxScreen } from '../screens/ImportGpxScreen';
import { NewChallengeScreen } from '../screens/NewChallengeScreen';
import { PinHistoryScreen } from '../screens/PinHistoryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RankingScreen } from '../screens/RankingScreen';
import { RentalAdviceScreen } from '../screens/RentalAdviceScreen';
import { RentalCounterScreen } from '../screens/RentalCounterScreen';
import { RentalMapScreen } from '../screens/RentalMapScreen';
import { RentalProfileScreen } from '../screens/RentalProfileScreen';
import { ReplayScreen } from '../screens/ReplayScreen';
import { ResortDetailScreen } from '../screens/ResortDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TrendsScreen } from '../screens/TrendsScreen';
import { TrimSessionScreen } from '../screens/TrimSessionScreen';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is a card: a native modal would cover the sheets and dialogs of `OverlayHost`. */
export function RootStack(): ReactElement {
  const user = useUser();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, navigation, route }) => (
        <ErrorBoundary onBack={route.name === 'Tabs' ? undefined : () => navigation.goBack()}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ResortDetail" component={ResortDetailScreen} />
      <Stack.Screen name="RentalAdvice" component={RentalAdviceScreen} />
      <Stack.Screen name="RentalCounter" component={RentalCounterScreen} />
      <Stack.Screen name="RentalMap" component={RentalMapScreen} />
      <Stack.Screen name="RentalProfile" component={RentalProfileScreen} />
      <Stack.Screen name="Challenge" component={ChallengeScreen} />

      {/* These close when the user changes, which returns to the prior screen after a 401. */}
      {user && (
        <Stack.Group navigationKey={user.id}>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
          <Stack.Screen
            name="TrimSession"
            component={TrimSessionScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} />
          <Stack.Screen
            name="Replay"
            component={ReplayScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
          <Stack.Screen name="Trends" component={TrendsScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="AddFriend" component={AddFriendScreen} />
          <Stack.Screen name="FriendsMap" component={FriendsMapScreen} />
          <Stack.Screen name="NewChallenge" component={NewChallengeScreen} />
          <Stack.Screen name="Ranking" component={RankingScreen} />
          <Stack.Screen name="PinHistory" component={PinHistoryScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
