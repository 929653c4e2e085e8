import type { JSX } from 'react';
import type { DeviceControls, Position } from '../../stand-ins/device-controls';
import { Switch } from './Switch';
import { useObservable } from './use-observable';

const POSITION_LABELS: [Position, string][] = [
  ['onSite', 'On site'],
  ['away', '500 m away'],
  ['denied', 'Denied'],
  ['mocked', 'Mocked'],
  ['imprecise', 'Weak signal'],
  ['unavailable', 'No fix'],
];

export interface ConditionControlsProps {
  controls: DeviceControls;
}

export function ConditionControls({
  controls,
}: ConditionControlsProps): JSX.Element {
  const state = useObservable(controls);

  return (
    <>
      <section>
        <Switch
          label="Airplane mode"
          isOn={state.isAirplaneMode}
          onChange={isAirplaneMode => controls.update({ isAirplaneMode })}
        />
        <Switch
          label="Camera denied"
          isOn={state.isCameraDenied}
          onChange={isCameraDenied => controls.update({ isCameraDenied })}
        />
      </section>
      <section>
        <h2>Position, from Harbor Point Offices</h2>
        <div className="options">
          {POSITION_LABELS.map(([position, label]) => (
            <button
              key={position}
              className="pill"
              aria-pressed={state.position === position}
              onClick={() => controls.update({ position })}
            >
              {label}
            </button>
          ))}
        </div>
      </section>
    </>
  );
}
