import type { JSX } from 'react';

export interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): JSX.Element {
  return (
    <label className="switch">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
