import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState, useSyncExternalStore, type JSX } from 'react';
import type { DeviceControls } from '../../stand-ins/device-controls';

const CLOCK_INTERVAL_MS = 5000;

export interface SystemStatusBarProps {
  controls: DeviceControls;
}

function formatCurrentTime(): string {
  return new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });
}

export function SystemStatusBar({
  controls,
}: SystemStatusBarProps): JSX.Element {
  const { isAirplaneMode } = useSyncExternalStore(
    controls.subscribe,
    controls.getState,
  );
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <time dateTime={time} />
      <span>
        {isAirplaneMode ? <Plane size={17} /> : <Wifi size={17} />}
        <BatteryFull size={18} />
      </span>
    </>
  );
}
