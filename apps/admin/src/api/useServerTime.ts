import { useState } from 'react';
import { useGetIdentity } from 'react-admin';

/** The server's time when the component mounted. Validity and staleness follow its clock. */
export function useServerTime(): number {
  const [mountedT] = useState(Date.now);
  return mountedT + (useGetIdentity().identity?.clockOffsetMs ?? 0);
}
