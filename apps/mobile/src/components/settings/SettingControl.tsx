import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { Settings } from '../../store/settingsStore';
import { SectionLabel, SegmentedControl } from '../ui';

interface SettingControlProps<Key extends 'units' | 'language' | 'appearance'> {
  setting: Key;
  label: string;
  options: { value: Settings[Key]; label: string }[];
}

/** A labelled choice that is stored on the phone. */
export function SettingControl<Key extends 'units' | 'language' | 'appearance'>({
  setting,
  label,
  options,
}: SettingControlProps<Key>): ReactElement {
  const { settingsStore } = useServices();
  const value = useSetting(setting);
  return (
    <>
      <SectionLabel title={label} />
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={(newValue) => settingsStore.setState({ [setting]: newValue })}
      />
    </>
  );
}
