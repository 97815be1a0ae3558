import { useSyncExternalStore, type ReactElement } from 'react';
import {
  isAirplaneModeOn,
  setAirplaneMode,
  subscribeToAirplaneMode,
} from '../network/airplaneMode';

export function AirplaneModeSwitch(): ReactElement {
  const isOn = useSyncExternalStore(subscribeToAirplaneMode, isAirplaneModeOn);

  return (
    <section>
      <label className="preview-switch">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={isOn}
          onChange={(event) => setAirplaneMode(event.target.checked)}
        />
      </label>
      <p>Cuts the app off from the server. Reload the page to restart the app.</p>
    </section>
  );
}
