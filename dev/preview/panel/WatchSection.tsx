import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { WatchSnapshot } from '@traccia/domain/watch';
import { type ReactElement, useEffect, useState } from 'react';
import { Section, Toggle } from './controls';
import type { SectionProps } from './SectionProps';
import './watch.css';

const TICK_INTERVAL_MS = 500;
const MAIN_COMMANDS = { idle: 'start', recording: 'pause', paused: 'resume' } as const;

type Figure = WatchSnapshot['speed'];

/** Has the layout of the watchOS app. The watch runs only while the panel is visible. */
export function WatchSection({ preview, runAction }: SectionProps): ReactElement {
  const { watch } = preview;
  const { watchLink } = preview.standIns;
  useEffect(() => {
    const interval = setInterval(() => watch.runTick(), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [watch]);

  return (
    <Section title="Watch">
      <div className="watch-layout">
        <div className="watch" role="group" aria-label="Watch screen">
          {watch.snapshot ? (
            <SessionScreen preview={preview} runAction={runAction} snapshot={watch.snapshot} />
          ) : (
            <div className="watch-content">
              {watch.isUnreachable()
                ? 'Open Traccia on your phone and keep it nearby.'
                : 'Connecting…'}
            </div>
          )}
        </div>
        <div>
          <Toggle
            label="In range"
            isOn={watchLink.isInRange}
            onChange={(isOn) => runAction(() => watchLink.setInRange(isOn))}
          />
          <Toggle
            label="Wrist raised"
            isOn={watch.isScreenOn}
            onChange={(isOn) => runAction(() => watch.setScreenOn(isOn))}
          />
        </div>
      </div>
    </Section>
  );
}

function SessionScreen(props: SectionProps & { snapshot: WatchSnapshot }): ReactElement {
  const { preview, runAction, snapshot } = props;
  const { watch } = preview;
  const { status, labels } = snapshot;
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function confirmStop(): void {
    setIsConfirmingStop(false);
    runAction(() => watch.sendCommand('stop'));
  }

  if (isConfirmingStop) {
    return (
      <>
        <div className="watch-content">{labels.stopQuestion}</div>
        <button className="watch-destructive" onClick={confirmStop}>
          {labels.stop}
        </button>
        <button onClick={() => setIsConfirmingStop(false)}>{labels.cancel}</button>
      </>
    );
  }

  const staleWarning = watch.isStale() ? labels.stale : null;
  const warning = watch.isUnreachable() ? labels.unreachable : staleWarning;
  const { formatTimer } = preview.services.formattersStore.getState();
  const duration = { label: labels.duration, value: formatTimer(watch.getElapsedS()), unit: '' };
  return (
    <>
      <div className="watch-status" data-status={warning ? 'warning' : status}>
        {warning ?? labels.status}
      </div>
      <div className="watch-content">
        <Figures snapshot={snapshot} duration={duration} />
      </div>
      {status !== 'stopped' && (
        <fieldset className="watch-controls" disabled={!watch.canSendCommand()}>
          <button
            className="primary"
            onClick={() => runAction(() => watch.sendCommand(MAIN_COMMANDS[status]))}
          >
            {labels[MAIN_COMMANDS[status]]}
          </button>
          {status !== 'idle' && (
            <button
              className="watch-stop"
              aria-label={labels.stop}
              onClick={() => setIsConfirmingStop(true)}
            />
          )}
        </fieldset>
      )}
    </>
  );
}

function Figures({
  snapshot,
  duration,
}: {
  snapshot: WatchSnapshot;
  duration: Figure;
}): ReactElement {
  if (snapshot.status === 'stopped') {
    return (
      <>
        <FigureText figure={snapshot.distance} size={48} />
        <FigureText figure={duration} size={26} />
        {snapshot.notice}
      </>
    );
  }
  if (snapshot.notice) return <>{snapshot.notice}</>;
  if (snapshot.status === 'idle')
    return <MaterialCommunityIcons name="ski" size={64} color="#55B1FF" aria-hidden />;
  return (
    <>
      <FigureText figure={snapshot.speed} size={60} />
      <div className="watch-figures">
        <FigureText figure={snapshot.distance} size={26} />
        <FigureText figure={duration} size={26} />
      </div>
    </>
  );
}

function FigureText({ figure, size }: { figure: Figure; size: number }): ReactElement {
  return (
    <div className="watch-figure" role="group" aria-label={figure.label} style={{ fontSize: size }}>
      {figure.value} <small>{figure.unit}</small>
    </div>
  );
}
