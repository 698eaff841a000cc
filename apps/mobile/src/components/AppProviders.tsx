import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { ServicesContext } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import type { AppServices } from '../services/createAppServices';
import { darkTheme, lightTheme } from '../theme';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides the services, translations, query client and theme. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useStore(services.settingsStore, (settings) => settings.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  const paperTheme = useMemo(() => {
    const base = theme.isDark ? MD3DarkTheme : MD3LightTheme;
    return { ...base, colors: { ...base.colors, ...theme.colors, outlineVariant: theme.colors.outline } };
  }, [theme]);

  const { connectivity, lifecycle } = services.platform;
  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);
  useEffect(() => onlineManager.setOnline(connectivity.isOnline()), [connectivity]);
  useEffect(() => lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)), [lifecycle]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache.client}>
        <I18nextProvider i18n={services.i18n}>
          <ThemeContext value={theme}>
            <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
