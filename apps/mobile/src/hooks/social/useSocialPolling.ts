import { useEffect } from 'react';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 30_000;

/** Fetches messages and retries queued challenges while the app is on screen. */
export function useSocialPolling(): void {
  const { social, platform } = useServices();
  useEffect(() => {
    const timer = setInterval(() => {
      if (platform.lifecycle.isForeground() && platform.connectivity.isOnline())
        void social.synchronize();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [social, platform]);
}
