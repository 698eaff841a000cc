import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Clock } from '@traccia/mobile/src/platform/system';
import './phone.css';

const SMALL_PHONE_MAX_HEIGHT = 700;
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const HOME_BAR_INSETS = { top: 50, right: 0, bottom: 34, left: 0 };

interface PhoneScreenProps {
  clock: Clock;
  children: ReactNode;
}

/** Gives the app the safe area of a phone as large as the window, and draws the system bars. */
export function PhoneScreen({ clock, children }: PhoneScreenProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height <= SMALL_PHONE_MAX_HEIGHT ? HOME_BUTTON_INSETS : HOME_BAR_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <StatusBar clock={clock} height={insets.top} />
      {insets.bottom > 0 && <div className="system-bar home-bar" />}
    </SafeAreaFrameContext>
  );
}

function StatusBar({ clock, height }: { clock: Clock; height: number }): ReactElement {
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const interval = setInterval(() => setTime(clock.getTime()), 500);
    return () => clearInterval(interval);
  }, [clock]);
  // CSS draws the time, so that a test's text query cannot match it.
  const timeText = new Date(time).toLocaleTimeString('en-GB', { timeStyle: 'short' });
  return (
    <div className="system-bar status-bar" style={{ height }} data-time={timeText} aria-hidden>
      <svg width="50" height="12" viewBox="0 0 50 12" fill="currentColor">
        <path d="M0 8h3v4H0zM4.5 6h3v6h-3zM9 3h3v9H9zM13.5 0h3v12h-3zM26 2.5h14v7H26zM47.5 4H49v4h-1.5z" />
        <rect x="24" y="0.5" width="22" height="11" rx="3" fill="none" stroke="currentColor" />
      </svg>
    </div>
  );
}
