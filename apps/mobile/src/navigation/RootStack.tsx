import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { useUser } from '../hooks/useUser';
import { ShareScreen } from '../screens/ShareScreen';
import { TrendsScreen } from '../screens/TrendsScreen';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is a card: a native modal would cover the sheets and dialogs of `OverlayHost`. */
export function RootStack(): ReactElement {
  const user = useUser();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />

      {/* These close when the user changes, which returns to the prior screen after a 401. */}
      {user && (
        <Stack.Group navigationKey={user.id}>
          <Stack.Screen name="Trends" component={TrendsScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
