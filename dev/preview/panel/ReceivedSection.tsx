import type { ReactElement } from 'react';
import { Section } from './controls';
import type { SectionProps } from './SectionProps';

/** What the app handed to the operating system. */
export function ReceivedSection({ preview, runAction }: SectionProps): ReactElement {
  const { workouts, notifications, sharedFiles, openedUrls, settingsOpenCount } =
    preview.getOutput();
  const itemCount = workouts.length + notifications.length + sharedFiles.length + openedUrls.length;
  return (
    <Section title="Received from the app">
      {itemCount + settingsOpenCount === 0 && (
        <p>Health workouts, notifications, shared files and opened links appear here.</p>
      )}
      {workouts.map(({ sessionId, startT, endT, distanceM }) => (
        <div key={sessionId} className="row">
          Health workout, {new Date(startT).toLocaleDateString('en-GB')}
          <span>
            {Math.round(distanceM)} m in {Math.round((endT - startT) / 60_000)} min
          </span>
        </div>
      ))}
      {notifications.map(({ title, body, url }, index) => (
        <button
          key={index}
          className="notification"
          onClick={() => runAction(() => preview.openUrl(url))}
        >
          {title}
          <p>{body}</p>
        </button>
      ))}
      {sharedFiles.map(({ name, url }, index) => (
        <a key={index} className="row" href={url} download={name}>
          {name}
          {url.startsWith('data:image/') && <img src={url} alt="" height={96} />}
        </a>
      ))}
      {openedUrls.map((url, index) => (
        <p key={index}>Opened {url}</p>
      ))}
      {settingsOpenCount > 0 && <p>Opened the system settings. See Permissions above.</p>}
    </Section>
  );
}
