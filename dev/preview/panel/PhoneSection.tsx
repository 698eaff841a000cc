import { MINUTE_MS } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import type { PhoneSettings } from '../standIns/phoneSettings';
import { Section, Select, Toggle } from './controls';
import type { SectionProps } from './SectionProps';

const CLOCK_STEPS_MS = {
  '+30 min': 30 * MINUTE_MS,
  '+2 h': 120 * MINUTE_MS,
};
const MORNING_HOUR = 9;
const LOCATION_ANSWERS = { always: 'Always', whileUsing: 'While using', denied: 'Denied' };
const HEALTH_ANSWERS = { granted: 'Allowed', denied: 'Denied', unavailable: 'Not installed' };
const PERMISSION_SWITCHES = [
  ['isLocationPrecise', 'Precise location'],
  ['areLocationServicesEnabled', 'Location services'],
  ['isCameraAllowed', 'Camera'],
  ['areNotificationsAllowed', 'Notifications'],
] as const;

function getNextMorningTime(time: number): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1, MORNING_HOUR).getTime();
}

export function PhoneSection({ preview, runAction }: SectionProps): ReactElement {
  const settings = preview.getSettings();
  const { clock, lifecycle } = preview.standIns;

  function changeSettings(changes: Partial<PhoneSettings>): void {
    runAction(() => preview.changeSettings(changes));
  }

  return (
    <Section title="Phone">
      <Toggle
        label="Airplane mode"
        isOn={!settings.isOnline}
        onChange={(isOn) => changeSettings({ isOnline: !isOn })}
      />
      <Toggle
        label="App in the background"
        isOn={!lifecycle.isForeground()}
        onChange={(isOn) => runAction(() => lifecycle.setForeground(!isOn))}
      />
      <details>
        <summary className="row">
          Permissions <span>Show</span>
        </summary>
        <Select
          label="Location"
          value={settings.locationPermission}
          options={{ undetermined: 'Not asked yet', ...LOCATION_ANSWERS }}
          onChange={(locationPermission) => changeSettings({ locationPermission })}
        />
        <Select
          label="Answer when asked"
          value={settings.locationPromptAnswer}
          options={LOCATION_ANSWERS}
          onChange={(locationPromptAnswer) => changeSettings({ locationPromptAnswer })}
        />
        {PERMISSION_SWITCHES.map(([key, label]) => (
          <Toggle
            key={key}
            label={label}
            isOn={settings[key]}
            onChange={(isOn) => changeSettings({ [key]: isOn })}
          />
        ))}
        <Select
          label="Health store"
          value={settings.healthAccess}
          options={HEALTH_ANSWERS}
          onChange={(healthAccess) => changeSettings({ healthAccess })}
        />
      </details>
      <div className="row">
        Clock <span>{new Date(clock.getTime()).toLocaleString('en-GB')}</span>
      </div>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => runAction(() => preview.advanceClock(durationMs))}>
            {label}
          </button>
        ))}
        <button
          onClick={() => runAction(() => clock.advanceTo(getNextMorningTime(clock.getTime())))}
        >
          Next day
        </button>
        <button onClick={() => preview.relaunchApp()}>Kill app</button>
      </div>
    </Section>
  );
}
