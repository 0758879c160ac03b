import { useStore } from 'zustand';

import { devSettings, type DevSettings } from '../devSettings';

interface SettingSelectProps<Name extends keyof DevSettings> {
  name: Name;
  label: string;
  options: readonly (readonly [value: DevSettings[Name], label: string])[];
}

export function SettingSelect<Name extends keyof DevSettings>({
  name,
  label,
  options,
}: SettingSelectProps<Name>) {
  const value = useStore(devSettings, (settings) => settings[name]);
  return (
    <label>
      {label}
      <select
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={({ target }) =>
          devSettings.setState({ [name]: options[target.selectedIndex]?.[0] })
        }
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
