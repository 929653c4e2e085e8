import type { ConnectivityService } from '../../src/services/connectivity/connectivity';
import type { DeviceControls } from './device-controls';

export function createControlledConnectivity(
  controls: DeviceControls,
): ConnectivityService {
  return {
    subscribe(listener) {
      listener(!controls.getState().isAirplaneMode);
      return controls.subscribe((state, previousState) => {
        if (state.isAirplaneMode !== previousState.isAirplaneMode) {
          listener(!state.isAirplaneMode);
        }
      });
    },
  };
}
