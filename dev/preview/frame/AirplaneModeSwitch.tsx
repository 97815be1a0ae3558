import { useSyncExternalStore, type ReactElement } from 'react';
import {
  isAirplaneModeOn,
  setAirplaneMode,
  subscribeToAirplaneMode,
} from '../network/airplaneMode';
import { PreviewSwitch } from './PreviewSwitch';

export function AirplaneModeSwitch(): ReactElement {
  const isOn = useSyncExternalStore(subscribeToAirplaneMode, isAirplaneModeOn);

  return (
    <section>
      <PreviewSwitch label="Airplane mode" isOn={isOn} onChange={setAirplaneMode} />
      <p>Cuts the app off from the server. Reload the page to restart the app.</p>
    </section>
  );
}
