import { useSyncExternalStore, type ReactElement } from 'react';
import { phoneSystem } from '../phoneSystem';
import { PreviewSwitch } from './PreviewSwitch';

export function LockScreenSwitch(): ReactElement {
  const isLocked = useSyncExternalStore(phoneSystem.subscribeToLock, phoneSystem.isLocked);

  return (
    <section>
      <PreviewSwitch label="Lock screen" isOn={isLocked} onChange={phoneSystem.setLocked} />
      <p>Runs the background task and shows reminders to tap.</p>
    </section>
  );
}
