import { type ReactElement, useEffect, useState } from 'react';
import { ControlPanel } from '../panel/ControlPanel';
import type { Preview } from '../Preview';
import './phone.css';

const POLL_INTERVAL_MS = 300;

/** The app runs in a frame, so that its window, modals included, has the size of a phone. */
export function DesktopPage(): ReactElement {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const [preview, setPreview] = useState<Preview>();
  useEffect(() => {
    // The frame publishes a new `Preview` after each relaunch.
    const interval = setInterval(
      () => setPreview((current) => frame?.contentWindow?.tracciaPreview ?? current),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [frame]);
  return (
    <main className="desktop">
      <iframe ref={setFrame} title="Traccia" src={window.location.pathname} />
      {preview ? <ControlPanel preview={preview} /> : <div className="panel" />}
    </main>
  );
}
