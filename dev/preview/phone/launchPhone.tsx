import { App } from '@traccia/mobile/src/App';
import { createAppServices } from '@traccia/mobile/src/services/createAppServices';
import type { ReactElement } from 'react';
import { API_URL } from '../devApiClient';
import { PanelDrawer } from '../panel/PanelDrawer';
import { Preview } from '../Preview';
import { createStandIns, type StandIns } from '../standIns/createStandIns';
import { persistPhoneSettings } from '../standIns/phoneSettings';
import { PhoneScreen } from './PhoneScreen';

/** Long enough for the previous page of a reload to release the lock. */
const TAB_LOCK_TIMEOUT_MS = 3000;

/** expo-sqlite allows one tab per browser profile. The lock is held until the tab closes. */
function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('phone', { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

function renderMessage(message: string): ReactElement {
  return <p className="launch-message">{message}</p>;
}

/** Does what the production entry does, with stand-ins. */
export async function launchPhone(): Promise<ReactElement> {
  if (!(await acquireTabLock())) {
    return renderMessage(
      'Traccia is open in another tab. Close that tab and reload, or use a private window for a second phone.',
    );
  }

  let standIns: StandIns;
  try {
    standIns = await createStandIns();
  } catch (error) {
    return renderMessage(`The preview cannot start with the API at ${API_URL}. ${error}`);
  }
  persistPhoneSettings(standIns);

  const services = createAppServices(standIns);
  const preview = new Preview(standIns, services);
  await preview.start();

  function publishPreview(): void {
    window.tracciaPreview = preview;
  }

  return (
    <PhoneScreen clock={standIns.clock}>
      <App services={services} onReady={publishPreview} />
      {window.parent === window && <PanelDrawer preview={preview} />}
    </PhoneScreen>
  );
}
