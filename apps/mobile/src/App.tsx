import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppProviders } from './components/AppProviders';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/createAppServices';

interface AppProps {
  services: AppServices;
  /** Called when the first screen is ready, to hide the splash screen. */
  onReady?(): void;
}

/** The entry point wraps this in a safe area provider. */
export function App({ services, onReady }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    BarlowSemiCondensed_600SemiBold,
    ...Ionicons.font,
    ...MaterialCommunityIcons.font,
  });
  const [areServicesReady, setAreServicesReady] = useState(false);
  useEffect(() => {
    void services.ready.then(() => setAreServicesReady(true));
  }, [services]);

  if (!areServicesReady || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <AppProviders services={services}>
        <AppNavigation onReady={onReady} />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
