import fc from 'fast-check';
import { requestSync } from '../../../apps/mobile/src/store';
import { defineCommand, defineSessionCommand } from './Command';

const advanceTime = defineCommand(
  {
    name: 'advanceTime',
    weight: 10,
    parameters: { seconds: fc.constantFrom(1, 5, 30, 30 * 60, 4 * 24 * 60 * 60) },
  },
  ({ simulation }, { seconds }) => {
    simulation.clock.advanceTime(seconds * 1000);
    return true;
  },
);

const setOnline = defineCommand(
  { name: 'setOnline', weight: 16, parameters: { isOnline: fc.boolean() } },
  ({ phone }, { isOnline }) => {
    phone.setOnline(isOnline);
    return true;
  },
);

const setForeground = defineCommand(
  { name: 'setForeground', weight: 2, parameters: { isForeground: fc.boolean() } },
  ({ phone }, { isForeground }) => {
    phone.device.setForeground(isForeground);
    return true;
  },
);

const restartApp = defineCommand({ name: 'restartApp', weight: 3, parameters: {} }, ({ phone }) => {
  phone.restartApp();
  return true;
});

const syncNow = defineSessionCommand(
  { name: 'syncNow', weight: 3, parameters: {} },
  ({ store }) => {
    store.dispatch(requestSync());
    return true;
  },
);

const syncInBackground = defineCommand(
  { name: 'syncInBackground', weight: 2, parameters: {} },
  ({ simulation, phone }) => {
    simulation.startTask(phone.runtime.syncInBackground());
    return true;
  },
);

export const DEVICE_COMMANDS = [
  advanceTime,
  setOnline,
  setForeground,
  restartApp,
  syncNow,
  syncInBackground,
];
