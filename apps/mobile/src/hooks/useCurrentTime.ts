import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The clock's time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock, lifecycle } = useServices().platform;
  const [t, setT] = useState(() => clock.getTime());
  useEffect(() => {
    const updateTime = (): void => setT(clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);
  return t;
}
