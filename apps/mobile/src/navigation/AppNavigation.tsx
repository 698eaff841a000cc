import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { OverlayHost } from '../components/ui';
import { Toast } from '../components/ui/Toast';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { LINK_PREFIX, linkConfig } from './linking';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';

export function AppNavigation({ onReady }: { onReady?(): void }): ReactElement {
  const { colors, isDark } = useTheme();
  const { notifications } = useServices().platform;
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, onSurface, outline, error } = colors;
    return {
      ...base,
      colors: {
        primary,
        background,
        card: background,
        text: onSurface,
        border: outline,
        notification: error,
      },
    };
  }, [colors, isDark]);

  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.subscribeToTaps((url) => {
      const state = getStateFromPath(url.replace(LINK_PREFIX, ''), linkConfig);
      const action = state && getActionFromState(state, linkConfig);
      if (action) navigationRef.dispatch(action);
    });
  }, [isReady, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
        onReady?.();
      }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      <Toast />
    </NavigationContainer>
  );
}
