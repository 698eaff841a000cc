import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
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

  // Importing MD3LightTheme or MD3DarkTheme would bundle every component of Paper.
  const defaultPaperTheme = usePaperTheme();
  const paperTheme = useMemo(
    () => ({
      ...defaultPaperTheme,
      dark: theme.isDark,
      colors: {
        ...defaultPaperTheme.colors,
        ...theme.colors,
        outlineVariant: theme.colors.outline,
      },
    }),
    [defaultPaperTheme, theme],
  );

  const { connectivity, lifecycle } = services.platform;
  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => onlineManager.setOnline(connectivity.isOnline()), [connectivity]);
  useEffect(
    () => lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [lifecycle],
  );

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
