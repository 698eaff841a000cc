import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useReducer, useState } from 'react';
import type { Preview } from '../Preview';
import { AccountSection } from './AccountSection';
import { NextStep } from './NextStep';
import './panel.css';
import { PhoneSection } from './PhoneSection';
import { ReceivedSection } from './ReceivedSection';
import { RouteSection } from './RouteSection';
import { WatchSection } from './WatchSection';

const REFRESH_INTERVAL_MS = 500;

// The panel's requests ignore the phone's offline switch.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });

export function ControlPanel({ preview }: { preview: Preview }): ReactElement {
  useFonts({ Inter_400Regular, Inter_600SemiBold, BarlowSemiCondensed_600SemiBold });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The stand-ins are plain mutable objects, so the panel reads them again on a timer.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(String(error));
    }
    refresh();
  }

  const sectionProps = { preview, runAction };
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel" aria-label="Control panel">
        <h1>
          Traccia <span>preview</span>
        </h1>
        <NextStep preview={preview} />
        {errorMessage && <p role="alert">{errorMessage}</p>}
        <div className="panel-sections">
          <AccountSection {...sectionProps} />
          <RouteSection {...sectionProps} />
          <PhoneSection {...sectionProps} />
          <WatchSection {...sectionProps} />
          <ReceivedSection {...sectionProps} />
        </div>
      </aside>
    </QueryClientProvider>
  );
}
