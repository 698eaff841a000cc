import { act, render, screen } from '@testing-library/react-native';
import { App } from '@traccia/mobile/src/App';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TestApp } from './createTestApp';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app, and opens `linkPath` (such as `resorts/livigno/snow`) if given. */
export async function renderApp({ services, platform }: TestApp, linkPath?: string): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('tab');
  if (linkPath)
    await act(async () => platform.notifications.tapNotification(`traccia://${linkPath}`));
}
