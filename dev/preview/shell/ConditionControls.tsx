import type { JSX } from 'react';
import type { DeviceControls, Position } from '../../stand-ins/device-controls';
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
        <label className="switch">
          Airplane mode
          <input
            type="checkbox"
            role="switch"
            checked={state.isAirplaneMode}
            onChange={event =>
              controls.update({ isAirplaneMode: event.target.checked })
            }
          />
        </label>
        <label className="switch">
          Camera denied
          <input
            type="checkbox"
            role="switch"
            checked={state.isCameraDenied}
            onChange={event =>
              controls.update({ isCameraDenied: event.target.checked })
            }
          />
        </label>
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
