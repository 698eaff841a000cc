import { useEffect, useState } from 'react';
import { useGetIdentity } from 'react-admin';

const UPDATE_INTERVAL_MS = 60_000;

/** The server's time, to the minute. Validity and staleness follow its clock. */
export function useServerTime(): number {
  const [browserT, setBrowserT] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setBrowserT(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return browserT + (useGetIdentity().identity?.clockOffsetMs ?? 0);
}
