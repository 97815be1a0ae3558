import { createContext } from 'react';
import type { DeviceDependencies } from '../device/DeviceDependencies';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<DeviceDependencies | null>(null);

export function useDevice(): DeviceDependencies {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
